import { completeSession, skipSession } from '@/core/plan/editSession';
import { packTrainingData } from '@/core/sync/syncDocument';
import { createFakeCloud, createFakePlanSync } from '@/dev/fakes/createFakePlanSync';
import { accountConfirmed } from '@/store/sync/syncSlice';
import { createPlanEdit } from '@/store/training/createPlanEdit';
import { commitTrainingEdit } from '@/store/training/trainingStorage';
import { createTestServices } from '@/test/support/createTestServices';
import { launchStore, seedDatabase, waitUntilIdle } from '@/test/support/launchStore';
import { createProgram } from '@/test/support/plans';
import { createTrainingData } from '@/test/support/trainingData';

const program = createProgram();
const [firstSession, secondSession] = program.plan.sessions;
const CLOUD_TEXT = JSON.stringify(packTrainingData(createTrainingData(program)));

async function launchDevice({ cloud = createFakeCloud(), hasPlan = true } = {}) {
  const services = { ...createTestServices(), planSync: createFakePlanSync(cloud) };
  if (hasPlan) await seedDatabase(services, { program });
  const { store, stopListeners } = await launchStore(services);
  return { store, services, stopListeners, cloud, planSync: services.planSync };
}

async function commitEdit({ store }, edit) {
  await store.dispatch(commitTrainingEdit(edit));
  await waitUntilIdle();
}

function skipFirstSession(device) {
  return commitEdit(
    device,
    createPlanEdit(({ plan }) => skipSession(plan, firstSession.id)),
  );
}

async function setCondition({ planSync }, condition) {
  planSync.setCondition(condition);
  await waitUntilIdle();
}

function getStatus({ store }) {
  return store.getState().sync.status;
}

function listStatuses({ store }) {
  return store
    .getState()
    .training.program.plan.sessions.slice(0, 2)
    .map(({ status }) => status);
}

describe('two devices', () => {
  it('gives a new device the plan', async () => {
    const { cloud } = await launchDevice();
    const { store } = await launchDevice({ cloud, hasPlan: false });
    expect(store.getState().training.program).toEqual(program);
  });

  it('merges offline edits with one push from each device', async () => {
    const phone = await launchDevice();
    const tablet = await launchDevice({ cloud: phone.cloud, hasPlan: false });
    const recordWrite = jest.fn();
    phone.cloud.writes.addListener(recordWrite);

    for (const device of [phone, tablet]) await setCondition(device, 'offline');
    await skipFirstSession(phone);
    await commitEdit(
      tablet,
      createPlanEdit(({ plan }) => completeSession(plan, secondSession.id, null)),
    );
    for (const device of [phone, tablet]) await setCondition(device, 'online');

    expect(listStatuses(phone)).toEqual(['skipped', 'done']);
    expect(tablet.store.getState().training).toEqual(phone.store.getState().training);
    expect(recordWrite).toHaveBeenCalledTimes(2);
  });
});

describe('the cloud document', () => {
  it('is not written by a fresh install that only changed a setting', async () => {
    const device = await launchDevice({ hasPlan: false });
    await commitEdit(device, (training) => ({
      ...training,
      settings: { ...training.settings, units: 'mi' },
    }));
    expect(device.cloud.text).toBeNull();
  });

  it.each(['', '{"version":1', '{"version":1}'])('is repaired when it is %j', async (text) => {
    const { cloud } = await launchDevice({ cloud: createFakeCloud(text) });
    expect(JSON.parse(cloud.text).program.plan.id).toBe(program.plan.id);
  });

  it('is never overwritten when a newer version wrote it', async () => {
    const device = await launchDevice({ cloud: createFakeCloud('{"version":2}') });
    await skipFirstSession(device);
    expect([getStatus(device), device.cloud.text]).toEqual(['newerVersion', '{"version":2}']);
  });
});

describe('a slow or unreachable cloud', () => {
  it('keeps an edit that is made during a slow pull', async () => {
    const device = await launchDevice();
    device.planSync.setLatencyMs(3000);
    device.services.system.enterForeground();
    await skipFirstSession(device);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(JSON.parse(device.cloud.text).program.plan.sessions[0].status).toBe('skipped');
  });

  it('stops waiting for a pull after 15 s', async () => {
    const device = await launchDevice();
    device.planSync.setLatencyMs(60_000);
    device.services.system.enterForeground();
    await jest.advanceTimersByTimeAsync(15_000);
    expect(getStatus(device)).toBe('retrying');
  });

  it('doubles the delay between retries from 5 s to 5 min', async () => {
    const device = await launchDevice();
    await setCondition(device, 'offline');
    const delaysS = [];
    while (delaysS.length < 8) {
      const startMs = jest.now();
      await jest.advanceTimersToNextTimerAsync();
      delaysS.push((jest.now() - startMs) / 1000);
    }
    expect(delaysS).toEqual([5, 10, 20, 40, 80, 160, 300, 300]);
  });

  it('pushes a failed edit on the retry', async () => {
    const device = await launchDevice();
    jest.spyOn(device.planSync, 'pushPlan').mockRejectedValueOnce(new Error('pushPlan failed'));
    await skipFirstSession(device);
    await jest.advanceTimersByTimeAsync(5000);
    expect(device.cloud.text).toContain('skipped');
  });

  it('stops retrying when the listeners stop', async () => {
    const device = await launchDevice();
    await setCondition(device, 'offline');
    device.stopListeners();
    expect(jest.getTimerCount()).toBe(0);
  });

  it('keeps the time of the last sync across a restart', async () => {
    const device = await launchDevice();
    await setCondition(device, 'offline');
    device.services.clock.setNow('2027-01-12T06:00:00-05:00');
    const { store } = await launchStore(device.services);
    expect(store.getState().sync.lastSyncAt).toBe('2027-01-11T06:00:00-05:00');
  });
});

describe.each(['signedOut', 'quotaExceeded'])('the condition %s', (condition) => {
  async function editInCondition() {
    const device = await launchDevice();
    await setCondition(device, condition);
    await skipFirstSession(device);
    return device;
  }

  it('is reported and not retried', async () => {
    expect([getStatus(await editInCondition()), jest.getTimerCount()]).toEqual([condition, 0]);
  });

  it('delays an edit until it ends', async () => {
    const device = await editInCondition();
    await setCondition(device, 'online');
    expect(device.cloud.text).toContain('skipped');
  });
});

it('reports a quota violation that arrives while the write is being accepted', async () => {
  const device = await launchDevice();
  device.cloud.writes.addListener(() => device.planSync.emitEvent('quotaExceeded'));
  await skipFirstSession(device);
  expect(getStatus(device)).toBe('quotaExceeded');
});

describe('an account change', () => {
  async function changeAccount(text, options = {}) {
    const device = await launchDevice(options);
    device.planSync.changeAccount(text);
    await waitUntilIdle();
    return device;
  }

  it('uploads nothing unasked, also after a restart', async () => {
    const { services, cloud } = await changeAccount(null);
    const restartedDevice = await launchStore(services);
    await skipFirstSession(restartedDevice);
    expect([getStatus(restartedDevice), cloud.text]).toEqual(['accountChanged', null]);
  });

  it('takes nothing from the new account unasked', async () => {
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
