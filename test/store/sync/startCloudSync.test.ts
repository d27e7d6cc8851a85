import { launchStore } from '@/test/support/launchStore';
import { getStatus, launchDevice, setCondition, skipFirstSession } from './devices';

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

  it('is reported as the status', async () => {
    expect(getStatus(await editInCondition())).toBe(condition);
  });

  it('schedules no retry', async () => {
    await editInCondition();
    expect(jest.getTimerCount()).toBe(0);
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
