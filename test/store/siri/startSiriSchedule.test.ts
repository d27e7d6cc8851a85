import { addDays } from '@/core/calendar/calendarDate';
import { commitTrainingEdit } from '@/store/training/trainingStorage';
import { launchStoreOn, waitUntilIdle } from '@/test/support/launchStore';
import { advanceClockTo } from '@/test/support/phoneEvents';
import { createProgram, findSessionOfKind, PLAN_START_DATE } from '@/test/support/plans';

const program = createProgram();
const longRun = findSessionOfKind(program, 'long');
const race = findSessionOfKind(program, 'race');

it('publishes the purpose of a future session', async () => {
  const { services } = await launchStoreOn(PLAN_START_DATE, { program });
  expect(services.siri.getAnswer(longRun.date)).toContain(longRun.purpose);
});

it('publishes the day after the long run as a rest day', async () => {
  const { services } = await launchStoreOn(PLAN_START_DATE, { program });
  expect(services.siri.getAnswer(addDays(longRun.date, 1))).toContain('rest day');
});

it('publishes that there is no plan after a deletion', async () => {
  const { store, services } = await launchStoreOn(PLAN_START_DATE, { program });
  await store.dispatch(commitTrainingEdit((training) => ({ ...training, program: null })));
  await waitUntilIdle();
  expect(services.siri.getAnswer(longRun.date)).toContain('You don’t have a plan yet');
});

it('extends the schedule when the date changes', async () => {
  const { services } = await launchStoreOn(PLAN_START_DATE, { program });
  expect(services.siri.getAnswer(race.date)).not.toContain(race.purpose);
  await advanceClockTo(services, `${addDays(race.date, -7)}T06:00:00-05:00`);
  expect(services.siri.getAnswer(race.date)).toContain(race.purpose);
});
