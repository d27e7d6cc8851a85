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

it('schedules one reminder for each session of the plan', async () => {
  const reminders = await listRemindersForSevenOClock();
  expect(reminders.map(({ date }) => date)).toEqual(program.plan.sessions.map(({ date }) => date));
});

it('schedules no reminder on the three rest days of the first week', async () => {
  const reminders = await listRemindersForSevenOClock();
  const firstWeekDates = reminders.map(({ date }) => date).filter((date) => date <= '2027-01-10');
  expect(firstWeekDates).toEqual(['2027-01-04', '2027-01-06', '2027-01-08', '2027-01-10']);
});
