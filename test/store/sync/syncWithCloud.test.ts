import { completeSession } from '@/core/plan/editSession';
import { createFakeCloud } from '@/dev/fakes/createFakePlanSync';
import { createPlanEdit } from '@/store/training/createPlanEdit';
import {
  commitEdit,
  getStatus,
  launchDevice,
  program,
  setCondition,
  skipFirstSession,
} from './devices';

describe('two devices', () => {
  it('share a plan that only the first one had', async () => {
    const { cloud } = await launchDevice();
    const { store } = await launchDevice({ cloud, hasPlan: false });
    expect(store.getState().training.program).toEqual(program);
  });

  /** Returns two offline devices that have each edited a different session. */
  async function editOffline() {
    const phone = await launchDevice();
    const tablet = await launchDevice({ cloud: phone.cloud, hasPlan: false });
    await setCondition(phone, 'offline');
    await setCondition(tablet, 'offline');
    await skipFirstSession(phone);
    await commitEdit(
      tablet,
      createPlanEdit(({ plan }) => completeSession(plan, plan.sessions[1].id, null)),
    );
    return { phone, tablet };
  }

  it('merge their offline edits', async () => {
    const { phone, tablet } = await editOffline();
    await setCondition(phone, 'online');
    await setCondition(tablet, 'online');
    const { training } = phone.store.getState();
    expect(training.program.plan.sessions.slice(0, 2)).toMatchObject([
      { status: 'skipped' },
      { status: 'done' },
    ]);
    expect(tablet.store.getState().training).toEqual(training);
  });

  it('converge with one push each', async () => {
    const { phone, tablet } = await editOffline();
    const recordWrite = jest.fn();
    phone.cloud.writes.addListener(recordWrite);
    await setCondition(phone, 'online');
    await setCondition(tablet, 'online');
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
    expect(device.cloud.text).toBe('{"version":2}');
  });

  it('sets the status newerVersion when a newer version wrote it', async () => {
    const device = await launchDevice({ cloud: createFakeCloud('{"version":2}') });
    expect(getStatus(device)).toBe('newerVersion');
  });
});
