import { packTrainingData } from '@/core/sync/syncDocument';
import { createEmptyTrainingData } from '@/core/sync/trainingData';
import {
  createTempoWorkout,
  createWatchTrainingData,
  launchWatch,
  launchWorkout,
} from '@/test/support/launchWatch';
import { createProgram } from '@/test/support/plans';

const program = createProgram();
const EARLIER = '2027-01-04T05:00:00-05:00';
const LATER = '2027-01-04T06:30:00-05:00';

function receiveCloudDocument(watch, trainingData) {
  watch.dispatchEvent({
    type: 'cloudDocument',
    text: JSON.stringify(packTrainingData(trainingData)),
  });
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

  it('does not interrupt a run', () => {
    const watch = launchWorkout();
    watch.runFor(30, 324);
    watch.receiveWorkoutRequest({ ...createTempoWorkout(), kind: 'easy' });
    watch.runFor(30, 324);
    expect(watch.finishRun()).toMatchObject({ kind: 'tempo', durationS: 60 });
  });
});
