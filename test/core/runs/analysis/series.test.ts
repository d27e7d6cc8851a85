import { createSeries, getBestPace } from '@/core/runs/analysis/series';
import { findNearestInTime } from '@/core/runs/analysis/timeline';
import { createRun } from '@/test/support/runs';

describe('createSeries', () => {
  it('spans the run from start to finish', () => {
    const series = createSeries(createRun());

    expect([series.at(0), series.at(-1)]).toMatchObject([
      { elapsedS: 0, distanceM: 0 },
      { elapsedS: 1800, distanceM: 5000 },
    ]);
  });

  it('has at most 400 points for a six-hour run', () => {
    const run = createRun({ segments: [{ distanceM: 60_000, durationS: 6 * 3600 }] });

    expect(createSeries(run).length).toBeLessThanOrEqual(400);
  });

  it('has no pace while the runner stands', () => {
    const run = createRun({
      segments: [{ distanceM: 1000 }, { distanceM: 0, durationS: 120 }, { distanceM: 1000 }],
    });

    expect(findNearestInTime(createSeries(run), 360)?.paceSecondsPerKm).toBeNull();
  });

  it('keeps the running pace just before a stop', () => {
    const run = createRun({ segments: [{ distanceM: 1000 }, { distanceM: 0, durationS: 120 }] });

    expect(findNearestInTime(createSeries(run), 297)?.paceSecondsPerKm).toBeLessThan(310);
  });

  it('gives a 20-second run its average pace', () => {
    const run = createRun({ segments: [{ distanceM: 50, durationS: 20 }] });

    expect(getBestPace(createSeries(run))).toBeCloseTo(400);
  });

  it('takes no best pace from a few seconds after the last step', () => {
    const run = createRun({
      segments: [
        { distanceM: 3000, paceSecondsPerKm: 360, step: {} },
        { distanceM: 12, paceSecondsPerKm: 250 },
      ],
    });

    expect(getBestPace(createSeries(run))).toBeGreaterThan(340);
  });

  it('is empty when only the start and the finish are known', () => {
    const samples = [
      { elapsedS: 0, distanceM: 0, heartRateBpm: null },
      { elapsedS: 1800, distanceM: 5000, heartRateBpm: null },
    ];

    expect(createSeries(createRun({ samples }))).toEqual([]);
  });
});
