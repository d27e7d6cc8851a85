import { createQuickStartWorkout } from '@/core/workout/quickStart';
import { createWatchTrainingData } from '@/test/support/createWatchTrainingData';
import { launchWorkout } from '@/test/support/launchWatch';
import { createTempoWorkout } from '@/test/support/workouts';

const INTERVALS = createQuickStartWorkout('intervals', 1500);

describe('the live view', () => {
  it('shows the step, pace, target, distance, heart rate and time', () => {
    const watch = launchWorkout(INTERVALS);
    watch.pressButton('Next step');
    watch.runFor(31, 298, { heartRateBpm: 167.6 });

    expect(watch.getView()).toMatchObject({
      title: 'Run 1 of 4',
      tint: 'intervals',
      remaining: { value: '696', unit: 'm to go' },
      pace: { value: '4:58', unit: '/km', accessibilityLabel: 'Pace, 4:58 per kilometer' },
      gauge: { rangeText: '4:51–5:06' },
      distance: { value: '0.10', unit: 'km' },
      heartRate: { value: '168' },
      elapsed: { value: '0:31' },
    });
  });

  it.each([
    [324, 'On pace', 0.5],
    [360, 'Speed up', 0],
    [290, 'Ease off', 1],
  ])('labels %d s/km as "%s" at gauge position %d', (pace, text, position) => {
    const watch = launchWorkout();
    watch.runFor(15, pace);
    expect(watch.getView()).toMatchObject({
      status: { text },
      gauge: { position: expect.closeTo(position) },
    });
  });

  it('shows the next second when its tick arrives 5 ms early', () => {
    const watch = launchWorkout();
    watch.advanceClock(0.995);
    watch.dispatchEvent({ type: 'tick' });
    expect(watch.getView()).toMatchObject({
      elapsed: { value: '0:01' },
      remaining: { value: '19:59' },
    });
  });

  it('shows no pace status during a warm-up', () => {
    const watch = launchWorkout(INTERVALS);
    watch.runFor(15, 500);
    expect(watch.getViewOfType('live').state).toBe('noTarget');
  });

  it('uses miles when the runner does', () => {
    const watch = launchWorkout(createTempoWorkout(), { training: { settings: { units: 'mi' } } });
    watch.runFor(60, 330);
    expect(watch.getView()).toMatchObject({
      pace: { value: '8:51', unit: '/mi' },
      distance: { value: '0.11', unit: 'mi' },
    });
  });

  it('keeps its units when settings arrive mid-run', () => {
    const watch = launchWorkout();
    watch.receiveTrainingData(createWatchTrainingData({ settings: { units: 'mi' } }));
    expect(watch.getViewOfType('live').distance.unit).toBe('km');
  });

  it('counts the extra time after the last step', () => {
    const watch = launchWorkout(createTempoWorkout(60));
    watch.runFor(75, 324);
    expect(watch.getView()).toMatchObject({
      state: 'stepsComplete',
      remaining: { value: '0:15', unit: 'extra' },
    });
  });
});

describe('the controls', () => {
  it('pause the Health workout with the run', () => {
    const watch = launchWorkout();
    watch.pressButton('Pause');
    expect(watch.listEffects('pauseHealthWorkout')).toHaveLength(1);
  });

  it('resume the Health workout with the run', () => {
    const watch = launchWorkout();
    watch.pressButton('Pause');
    watch.pressButton('Resume');
    expect(watch.listEffects('resumeHealthWorkout')).toHaveLength(1);
  });

  it('stop the clock while End asks for confirmation', () => {
    const watch = launchWorkout();
    watch.runFor(30, 324);
    watch.pressButton('End');
    watch.standFor(30);
    watch.pressButton('Keep running');
    expect(watch.getViewOfType('live').elapsed.value).toBe('0:30');
  });

  it('skip a step during a pause', () => {
    const watch = launchWorkout(INTERVALS);
    watch.pressButton('Pause');
    watch.pressButton('Next step');
    expect(watch.getView()).toMatchObject({ state: 'paused', title: 'Run 1 of 4' });
  });

  it.each([
    [0.2, 'Run 1 of 4'],
    [1, 'Recover'],
  ])('go from the warm-up, after two taps on Next step %d s apart, to "%s"', (intervalS, title) => {
    const watch = launchWorkout(INTERVALS);
    watch.pressButton('Next step');
    watch.advanceClock(intervalS);
    watch.pressButton('Next step');
    expect(watch.getViewOfType('live').title).toBe(title);
  });

  it('do not skip a step that began after the last view was drawn', () => {
    const watch = launchWorkout(INTERVALS);
    watch.runFor(599, 390);
    watch.advanceClock(1);
    watch.pressButton('Next step');
    expect(watch.getViewOfType('live').title).toBe('Run 1 of 4');
  });
});
