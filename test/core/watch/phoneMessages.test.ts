import { packTrainingData } from '@/core/sync/syncDocument';
import { createEmptyTrainingData } from '@/core/sync/trainingData';
import { createWatchTrainingData } from '@/test/support/createWatchTrainingData';
import { launchWatch, launchWorkout } from '@/test/support/launchWatch';
import { createProgram } from '@/test/support/plans';
import { createTempoWorkout } from '@/test/support/workouts';

const program = createProgram();
const EARLIER = '2027-01-04T05:00:00-05:00';
const LATER = '2027-01-04T06:30:00-05:00';

function receiveCloudDocument(watch, trainingData) {
  watch.dispatchEvent({
    type: 'cloudDocument',
    text: JSON.stringify(packTrainingData(trainingData)),
  });
}

function changePlan(fields) {
  return { ...program, plan: { ...program.plan, ...fields } };
}

describe('training data', () => {
  it('is acknowledged each time that it arrives', () => {
    const watch = launchWatch({ training: null });
    watch.receiveTrainingData(createWatchTrainingData({ program }), 'a');
    watch.receiveTrainingData(createWatchTrainingData({ program }), 'a');
    expect(watch.listEffects('sendContext').map(({ text }) => JSON.parse(text).revision)).toEqual([
      'a',
      'a',
    ]);
  });

  it('does not reload the widget when it is unchanged', () => {
    const watch = launchWatch({ training: { program } });
    const publishCount = watch.listEffects('publishSnapshot').length;
    receiveCloudDocument(watch, createWatchTrainingData({ program }));
    expect(watch.listEffects('publishSnapshot')).toHaveLength(publishCount);
  });

  it('is taken from iCloud when that copy is newer', () => {
    const watch = launchWatch();
    receiveCloudDocument(watch, createWatchTrainingData({ program, editedAt: LATER }));
    expect(watch.getViewOfType('home').state).toBe('workout');
  });

  it('is replaced by a later plan version that has dropped the last edited session', () => {
    const watch = launchWatch({ training: null });
    const stored = createWatchTrainingData({ program: changePlan({ sessions: [] }) });
    watch.receiveTrainingData({
      ...stored,
      editTimes: { ...stored.editTimes, sessions: { dropped: LATER } },
    });
    watch.receiveTrainingData(createWatchTrainingData({ program: changePlan({ version: 2 }) }));
    expect(watch.getViewOfType('home').state).toBe('workout');
  });

  it('keeps the sessions that a trimmed copy of the same plan lacks', () => {
    const watch = launchWatch({ training: { program } });
    const sessions = program.plan.sessions.slice(0, 1);
    watch.receiveTrainingData(createWatchTrainingData({ program: changePlan({ sessions }) }));
    const { entriesByDate } = watch.listEffects('publishSnapshot').at(-1)!.snapshot;
    expect(entriesByDate[program.plan.sessions[1].date].isRelevant).toBe(true);
  });

  it('does not change a run in progress when its plan is deleted', () => {
    const watch = launchWatch({ training: { program } });
    watch.pressButton('Start');
    watch.waitUntilLive();
    const view = watch.getView();
    watch.receiveTrainingData(createWatchTrainingData({ editedAt: LATER }));
    expect(watch.getView()).toEqual(view);
  });

  it('loses its plan to a later deletion', () => {
    const watch = launchWatch({ training: { program } });
    watch.receiveTrainingData(createWatchTrainingData({ editedAt: LATER }));
    expect(watch.getViewOfType('home').state).toBe('noPlan');
  });

  it.each([
    [
      'an older copy in iCloud',
      (watch) => receiveCloudDocument(watch, createWatchTrainingData({ editedAt: EARLIER })),
    ],
    [
      'a damaged copy in iCloud',
      (watch) => watch.dispatchEvent({ type: 'cloudDocument', text: '{"vers' }),
    ],
    [
      'a freshly installed phone',
      (watch) => watch.receiveTrainingData(createEmptyTrainingData('km')),
    ],
    [
      'a message from a newer app',
      (watch) => watch.dispatchEvent({ type: 'phoneMessage', text: '{"version":2}' }),
    ],
  ])('is not replaced by %s', (_name, deliverData) => {
    const watch = launchWatch({ training: { program } });
    deliverData(watch);
    watch.relaunchApp();
    expect(watch.getViewOfType('home').state).toBe('workout');
  });
});

describe('a workout request', () => {
  function receiveStaleRequest() {
    const watch = launchWatch();
    watch.receiveWorkoutRequest(createTempoWorkout(), null, EARLIER);
    return watch;
  }

  it('starts by itself when it is fresh', () => {
    const watch = launchWatch();
    watch.receiveWorkoutRequest(createTempoWorkout());
    expect(watch.getViewOfType('prompt').state).toBe('findingGps');
  });

  it('waits for a tap when it is stale, also across a restart', () => {
    const watch = receiveStaleRequest();
    watch.relaunchApp();
    expect(watch.getView()).toMatchObject({
      state: 'phoneRequest',
      card: { title: '20 min tempo' },
    });
  });

  it('does not return when it is delivered again after Not now', () => {
    const watch = receiveStaleRequest();
    watch.pressButton('Not now');
    watch.receiveWorkoutRequest(createTempoWorkout(), null, EARLIER);
    expect(watch.getViewOfType('home').state).toBe('noPlan');
  });

  it('is accepted after the clock was set back', () => {
    const watch = receiveStaleRequest();
    watch.advanceClock(-24 * 3600);
    watch.receiveWorkoutRequest(createTempoWorkout());
    expect(watch.getViewOfType('prompt').state).toBe('findingGps');
  });

  it('expires at midnight', () => {
    const watch = receiveStaleRequest();
    watch.advanceClock(17 * 3600);
    watch.standFor(1);
    expect(watch.getViewOfType('home').state).toBe('noPlan');
  });

  it('replaces a workout that is still waiting for GPS', () => {
    const watch = launchWatch();
    watch.receiveWorkoutRequest(createTempoWorkout());
    watch.advanceClock(2);
    watch.startWorkout({ ...createTempoWorkout(), kind: 'easy' });
    expect(watch.finishRun().kind).toBe('easy');
  });

  it('does not interrupt a run', () => {
    const watch = launchWorkout();
    watch.runFor(30, 324);
    watch.receiveWorkoutRequest({ ...createTempoWorkout(), kind: 'easy' });
    watch.runFor(30, 324);
    expect(watch.finishRun()).toMatchObject({ kind: 'tempo', durationS: 60 });
  });
});
