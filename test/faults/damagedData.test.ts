import { exportAllRuns } from '@/store/export/exportThunks';
import { selectRunCount } from '@/store/runs/runsSlice';
import { selectToastMessage } from '@/store/toast/toastSlice';
import { selectProgram } from '@/store/training/trainingSlice';
import { executeSql } from '@/test/support/executeSql';
import { launchSeededStore, launchStore } from '@/test/support/launchStore';
import { recordPhoneMessages } from '@/test/support/phoneEvents';
import { createProgram } from '@/test/support/plans';
import { createDailyRuns, createTrialRun } from '@/test/support/runs';

const program = createProgram();
const trialRun = createTrialRun(1400);

/** Returns the services of an app that has quit, with the document `key` truncated. */
async function damageDocument(key) {
  const { services, stopListeners } = await launchSeededStore({ program, runs: [trialRun] });
  stopListeners();
  await executeSql(services, `REPLACE INTO documents VALUES ('${key}', '{"a":')`);
  return services;
}

async function listMessagesOfLaunch(services) {
  const messages = recordPhoneMessages(services);
  await launchStore(services);
  return messages;
}

it.each(['device', 'healthAnchor', 'paceUpdate', 'sync', 'training'])(
  'opens with the plan and the runs when the document %s is damaged',
  async (key) => {
    const { store, services } = await launchStore(await damageDocument(key));
    expect(selectProgram(store.getState())).toEqual(program);
    expect(selectRunCount(store.getState())).toBe(1);
    expect(services.system.loggedErrors).toEqual([]);
  },
);

it('sends the plan to the watch when the device state is damaged', async () => {
  const messages = await listMessagesOfLaunch(await damageDocument('device'));
  expect(messages).toMatchObject([{ type: 'context' }]);
});

describe('damaged training data that iCloud cannot restore', () => {
  let services;

  beforeEach(async () => {
    services = await damageDocument('training');
    services.planSync.setCondition('signedOut');
  });

  it('is reported at the first launch only', async () => {
    const launches = [await launchStore(services), await launchStore(services)];
    const messages = launches.map(({ store }) => selectToastMessage(store.getState()));
    expect(messages).toEqual([expect.stringContaining('couldn’t be read'), null]);
  });

  it('stays in the database', async () => {
    await launchStore(services);
    const rows = await services.database.runTransaction((transaction) =>
      transaction.queryRows('SELECT * FROM documents'),
    );
    expect(rows).toContainEqual({ key: 'damaged:training', json: '{"a":' });
  });

  it('does not replace the plan on the watch', async () => {
    expect(await listMessagesOfLaunch(services)).toEqual([]);
  });
});

it('exports the other runs when the samples of one are missing', async () => {
  const runs = createDailyRuns(3);
  const { store, services } = await launchSeededStore({ runs });
  await executeSql(services, `DELETE FROM run_details WHERE run_id = '${runs[1].id}'`);
  await store.dispatch(exportAllRuns());
  expect(services.files.sharedFiles[0].text.match(/<trk>/g)).toHaveLength(2);
});
