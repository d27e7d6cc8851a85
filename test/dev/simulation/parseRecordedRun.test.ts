import { parseRecordedRun } from '@/dev/simulation/parseRecordedRun';

const HEADER =
  'elapsed_s,lat,lon,altitude_m,horizontal_accuracy_m,speed_mps,heart_rate_bpm,device_distance_m,event';

function parseLines(...lines: string[]) {
  return parseRecordedRun([HEADER, ...lines].join('\n'));
}

describe('parseRecordedRun', () => {
  it('reads every sensor of a row', () => {
    expect(parseLines('1.5,48.1,-11.2,520,3.5,2.9,141,4.4,')).toEqual([
      {
        elapsedS: 1.5,
        location: { elapsedS: 1.5, lat: 48.1, lon: -11.2, horizontalAccuracyM: 3.5, speedMps: 2.9 },
        heartRateBpm: 141,
        deviceDistanceM: 4.4,
        event: null,
      },
    ]);
  });

  it('reads empty cells as null', () => {
    expect(parseLines('7,,,,,,,,')).toEqual([
      { elapsedS: 7, location: null, heartRateBpm: null, deviceDistanceM: null, event: null },
    ]);
  });

  it('keeps zeros', () => {
    expect(parseLines('0,0,0,,,0,,,')[0].location).toMatchObject({ lat: 0, lon: 0, speedMps: 0 });
  });

  it('reads pause and resume events', () => {
    expect(parseLines('5,,,,,,,,pause', '9,,,,,,,,resume').map(({ event }) => event)).toEqual([
      'pause',
      'resume',
    ]);
  });

  it('accepts CRLF line endings and trailing blank lines', () => {
    expect(parseRecordedRun(`${HEADER}\r\n0,48,11,,,,,,\r\n\r\n`)).toHaveLength(1);
  });

  it.each([
    [',48,11,,,,,,', 'Line 3, column elapsed_s: expected a number, received ""'],
    ['1,91,11,,,,,,', 'Line 3, column lat: expected a number from -90 to 90, received "91"'],
    ['1,48,11,,,fast,,,', 'Line 3, column speed_mps: expected a number, received "fast"'],
    ['1,,,,,,,,lap', 'Line 3, column event: expected "pause" or "resume", received "lap"'],
  ])('names the line and column of the invalid cell in %s', (line, expectedMessage) => {
    expect(() => parseLines('0,48,11,,,,,,', line)).toThrow(expectedMessage);
  });

  it.each(['', '{"format":"plan-v1"}'])('rejects %j, which has no header', (text) => {
    expect(() => parseRecordedRun(text)).toThrow('Line 1: the header has no column elapsed_s');
  });

  it('rejects a file without rows', () => {
    expect(() => parseLines()).toThrow('Line 2: expected a row after the header');
  });
});
