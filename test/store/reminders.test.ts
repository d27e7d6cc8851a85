import { addDays } from '@/core/calendar/calendarDate';
import { saveRun } from '@/store/runs/runThunks';
import { deletePlan } from '@/store/training/planThunks';
import { markSessionSkipped, rescheduleSession } from '@/store/training/sessionThunks';
import { updateSettings } from '@/store/training/settingsThunks';
import { createTestServices } from '@/test/support/createTestServices';
import { launchStore, seedDatabase, waitUntilIdle } from '@/test/support/launchStore';
import { createProgram, findSessionOfKind, PLAN_START_DATE } from '@/test/support/plans';
import { createRun } from '@/test/support/runs';

const program = createProgram({ daysToRace: 140 });
const longRun = findSessionOfKind(program, 'long');

let services;
let store;

beforeEach(async () => {
  services = createTestServices({ now: `${PLAN_START_DATE}T06:00:00-05:00` });
  await seedDatabase(services, { program });
});

async function listRemindersAfter(action = () => {}) {
  ({ store } = await launchStore(services));
  await action();
  await waitUntilIdle();
  return services.notifier.listPendingReminders();
}

function findLongRunReminder(reminders) {
  return reminders.find(({ sessionId }) => sessionId === longRun.id);
}

it('keeps at most 60 pending', async () => {
  expect(await listRemindersAfter()).toHaveLength(60);
});

it('omits today’s reminder once its time has passed', async () => {
  services.clock.setNow(`${PLAN_START_DATE}T07:00:00-05:00`);
  const [firstReminder] = await listRemindersAfter();
  expect(firstReminder.date).toBe(program.plan.sessions[1].date);
});

it('refills on a return to the foreground', async () => {
  const reminders = await listRemindersAfter(() => {
    services.clock.setNow('2027-03-01T06:00:00-05:00');
    services.system.enterForeground();
  });
  expect(reminders.at(-1).date).toBe(program.goal.raceDate);
});

it('follows a moved session', async () => {
  const date = addDays(longRun.date, -1);
  const reminders = await listRemindersAfter(() =>
    store.dispatch(rescheduleSession(longRun.id, date)),
  );
  expect(findLongRunReminder(reminders).date).toBe(date);
});

it.each([
  ['skipped', markSessionSkipped(longRun.id)],
  ['finished', saveRun(createRun({ sessionId: longRun.id }))],
])('cancels the reminder of a %s session', async (_description, thunk) => {
  expect(
    findLongRunReminder(await listRemindersAfter(() => store.dispatch(thunk))),
  ).toBeUndefined();
});

it.each([
  ['the plan is deleted', deletePlan()],
  ['reminders are turned off', updateSettings({ areRemindersEnabled: false })],
])('cancels all when %s', async (_description, thunk) => {
  expect(await listRemindersAfter(() => store.dispatch(thunk))).toEqual([]);
});

it('schedules once a denied permission is granted', async () => {
  services.notifier.setPermission('denied');
  const reminders = await listRemindersAfter(() => {
    services.notifier.setPermission('granted');
    services.system.enterForeground();
  });
  expect(reminders).toHaveLength(60);
});

it('recovers from a failed call on the next return to the foreground', async () => {
  jest.spyOn(services.notifier, 'scheduleReminder').mockRejectedValueOnce(new Error('UNError 1'));
  expect(await listRemindersAfter(services.system.enterForeground)).toHaveLength(60);
});

it('keeps the pending reminders when a launch cannot schedule any', async () => {
  await listRemindersAfter();
  jest.spyOn(services.notifier, 'scheduleReminder').mockRejectedValue(new Error('UNError 1'));
  expect(await listRemindersAfter()).toHaveLength(60);
});

it('cancels all on the next return to the foreground after a failed call', async () => {
  const reminders = await listRemindersAfter(async () => {
    jest
      .spyOn(services.notifier, 'cancelAllReminders')
      .mockRejectedValueOnce(new Error('UNError 1'));
    await store.dispatch(deletePlan());
    await waitUntilIdle();
    services.system.enterForeground();
  });
  expect(reminders).toEqual([]);
});
