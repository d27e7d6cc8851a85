import { range } from 'd3-array';
import chunk from 'lodash/chunk';
import { getDurationWithoutGpsS } from '@/core/runs/analysis/continuousSegments';
import { translatePosition } from '@/dev/simulation/offset';
import { launchWatch, launchWorkout } from '@/test/support/launchWatch';
import { createStep } from '@/test/support/workouts';

const NO_GPS = { location: null };
const NO_DISTANCE = { location: null, pedometerDistanceM: null };

describe('splits and steps', () => {
  it('speaks and stores 5:00 for a split between (298 s, 994 m) and (302 s, 1,006 m)', () => {
    const watch = launchWorkout();
    watch.runFor(298, 298 / 0.994);
    watch.runFor(3, 4 / 0.012, NO_GPS);
    watch.runFor(1, 4 / 0.012);

    expect(watch.finishRun().splits).toEqual([{ km: 1, seconds: 300 }]);
    expect(watch.listSpokenTexts(/Split pace 5 minutes per kilometer/)).toHaveLength(1);
  });

  it('stores ten splits and three step results for steps of 2, 6 and 2 km', () => {
    const steps = [2000, 6000, 2000].map((distanceM) => createStep('distance', distanceM));
    const watch = launchWorkout({ kind: 'tempo', steps });
    watch.runFor(2410, 240);

    const run = watch.finishRun();

    expect(run.splits).toHaveLength(10);
    expect(run.stepResults.map(({ distanceM }) => distanceM)).toEqual([2000, 6000, 2000]);
  });

  it('keeps recording after the last step of a half marathon that measures 21,400 m', () => {
    const watch = launchWorkout({ kind: 'race', steps: [createStep('distance', 21_097.5)] });
    watch.runFor(5350, 250);
    expect(watch.finishRun().distanceM).toBeCloseTo(21_400, 0);
  });
});

describe('a pause', () => {
  function runWithPause(overrides = {}) {
    const watch = launchWorkout();
    watch.runFor(300, 300, overrides);
    watch.pressButton('Pause');
    watch.runFor(60, 300, overrides);
    watch.pressButton('Resume');
    watch.runFor(300, 300, overrides);
    return watch.finishRun();
  }

  it.each([
    ['GPS', {}],
    ['the pedometer', NO_GPS],
  ])('leaves out the 200 m that %s measures during it', (_source, overrides) => {
    expect(runWithPause(overrides).distanceM).toBeCloseTo(2000, 0);
  });

  it('is stored as the boundary between two segments of a 600 s run', () => {
    expect(runWithPause()).toMatchObject({
      durationS: 600,
      pauses: [{ elapsedS: 300, durationS: 60 }],
    });
  });

  it('keeps the distance of a GPS dropout that it interrupts', () => {
    const watch = launchWorkout();
    watch.runFor(41, 250);
    watch.runFor(9, 250, NO_GPS);
    watch.pressButton('Pause');
    expect(watch.finishRun().distanceM).toBeCloseTo(200, 0);
  });

  it('adds no time when the run ends without a resume', () => {
    const watch = launchWorkout();
    watch.runFor(100, 300);
    watch.pressButton('Pause');
    watch.standFor(100);
    expect(watch.finishRun()).toMatchObject({ durationS: 100, pauses: [] });
  });
});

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

describe('sensor readings', () => {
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

describe('an indoor run', () => {
  function runIndoors() {
    const watch = launchWatch();
    watch.pressButton('Easy run');
    watch.pressButton('Indoor');
    watch.waitUntilLive();
    watch.runFor(300, 250);
    return watch;
  }

  it('has the pedometer’s distance and no route', () => {
    expect(runIndoors().finishRun()).toMatchObject({ distanceM: 1200, route: [] });
  });

  it('shows the pedometer’s pace', () => {
    expect(runIndoors().getViewOfType('live').pace.value).toBe('4:10');
  });

  it('raises no drift cue', () => {
    expect(runIndoors().listSpokenTexts(/Ease off/)).toEqual([]);
  });
});
