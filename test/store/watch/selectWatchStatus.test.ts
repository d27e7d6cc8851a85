import { serializeMessage } from '@/core/watch/messages';
import { updateSettings } from '@/store/training/settingsThunks';
import { selectWatchStatus } from '@/store/watch/selectWatchStatus';
import { createTestServices } from '@/test/support/createTestServices';
import { launchSeededStore, waitUntilIdle } from '@/test/support/launchStore';
import { recordPhoneMessages } from '@/test/support/phoneEvents';
import { createProgram } from '@/test/support/plans';

let services;
let store;
let phoneMessages;

beforeEach(async () => {
  services = createTestServices();
  phoneMessages = recordPhoneMessages(services);
  ({ store } = await launchSeededStore({ program: createProgram() }, services));
});

async function acknowledgeRevision(revision) {
  services.watchLink.receiveMessage(
    serializeMessage({ version: 1, type: 'contextAcknowledged', revision }),
  );
  await waitUntilIdle();
}

describe('the watch status', () => {
  it('is pending until the watch acknowledges the plan', () => {
    expect(selectWatchStatus(store.getState())).toBe('pending');
  });

  it('is synced after the watch acknowledges the plan', async () => {
    await acknowledgeRevision(phoneMessages.at(-1).revision);
    expect(selectWatchStatus(store.getState())).toBe('synced');
  });

  it('stays pending when the watch acknowledges an earlier revision', async () => {
    const { revision } = phoneMessages.at(-1);
    await store.dispatch(updateSettings({ units: 'mi' }));
    await acknowledgeRevision(revision);
    expect(selectWatchStatus(store.getState())).toBe('pending');
  });

  it('is pending again after the watch app is reinstalled', async () => {
    await acknowledgeRevision(phoneMessages.at(-1).revision);
    for (const pairing of ['notInstalled', 'installed']) {
      services.watchLink.setPairing(pairing);
      await waitUntilIdle();
    }
    expect(selectWatchStatus(store.getState())).toBe('pending');
  });
});
