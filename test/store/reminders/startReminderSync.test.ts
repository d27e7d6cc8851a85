import { addDays } from '@/core/calendar/calendarDate';
import { saveRun } from '@/store/runs/runThunks';
import { deletePlan } from '@/store/training/planThunks';
import { markSessionSkipped, rescheduleSession } from '@/store/training/sessionThunks';
import { updateSettings } from '@/store/training/settingsThunks';
import { createServicesOn } from '@/test/support/createTestServices';
import { launchStore, seedDatabase, waitUntilIdle } from '@/test/support/launchStore';
import { enterForeground } from '@/test/support/phoneEvents';
import { createProgram, findSessionOfKind, PLAN_START_DATE } from '@/test/support/plans';
import { createRun } from '@/test/support/runs';

const program = createProgram({ daysToRace: 140 });
const longRun = findSessionOfKind(program, 'long');

let services;

beforeEach(async () => {
  services = createServicesOn(PLAN_START_DATE);
  await seedDatabase(services, { program });
});

async function launchAndDispatch(thunk) {
  const { store } = await launchStore(services);
  await store.dispatch(thunk);
  await waitUntilIdle();
}

function listReminders() {
  return services.notifier.listPendingReminders();
}

function findLongRunReminder() {
  return listReminders().find(({ sessionId }) => sessionId === longRun.id);
}

it('keeps at most 60 reminders pending', async () => {
  await launchStore(services);
  expect(listReminders()).toHaveLength(60);
});

it('omits today’s reminder once its time has passed', async () => {
  services.clock.setNow(`${PLAN_START_DATE}T07:00:00-05:00`);
  await launchStore(services);
  expect(listReminders()[0].date).toBe(program.plan.sessions[1].date);
});

it('schedules the later reminders on a return to the foreground', async () => {
  await launchStore(services);
  services.clock.setNow('2027-03-01T06:00:00-05:00');
  await enterForeground(services);
  expect(listReminders().at(-1).date).toBe(program.goal.raceDate);
});

it('moves the reminder of a moved session', async () => {
  const date = addDays(longRun.date, -1);
  await launchAndDispatch(rescheduleSession(longRun.id, date));
  expect(findLongRunReminder().date).toBe(date);
});

it.each([
  ['skipped', markSessionSkipped(longRun.id)],
  ['done', saveRun(createRun({ sessionId: longRun.id }))],
])('cancels the reminder of a %s session', async (_status, thunk) => {
  await launchAndDispatch(thunk);
  expect(findLongRunReminder()).toBeUndefined();
});

it.each([
  ['the plan is deleted', deletePlan()],
  ['reminders are turned off', updateSettings({ areRemindersEnabled: false })],
])('cancels every reminder when %s', async (_name, thunk) => {
  await launchAndDispatch(thunk);
  expect(listReminders()).toEqual([]);
});

it('schedules once a denied permission is granted', async () => {
  services.notifier.setPermission('denied');
  await launchStore(services);
  services.notifier.setPermission('granted');
  await enterForeground(services);
  expect(listReminders()).toHaveLength(60);
});

it('retries a failed scheduling on the next return to the foreground', async () => {
  jest.spyOn(services.notifier, 'scheduleReminder').mockRejectedValueOnce(new Error('UNError 1'));
  await launchStore(services);
  await enterForeground(services);
  expect(listReminders()).toHaveLength(60);
});

it('keeps the pending reminders when a launch cannot schedule any', async () => {
  await launchStore(services);
  jest.spyOn(services.notifier, 'scheduleReminder').mockRejectedValue(new Error('UNError 1'));
  await launchStore(services);
  expect(listReminders()).toHaveLength(60);
});

it('retries a failed cancellation on the next return to the foreground', async () => {
  const { store } = await launchStore(services);
  jest.spyOn(services.notifier, 'cancelAllReminders').mockRejectedValueOnce(new Error('UNError 1'));
  await store.dispatch(deletePlan());
  await waitUntilIdle();
  await enterForeground(services);
  expect(listReminders()).toEqual([]);
});
