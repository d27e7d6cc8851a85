import { launchWatch, launchWorkout } from '@/test/support/launchWatch';
import { createProgram, PLAN_START_DATE } from '@/test/support/plans';
import { createTempoWorkout } from '@/test/support/workouts';

describe.each([
  ['back', -3600],
  ['forward', 3600],
])('a system clock that is set %s by an hour', (_direction, changeS) => {
  function changeClock(watch) {
    watch.advanceClock(changeS);
    watch.dispatchEvent({ type: 'tick' });
  }

  it('changes neither the time nor the distance of a run', () => {
    const watch = launchWorkout();
    watch.runFor(60, 300);
    changeClock(watch);
    watch.runFor(60, 300);
    expect(watch.finishRun()).toMatchObject({ durationS: 120, distanceM: expect.closeTo(400, 0) });
  });

  it('does not stop the countdown', () => {
    const watch = launchWatch();
    ['Easy run', 'Indoor'].forEach(watch.pressButton);
    changeClock(watch);
    watch.standFor(2);
    expect(watch.getView().type).toBe('live');
  });

  it('does not keep other audio ducked', () => {
    const watch = launchWorkout(createTempoWorkout(), { unansweredEffects: ['speak'] });
    changeClock(watch);
    expect(watch.listEffects('releaseAudio')).toHaveLength(1);
  });

  it('does not postpone the Summary’s autosave', () => {
    const watch = launchWorkout();
    ['End', 'End run'].forEach(watch.pressButton);
    changeClock(watch);
    watch.standFor(300);
    expect(watch.listEffects('saveHealthWorkout')).toHaveLength(1);
  });

  it('does not postpone the resending of a run', () => {
    const watch = launchWorkout();
    watch.finishRun();
    changeClock(watch);
    expect(watch.listSentRuns()).toHaveLength(2);
  });
});

describe('an app that is suspended because it has no Health access', () => {
  it('counts that time as running', () => {
    const watch = launchWorkout(createTempoWorkout(), { permissions: { health: 'denied' } });
    watch.advanceClock(600);
    expect(watch.finishRun().durationS).toBe(600);
  });
});

describe('a run across midnight', () => {
  const program = createProgram();

  function runAcrossMidnight() {
    const now = `${PLAN_START_DATE}T23:59:00.000-05:00`;
    const watch = launchWatch({ now, training: { program } });
    watch.pressButton('Start');
    watch.waitUntilLive();
    watch.runFor(120, 390);
    return { watch, run: watch.finishRun() };
  }

  it('belongs to the session of the day on which it started', () => {
    expect(runAcrossMidnight().run).toMatchObject({
      sessionId: program.plan.sessions[0].id,
      start: expect.stringContaining(PLAN_START_DATE),
    });
  });

  it('is followed by the home screen of the next day, a rest day', () => {
    const { watch } = runAcrossMidnight();
    watch.standFor(1);
    expect(watch.getViewOfType('home').state).toBe('rest');
  });
});
