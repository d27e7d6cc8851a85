import { parseHealthMetadata } from '@/core/runs/healthMetadata';
import { restoreRun } from '@/core/runs/restoreRun';
import { runRecordSchema } from '@/core/runs/schema';
import { createHealthWorkout } from '@/core/watch/createHealthWorkout';
import { createRun } from '@/test/support/runs';

const run = createRun({
  kind: 'tempo',
  effort: 7,
  start: '2027-01-10T23:30:00.000+09:00',
  segments: [
    { distanceM: 1000, paceSecondsPerKm: 300 },
    { distanceM: 200, durationS: 90, isPaused: true },
    { distanceM: 1100, paceSecondsPerKm: 360 },
  ],
});

/** Restores `run` from the workout that the watch saves for it. */
function restoreWorkout(overrides = {}) {
  const route = run.route.map((point) => ({ ...point, horizontalAccuracyM: 5 }));
  const workout = createHealthWorkout({ ...run, route });
  return restoreRun({
    ...workout,
    healthId: 'workout-1',
    metadata: parseHealthMetadata(workout.metadata)!,
    distanceM: run.distanceM,
    heartRates: [],
    ...overrides,
  });
}

describe('restoreRun', () => {
  it('restores the summary, with the local time of the start', () => {
    const { id, kind, effort, start, durationS, avgPaceS } = run;
    expect(restoreWorkout()).toMatchObject({ id, kind, effort, start, durationS, avgPaceS });
  });

  it('restores the route, the splits and the pauses', () => {
    const { route, splits, pauses } = run;
    expect(restoreWorkout()).toMatchObject({ route, splits, pauses });
  });

  it('derives the splits from the route when Health has no distance samples', () => {
    const { splits } = restoreWorkout({ distanceSamples: [] });
    expect(splits).toEqual([
      { km: 1, seconds: expect.closeTo(300, -1) },
      { km: 2, seconds: expect.closeTo(360, -1) },
    ]);
  });

  it('restores a valid run from the totals alone', () => {
    const restoredRun = runRecordSchema.parse(restoreWorkout({ distanceSamples: [], route: [] }));
    expect(restoredRun).toMatchObject({ distanceM: 2100, durationS: 696, route: [], avgHr: null });
  });

  it('gives a heart rate only to the samples near its reading', () => {
    const heartRates = [{ epochMs: Date.parse(run.start) + 60_000, heartRateBpm: 141.6 }];
    const { samples } = restoreWorkout({ heartRates });
    expect(samples.filter(({ elapsedS }) => [57, 120].includes(elapsedS))).toMatchObject([
      { heartRateBpm: 142 },
      { heartRateBpm: null },
    ]);
  });
});
