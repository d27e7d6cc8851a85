// Each service method that the store calls in the background fails or hangs while every listener
// has work to do.

import { createFakePlanSync } from '@/dev/fakes/createFakePlanSync';
import { selectLoadedRuns } from '@/store/runs/runsSlice';
import { markSessionSkipped } from '@/store/training/sessionThunks';
import { updateSettings } from '@/store/training/settingsThunks';
import { createTestServices } from '@/test/support/createTestServices';
import { FAULTS, injectFault } from '@/test/support/injectFault';
import { launchSeededStore, launchStore } from '@/test/support/launchStore';
import { elapseTimeouts, receiveRun, recordPhoneMessages } from '@/test/support/phoneEvents';
import { createProgram } from '@/test/support/plans';
import { createRunOn } from '@/test/support/runs';

const program = createProgram({ startDate: '2027-01-11' });
const [todaySession, nextSession] = program.plan.sessions;
const watchRun = createRunOn(todaySession.date, 200, { sessionId: todaySession.id });
const healthRun = createRunOn('2027-01-09', 200);

async function launchPhone() {
  const phone = await launchSeededStore({ program });
  return { ...phone, phoneMessages: recordPhoneMessages(phone.services) };
}

async function triggerEveryListener({ store, services }) {
  const planSync = createFakePlanSync(services.planSync.cloud);
  const tablet = await launchStore({ ...createTestServices(), planSync });
  await tablet.store.dispatch(updateSettings({ reminderTime: '18:00' }));
  await elapseTimeouts();
  services.healthStore.workouts.push({ ...healthRun, healthId: 'workout-1' });
  receiveRun(services, watchRun);
  await store.dispatch(markSessionSkipped(nextSession.id));
  services.system.enterForeground();
  await elapseTimeouts();
}

async function getOutcome({ store, services, phoneMessages }) {
  const state = store.getState();
  const listStatuses = (data) => data.program.plan.sessions.slice(0, 2).map(({ status }) => status);
  return {
    statuses: listStatuses(state.training),
    cloudStatuses: listStatuses(JSON.parse(services.planSync.cloud.text)),
    watchStatuses: listStatuses(phoneMessages.findLast(({ type }) => type === 'context').document),
    isRunAcknowledged: phoneMessages.some(({ runId }) => runId === watchRun.id),
    inbox: await services.watchLink.listInboxMessages(),
    healthIds: selectLoadedRuns(state).map(({ healthId }) => healthId),
    reminderTimes: services.notifier.listPendingReminders().map(({ time }) => time),
    siriAnswer: services.siri.getAnswer(nextSession.date),
    syncStatus: state.sync.status,
    permissions: state.permissions,
    hasWarning:
      state.toast.message !== null || state.health.hasSaveFailed || state.health.hasRestoreFailed,
  };
}

const EXPECTED_OUTCOME = {
  statuses: ['done', 'skipped'],
  cloudStatuses: ['done', 'skipped'],
  watchStatuses: ['done', 'skipped'],
  isRunAcknowledged: true,
  inbox: [],
  healthIds: [`health-${watchRun.id}`, 'workout-1'],
  reminderTimes: program.plan.sessions.slice(2).map(() => '18:00'),
  siriAnswer: expect.stringMatching(/rest|skipped/i),
  syncStatus: 'synced',
  permissions: { healthStore: 'granted', notifier: 'granted' },
  hasWarning: false,
};

describe.each(FAULTS)(
  'after a call that %s, the next return to the foreground completes the work',
  (fault) => {
    it.each([
      ['healthStore', 'getPermission'],
      ['healthStore', 'saveWorkout'],
      ['healthStore', 'listAddedRuns'],
      ['healthStore', 'readRun'],
      ['notifier', 'getPermission'],
      ['notifier', 'listReminderIds'],
      ['notifier', 'scheduleReminder'],
      ['notifier', 'cancelReminder'],
      ['planSync', 'getStatus'],
      ['planSync', 'pullPlan'],
      ['planSync', 'pushPlan'],
      ['siri', 'publishSchedule'],
      ['watchLink', 'getPairing'],
      ['watchLink', 'updateContext'],
      ['watchLink', 'sendMessage'],
      ['watchLink', 'listInboxMessages'],
      ['watchLink', 'deleteInboxMessage'],
    ])('for %s.%s', async (serviceName, methodName) => {
      const phone = await launchPhone();
      const { restoreMethod } = injectFault(phone.services[serviceName], methodName, fault);
      await triggerEveryListener(phone);
      expect(phone.services.system.loggedErrors).not.toEqual([]);

      restoreMethod();
      phone.services.system.enterForeground();
      await elapseTimeouts();

      expect(await getOutcome(phone)).toEqual(EXPECTED_OUTCOME);
    });
  },
);
