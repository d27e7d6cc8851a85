import { launchStoreOn } from '@/test/support/launchStore';
import { createProgram, PLAN_START_DATE } from '@/test/support/plans';

const program = createProgram();

async function listRemindersForSevenOClock() {
  const settings = { reminderTime: '07:00' };
  const { services } = await launchStoreOn(PLAN_START_DATE, { program, settings });
  return services.notifier.listPendingReminders();
}

it('names today’s session in a reminder at 07:00', async () => {
  const [firstReminder] = await listRemindersForSevenOClock();
  expect(firstReminder).toMatchObject({
    date: PLAN_START_DATE,
    time: '07:00',
    title: expect.stringMatching(/^Today: Easy run · [\d.]+ km$/),
  });
});

it('schedules reminders on training days and none on rest days', async () => {
  const reminders = await listRemindersForSevenOClock();
  expect(reminders.map(({ date }) => date)).toEqual(program.plan.sessions.map(({ date }) => date));
});
