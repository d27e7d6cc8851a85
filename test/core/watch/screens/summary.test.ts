import { sum } from 'd3-array';
import times from 'lodash/times';
import { launchWorkout } from '@/test/support/launchWatch';
import { createTempoWorkout } from '@/test/support/workouts';

/** Runs for 30 s, pauses for 20 s and runs for 31 s. */
function openSummary(options = {}) {
  const watch = launchWorkout(createTempoWorkout(), options);
  watch.runFor(30, 300);
  watch.pressButton('Pause');
  watch.standFor(20);
  watch.pressButton('Resume');
  watch.runFor(31, 300);
  watch.pressButton('End');
  watch.pressButton('End run');
  return watch;
}

describe('the Summary', () => {
  it('shows the totals and a proposed effort', () => {
    expect(openSummary().getView()).toMatchObject({
      distance: { value: '0.20' },
      elapsed: { value: '1:01' },
      pace: { value: '5:00' },
      effort: { value: '5' },
    });
  });

  it('saves the effort that the runner chose', () => {
    const watch = openSummary();
    watch.pressButton('Lower effort');
    watch.pressButton('Save');
    expect(watch.listSentRuns()).toMatchObject([{ effort: 4 }]);
  });

  it('limits the effort to 10', () => {
    const watch = openSummary();
    times(8, () => watch.pressButton('Raise effort'));
    watch.pressButton('Save');
    expect(watch.listSentRuns()).toMatchObject([{ effort: 10 }]);
  });

  it('autosaves 5 minutes after the last tap', () => {
    const watch = openSummary();
    watch.standFor(200);
    watch.pressButton('Discard');
    watch.standFor(299);
    expect(watch.listSentRuns()).toHaveLength(0);
    watch.standFor(1);
    expect(watch.listSentRuns()).toHaveLength(1);
  });

  it('keeps the run when Discard is not confirmed', () => {
    const watch = openSummary();
    ['Discard', 'Keep run', 'Save'].forEach(watch.pressButton);
    expect(watch.listSentRuns()).toHaveLength(1);
  });

  it('does not take a double tap on Discard as the confirmation', () => {
    const watch = openSummary();
    ['Discard', 'Discard'].forEach(watch.pressButton);
    expect(watch.getViewOfType('prompt').state).toBe('discardConfirmation');
  });

  it('removes the run’s files when Discard is confirmed', () => {
    const watch = openSummary();
    watch.pressButton('Discard');
    watch.standFor(1);
    watch.pressButton('Discard');
    expect([...watch.files.keys()]).toEqual(['document.json', 'history.json']);
  });

  it('saves once when Save is tapped twice', () => {
    const watch = openSummary({ unansweredEffects: ['saveHealthWorkout'] });
    watch.sendAction('save');
    watch.sendAction('save');
    expect(watch.listEffects('saveHealthWorkout')).toHaveLength(1);
  });
});

describe('the Health workout that Save creates', () => {
  function saveRun(options = {}) {
    const watch = openSummary(options);
    watch.pressButton('Save');
    watch.standFor(20);
    return {
      run: watch.listSentRuns()[0],
      workout: watch.listEffects('saveHealthWorkout')[0].workout,
    };
  }

  it('has the run’s distance', () => {
    const { run, workout } = saveRun();
    expect(sum(workout.distanceSamples, ({ distanceM }) => distanceM)).toBeCloseTo(run.distanceM);
  });

  it('has the run’s route, effort and identity', () => {
    const { run, workout } = saveRun();
    expect(workout).toMatchObject({
      route: run.route.map(({ lat, lon }) => ({ lat, lon })),
      effort: run.effort,
      metadata: { PacenoteRunId: run.id, PacenoteKind: 'tempo' },
    });
  });

  it('spans the wall-clock time, pause included', () => {
    const { startEpochMs, endEpochMs, pauses } = saveRun().workout;
    expect(endEpochMs - startEpochMs).toBe(81_000);
    expect(pauses).toEqual([
      { startEpochMs: startEpochMs + 30_000, endEpochMs: startEpochMs + 50_000 },
    ]);
  });

  it('has no distance during the pause', () => {
    const { distanceSamples, pauses } = saveRun().workout;
    const overlappingSamples = distanceSamples.filter(
      (sample) =>
        sample.endEpochMs > pauses[0].startEpochMs && sample.startEpochMs < pauses[0].endEpochMs,
    );
    expect(overlappingSamples).toEqual([]);
  });

  it('gives its id to the run', () => {
    const { run } = saveRun();
    expect(run.healthId).toBe(`health-${run.id}`);
  });

  it.each([
    ['refuses', { permissions: { health: 'denied' } }],
    ['never answers', { unansweredEffects: ['saveHealthWorkout'] }],
  ])('is left to the phone when Health %s', (_name, options) => {
    expect(saveRun(options).run).toMatchObject({ durationS: 61, healthId: null });
  });
});
