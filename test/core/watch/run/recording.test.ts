import { launchWatch, launchWorkout } from '@/test/support/launchWatch';
import { createStep } from '@/test/support/workouts';

const NO_GPS = { location: null };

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
