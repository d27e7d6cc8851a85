import { serializeMessage } from '@/core/watch/messages';
import { selectLoadedRuns } from '@/store/runs/runsSlice';
import { launchSeededStore, waitUntilIdle } from '@/test/support/launchStore';
import { recordPhoneMessages } from '@/test/support/phoneEvents';
import { createRun } from '@/test/support/runs';

let services;
let store;
let phoneMessages;

beforeEach(async () => {
  ({ store, services } = await launchSeededStore());
  phoneMessages = recordPhoneMessages(services);
});

async function receiveFromWatch(message) {
  services.watchLink.receiveMessage(serializeMessage({ version: 1, ...message }));
  await waitUntilIdle();
}

describe('a run from the watch', () => {
  const run = createRun();
  const acknowledgement = { version: 1, type: 'runAcknowledged', runId: run.id };

  it('is acknowledged', async () => {
    await receiveFromWatch({ type: 'run', run });
    expect(phoneMessages).toContainEqual(acknowledgement);
  });

  it('is stored once when it arrives twice', async () => {
    await receiveFromWatch({ type: 'run', run });
    await receiveFromWatch({ type: 'run', run });
    expect(selectLoadedRuns(store.getState())).toHaveLength(1);
  });

  it('is not acknowledged when it cannot be stored', async () => {
    jest.spyOn(services.database, 'runTransaction').mockRejectedValue(new Error('SQLITE_FULL'));
    await receiveFromWatch({ type: 'run', run });
    expect(phoneMessages).not.toContainEqual(acknowledgement);
  });

  it('is stored although an earlier run cannot be acknowledged', async () => {
    jest.spyOn(services.watchLink, 'sendMessage').mockRejectedValue(new Error('WCError 7004'));
    await receiveFromWatch({ type: 'run', run: createRun() });
    await receiveFromWatch({ type: 'run', run });
    expect(selectLoadedRuns(store.getState())).toHaveLength(2);
  });

  it('is acknowledged once the link is activated, without a return to the foreground', async () => {
    jest.spyOn(services.watchLink, 'sendMessage').mockRejectedValueOnce(new Error('WCError 7004'));
    await receiveFromWatch({ type: 'run', run });
    services.watchLink.setPairing('installed');
    await waitUntilIdle();
    expect(phoneMessages).toContainEqual(acknowledgement);
  });

  it('stays in the inbox when it comes from a newer release', async () => {
    await receiveFromWatch({ version: 2, type: 'run', run });
    expect(await services.watchLink.listInboxMessages()).toHaveLength(1);
  });
});
