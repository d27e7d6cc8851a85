import { range } from 'd3-array';
import chunk from 'lodash/chunk';
import { getDurationWithoutGpsS } from '@/core/runs/analysis/continuousSegments';
import { translatePosition } from '@/dev/simulation/offset';
import { launchWorkout } from '@/test/support/launchWatch';
import { createStep } from '@/test/support/workouts';

const NO_GPS = { location: null };
const NO_DISTANCE = { location: null, pedometerDistanceM: null };

describe('a GPS gap', () => {
  it('keeps the clock running and shows no pace', () => {
    const watch = launchWorkout();
    watch.runFor(30, 324);
    watch.runFor(60, 324, NO_GPS);
    expect(watch.getView()).toMatchObject({
      state: 'gpsLost',
      elapsed: { value: '1:30' },
      pace: { accessibilityLabel: 'Pace, unknown' },
    });
  });

  it('raises no drift cue from the pace before it', () => {
    const watch = launchWorkout();
    watch.runFor(17, 400);
    watch.runFor(60, 400, NO_GPS);
    expect(watch.listSpokenTexts(/Speed up/)).toEqual([]);
  });

  it.each([5, 10, 11, 12, 60])('of %d s is counted once, although two sensors cover it', (gapS) => {
    const watch = launchWorkout();
    watch.runFor(20, 250);
    watch.runFor(gapS, 250, NO_GPS);
    watch.runFor(30, 250);
    // The first fix after the pedometer adds no distance, which loses at most that second's 4 m.
    expect(Math.abs(watch.finishRun().distanceM - (50 + gapS) * 4)).toBeLessThan(5);
  });

  it.each([400, 3000])('ends although each fix arrives %d ms late', (locationAgeMs) => {
    const watch = launchWorkout();
    watch.runFor(30, 324, NO_GPS);
    watch.runFor(30, 324, { locationAgeMs });
    expect(watch.getViewOfType('live').state).toBe('onPace');
  });

  it('is not recorded for a runner who stands still after the start', () => {
    const watch = launchWorkout();
    watch.standFor(30);
    watch.runFor(30, 324);
    expect(getDurationWithoutGpsS(watch.finishRun())).toBe(0);
  });

  it('still ends a distance step', () => {
    const watch = launchWorkout({ kind: 'easy', steps: [createStep('distance', 400)] });
    watch.runFor(121, 300, NO_GPS);
    expect(watch.getViewOfType('live').state).toBe('stepsComplete');
  });

  it('keeps heart rate and spreads the distance evenly when there is no pedometer', () => {
    const watch = launchWorkout();
    watch.runFor(9, 250);
    watch.runFor(30, 250, { ...NO_DISTANCE, heartRateBpm: 171 });
    watch.runFor(30, 250);

    const sample = watch.finishRun().samples.find(({ elapsedS }) => elapsedS > 25)!;

    expect(sample.heartRateBpm).toBe(171);
    expect(sample.distanceM / sample.elapsedS).toBeCloseTo(4, 0);
  });
});

describe('the sensor input', () => {
  const FIX = { lat: 40.661, lon: -73.969, horizontalAccuracyM: 5, speedMps: 3 };

  it.each([-1, 65])(
    'does not count a fix with an accuracy of %d m as GPS',
    (horizontalAccuracyM) => {
      const watch = launchWorkout();
      watch.runFor(20, 300, { location: { ...FIX, horizontalAccuracyM } });
      expect(watch.getViewOfType('live').state).toBe('gpsLost');
    },
  );

  it('ignores a cached fix from before the start', () => {
    const watch = launchWorkout();
    watch.dispatchEvent({
      type: 'location',
      ...FIX,
      fixEpochMs: Date.parse(watch.getNow()) - 60_000,
    });
    watch.runFor(30, 300);
    expect(watch.finishRun().distanceM).toBeCloseTo(100, 0);
  });

  it('measures the same run from fixes that arrive in batches of five', () => {
    const watch = launchWorkout();
    const startEpochMs = Date.parse(watch.getNow());
    const fixes = range(1, 261).map((elapsedS) => ({
      ...FIX,
      ...translatePosition({ lat: 0, lon: 0 }, { eastM: 4 * elapsedS, northM: 0 }),
      speedMps: 4,
      fixEpochMs: startEpochMs + elapsedS * 1000,
    }));
    for (const batch of chunk(fixes, 5)) {
      watch.runFor(5, 250, NO_GPS);
      batch.forEach((fix) => watch.dispatchEvent({ type: 'location', ...fix }));
    }
    expect(watch.finishRun()).toMatchObject({
      distanceM: expect.closeTo(1040, 0),
      splits: [{ km: 1, seconds: 250 }],
    });
  });

  it('stops showing a heart rate that is over 15 s old', () => {
    const watch = launchWorkout();
    watch.runFor(16, 300, { heartRateBpm: null });
    expect(watch.getViewOfType('live').heartRate.value).toBe('--');
  });
});
