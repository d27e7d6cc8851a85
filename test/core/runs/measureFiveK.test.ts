import { cumsum, min, range } from 'd3-array';
import fc from 'fast-check';
import { findFastestSegmentDurationS, measureFiveK } from '@/core/runs/measureFiveK';
import { createRun, createTrialRun } from '@/test/support/runs';

function measureSegments(...segments) {
  return measureFiveK(createRun({ segments }));
}

describe('findFastestSegmentDurationS', () => {
  it('interpolates the end of the segment between two samples', () => {
    const samples = [
      { elapsedS: 0, distanceM: 0 },
      { elapsedS: 1490, distanceM: 4990 },
      { elapsedS: 1510, distanceM: 5010 },
    ];
    expect(findFastestSegmentDurationS(samples, 5000)).toBe(1500);
  });

  it('matches a brute-force search from every meter', () => {
    const legArbitrary = fc.record({
      lengthM: fc.integer({ min: 1, max: 40 }),
      secondsPerMeter: fc.integer({ min: 1, max: 9 }),
    });
    fc.assert(
      fc.property(fc.array(legArbitrary, { maxLength: 20, size: 'max' }), (legs) => {
        const elapsedByMeter = cumsum([
          0,
          ...legs.flatMap((leg) => Array(leg.lengthM).fill(leg.secondsPerMeter)),
        ]);
        const samples = Array.from(cumsum([0, ...legs.map((leg) => leg.lengthM)]), (distanceM) => ({
          distanceM,
          elapsedS: elapsedByMeter[distanceM],
        }));
        const expected = min(
          range(100, elapsedByMeter.length),
          (endM) => elapsedByMeter[endM] - elapsedByMeter[endM - 100],
        );
        expect(findFastestSegmentDurationS(samples, 100) ?? -1).toBeCloseTo(expected ?? -1);
      }),
    );
  });
});

describe('measureFiveK', () => {
  it('finds the fastest 5K inside a longer run', () => {
    const jog = { distanceM: 1700, paceSecondsPerKm: 400 };
    expect(measureSegments(jog, { distanceM: 5000, durationS: 1440 }, jog)).toEqual({
      durationS: 1440,
      source: 'run',
    });
  });

  it('finds no 5K in a run of 4,990 m', () => {
    expect(measureSegments({ distanceM: 4990, paceSecondsPerKm: 240 })).toBeNull();
  });

  it('leaves out standing before the start and after the finish', () => {
    const stop = { distanceM: 0, durationS: 60 };
    expect(measureSegments(stop, { distanceM: 5000 }, stop)?.durationS).toBe(1500);
  });

  it('finds no 5K across a pause', () => {
    const pause = { distanceM: 0, durationS: 120, isPaused: true };
    expect(measureSegments({ distanceM: 3000 }, pause, { distanceM: 3000 })).toBeNull();
  });

  it('finds no 5K across a GPS gap', () => {
    const gap = { distanceM: 200, hasGps: false };
    expect(measureSegments({ distanceM: 3000 }, gap, { distanceM: 3000 })).toBeNull();
  });

  it('finds no 5K in distance from the pedometer', () => {
    expect(measureFiveK(createRun({ hasRoute: false }))).toBeNull();
  });

  it('takes the time of a trial from its 5 km step, also on a treadmill', () => {
    expect(measureFiveK(createTrialRun(1440, { hasRoute: false }))).toEqual({
      durationS: 1440,
      source: 'trial',
    });
  });

  it('finds no 5K in a trial that ended early', () => {
    const run = createRun({
      kind: 'trial',
      segments: [{ distanceM: 4000, step: { amount: 5000 } }],
    });
    const stepResults = [{ ...run.stepResults[0], isComplete: false }];
    expect(measureFiveK({ ...run, stepResults })).toBeNull();
  });

  it('ignores a time under 15:00', () => {
    expect(measureFiveK(createTrialRun(899))).toBeNull();
  });
});
