import { packTrainingData } from '@/core/sync/syncDocument';
import { accountConfirmed } from '@/store/sync/syncSlice';
import { launchStore, waitUntilIdle } from '@/test/support/launchStore';
import { createTrainingData } from '@/test/support/trainingData';
import { getStatus, launchDevice, program, skipFirstSession } from './devices';

const CLOUD_TEXT = JSON.stringify(packTrainingData(createTrainingData(program)));

describe('an account change', () => {
  async function changeAccount(text, options = {}) {
    const device = await launchDevice(options);
    device.planSync.changeAccount(text);
    await waitUntilIdle();
    return device;
  }

  it('uploads nothing without confirmation, also after a restart', async () => {
    const { services, cloud } = await changeAccount(null);
    const restartedDevice = await launchStore(services);
    await skipFirstSession(restartedDevice);
    expect(cloud.text).toBeNull();
  });

  it('is still reported after a restart', async () => {
    const { services } = await changeAccount(null);
    expect(getStatus(await launchStore(services))).toBe('accountChanged');
  });

  it('takes nothing from the new account without confirmation', async () => {
    const editTimes = { program: '2027-02-01T06:00:00Z', settings: null, sessions: {} };
    const tombstone = JSON.stringify({ ...JSON.parse(CLOUD_TEXT), program: null, editTimes });
    const { store } = await changeAccount(tombstone);
    expect(store.getState().training.program).toEqual(program);
  });

  it('uploads once the runner agrees', async () => {
    const { store, cloud } = await changeAccount(null);
    store.dispatch(accountConfirmed());
    await waitUntilIdle();
    expect(cloud.text).toContain(program.plan.id);
  });

  it('gives a fresh install the new account’s plan without asking', async () => {
    const { store } = await changeAccount(CLOUD_TEXT, { hasPlan: false });
    expect(store.getState().training.program).toEqual(program);
  });
});
