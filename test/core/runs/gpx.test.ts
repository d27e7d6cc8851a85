import { XMLParser } from 'fast-xml-parser';
import { serializeGpx } from '@/core/runs/gpx';
import { createRun } from '@/test/support/runs';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (name) => ['trk', 'trkseg', 'trkpt'].includes(name),
});

/** Throws unless the export is well-formed XML. */
async function parseExportedGpx(...runs) {
  let text = '';
  for await (const chunk of serializeGpx(runs)) text += chunk;
  return parser.parse(text, true).gpx;
}

async function listSegments(run) {
  const { trk } = await parseExportedGpx(run);
  return trk[0].trkseg.map((segment) => segment.trkpt);
}

describe('serializeGpx', () => {
  const pausedRun = createRun({
    start: '2027-01-10T07:00:00.000-05:00',
    segments: [
      { distanceM: 1000, heartRateBpm: 140 },
      { distanceM: 200, durationS: 120, isPaused: true },
      { distanceM: 1000, heartRateBpm: 160 },
    ],
  });

  it('declares GPX 1.1 and the heart-rate extension', async () => {
    expect(await parseExportedGpx(pausedRun)).toMatchObject({
      version: '1.1',
      creator: 'Pacenote',
      xmlns: 'http://www.topografix.com/GPX/1/1',
      'xmlns:gpxtpx': 'http://www.garmin.com/xmlschemas/TrackPointExtension/v1',
    });
  });

  it('writes a named track for each run', async () => {
    const eveningRun = createRun({ kind: 'tempo', start: '2027-02-24T20:00:00.000-05:00' });

    expect((await parseExportedGpx(pausedRun, eveningRun)).trk).toMatchObject([
      { name: 'Easy run 2027-01-10', type: 'running' },
      { name: 'Tempo 2027-02-24', type: 'running' },
    ]);
  });

  it('writes every route point', async () => {
    expect((await listSegments(pausedRun)).flat()).toHaveLength(pausedRun.route.length);
  });

  it('starts a new segment at the clock time after a pause', async () => {
    const segments = await listSegments(pausedRun);

    expect(segments.map((points) => [points[0].time, points.at(-1).time])).toEqual([
      ['2027-01-10T12:00:00.000Z', '2027-01-10T12:05:00.000Z'],
      ['2027-01-10T12:07:03.000Z', '2027-01-10T12:12:00.000Z'],
    ]);
  });

  it('gives each point the heart rate at its time', async () => {
    const segments = await listSegments(pausedRun);

    expect(segments.map((points) => points[1].extensions)).toEqual([
      { 'gpxtpx:TrackPointExtension': { 'gpxtpx:hr': 140 } },
      { 'gpxtpx:TrackPointExtension': { 'gpxtpx:hr': 160 } },
    ]);
  });

  it('omits the extension without a heart rate', async () => {
    const [points] = await listSegments(createRun({ hasHeartRate: false }));

    expect(points[1]).not.toHaveProperty('extensions');
  });

  it.each([
    [179.9999999, '-180.000000'],
    [-2e-7, '0.000000'],
    [-73.9612346, '-73.961235'],
  ])('writes longitude %d as %s', async (lon, expectedText) => {
    const [points] = await listSegments(createRun({ route: [{ lat: 0, lon, t: 0 }] }));

    expect(points[0].lon).toBe(expectedText);
  });
});
