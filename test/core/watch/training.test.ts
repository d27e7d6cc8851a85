import { packTrainingData } from '@/core/sync/syncDocument';
import { createEmptyTrainingData } from '@/core/sync/trainingData';
import { createWatchTrainingData } from '@/test/support/createWatchTrainingData';
import { launchWatch } from '@/test/support/launchWatch';
import { createProgram } from '@/test/support/plans';

const program = createProgram();
const EARLIER_TIMESTAMP = '2027-01-04T05:00:00-05:00';
const LATER_TIMESTAMP = '2027-01-04T06:30:00-05:00';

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
    receiveCloudDocument(watch, createWatchTrainingData({ program, editedAt: LATER_TIMESTAMP }));
    expect(watch.getViewOfType('home').state).toBe('workout');
  });

  it('is replaced by a later plan version that has dropped the last edited session', () => {
    const watch = launchWatch({ training: null });
    const storedData = createWatchTrainingData({ program: changePlan({ sessions: [] }) });
    watch.receiveTrainingData({
      ...storedData,
      editTimes: { ...storedData.editTimes, sessions: { dropped: LATER_TIMESTAMP } },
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
    watch.receiveTrainingData(createWatchTrainingData({ editedAt: LATER_TIMESTAMP }));
    expect(watch.getView()).toEqual(view);
  });

  it('loses its plan to a later deletion', () => {
    const watch = launchWatch({ training: { program } });
    watch.receiveTrainingData(createWatchTrainingData({ editedAt: LATER_TIMESTAMP }));
    expect(watch.getViewOfType('home').state).toBe('noPlan');
  });

  it.each([
    [
      'an older copy in iCloud',
      (watch) =>
        receiveCloudDocument(watch, createWatchTrainingData({ editedAt: EARLIER_TIMESTAMP })),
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
