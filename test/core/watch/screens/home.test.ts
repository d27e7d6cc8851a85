import { addDays, countDaysBetween } from '@/core/calendar/calendarDate';
import { createWatchTrainingData } from '@/test/support/createWatchTrainingData';
import { launchWatch } from '@/test/support/launchWatch';
import { createProgram } from '@/test/support/plans';

const DAY_S = 86_400;
const program = createProgram();
const [firstSession, secondSession] = program.plan.sessions;

function launchWithPlan(now?: string) {
  return launchWatch({ training: { program }, ...(now && { now }) });
}

function runShownWorkout(watch) {
  watch.pressButton('Start');
  watch.waitUntilLive();
  watch.runFor(61, 300);
  return watch.finishRun();
}

describe('the home screen', () => {
  it('offers the five Quick Start workouts when there is no plan', () => {
    const view = launchWatch({ training: null }).getViewOfType('home');
    expect(view.card.title).toBe('No plan yet');
    expect(view.quickStart?.buttons.map(({ title }) => title)).toEqual([
      'Easy run',
      'Long run',
      'Tempo',
      'Intervals',
      'Fartlek',
    ]);
  });

  it('shows today’s workout and its purpose after a restart without the phone', () => {
    const watch = launchWithPlan();
    watch.relaunchApp();
    expect(watch.getView()).toMatchObject({
      state: 'workout',
      card: { title: 'Easy run' },
      purpose: firstSession.purpose,
    });
  });

  it('names the next session on a rest day', () => {
    const watch = launchWithPlan(`${addDays(program.plan.endDate, -1)}T07:00:00Z`);
    expect(watch.getView()).toMatchObject({
      state: 'rest',
      card: { detail: 'Tomorrow: Race day' },
      buttons: [],
    });
  });

  it('shows "Plan complete" after the last session', () => {
    expect(launchWithPlan('2027-06-01T07:00:00Z').getViewOfType('home').card.title).toBe(
      'Plan complete',
    );
  });

  it('shows today’s session at 20:00 in New York, when it is tomorrow in UTC', () => {
    const watch = launchWithPlan(`${firstSession.date}T20:00:00-05:00`);
    expect(runShownWorkout(watch).sessionId).toBe(firstSession.id);
  });

  it('moves to a later session when the date changes offline', () => {
    const watch = launchWithPlan();
    watch.advanceClock(countDaysBetween(firstSession.date, secondSession.date) * DAY_S);
    watch.standFor(1);
    expect(runShownWorkout(watch).sessionId).toBe(secondSession.id);
  });

  it('shows the session as done before the phone has the run, also after a restart', () => {
    const watch = launchWithPlan();
    runShownWorkout(watch);
    watch.relaunchApp();
    watch.receiveTrainingData(createWatchTrainingData({ program }));
    expect(watch.getView()).toMatchObject({ state: 'done', card: { detail: '0.20 km · 1:01' } });
  });

  it('publishes the done session to the widget', () => {
    const watch = launchWithPlan();
    runShownWorkout(watch);
    const { snapshot } = watch.listEffects('publishSnapshot').at(-1)!;
    expect(snapshot.entriesByDate[firstSession.date].circularText).toBe('Done');
  });

  it('reopens the session when its run is deleted on the phone', () => {
    const watch = launchWithPlan();
    const run = runShownWorkout(watch);
    watch.receiveTrainingData({ ...createWatchTrainingData({ program }), deletedRunIds: [run.id] });
    expect(watch.getViewOfType('home').state).toBe('workout');
  });

  it.each(['health', 'location', 'motion'])(
    'explains what is missing without %s access',
    (permission) => {
      const { notices } = launchWatch({ permissions: { [permission]: 'denied' } }).getViewOfType(
        'home',
      );
      expect(notices.map(({ text }) => text.toLowerCase())).toEqual([
        expect.stringContaining(permission),
      ]);
    },
  );
});

describe('Quick Start', () => {
  it('records a run on a watch that has never synced with the phone', () => {
    const watch = launchWatch({ training: null });
    watch.pressButton('Intervals');
    expect(runShownWorkout(watch)).toMatchObject({ kind: 'intervals', sessionId: null });
  });

  it('leaves today’s session planned', () => {
    const watch = launchWithPlan();
    watch.pressButton('Fartlek');
    runShownWorkout(watch);
    expect(watch.getViewOfType('home').state).toBe('workout');
  });

  it('returns to today with Back', () => {
    const watch = launchWithPlan();
    watch.pressButton('Tempo');
    watch.pressButton('Back');
    expect(watch.getViewOfType('home').state).toBe('workout');
  });
});

describe('a launch by the phone', () => {
  function launchFromPhone() {
    const healthEffects: string[] = [];
    const watch = launchWatch({
      onEffect({ type }) {
        if (type.includes('Health')) healthEffects.push(type);
      },
    });
    healthEffects.length = 0;
    watch.dispatchEvent({ type: 'phoneLaunch' });
    return { watch, healthEffects };
  }

  it('holds a workout session for 60 s when no request follows', () => {
    const { watch, healthEffects } = launchFromPhone();
    watch.standFor(60);
    expect(healthEffects).toEqual(['prepareHealthWorkout', 'discardHealthWorkout']);
  });

  it('keeps that session when the run starts', () => {
    const { watch, healthEffects } = launchFromPhone();
    watch.startWorkout(firstSession);
    watch.runFor(70, 390);
    expect(healthEffects).not.toContain('discardHealthWorkout');
  });
});
