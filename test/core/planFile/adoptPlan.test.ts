import { programSchema } from '@/core/plan/schema';
import { adoptSharedPlan, createLargePlanFile, parseValidPlanFile } from '@/test/support/planFiles';

const sharedPlan = parseValidPlanFile();

function listDates({ plan }) {
  return plan.sessions.map(({ date }) => date);
}

it('replaces the sender’s ids with valid ones', () => {
  expect(programSchema.safeParse(adoptSharedPlan(sharedPlan)).error).toBeUndefined();
});

it('sets the paces from the recipient’s 5K time', () => {
  const { plan } = adoptSharedPlan(sharedPlan, { fiveKSeconds: 1800 });
  expect(plan.sessions[0].steps[0]).toMatchObject({ paceMin: 450, paceMax: 486 });
});

it('keeps the dates of a plan that starts later', () => {
  expect(adoptSharedPlan(sharedPlan).plan).toMatchObject({
    startDate: '2027-01-12',
    endDate: '2027-01-24',
  });
});

it('drops past sessions and keeps today’s, also in the evening', () => {
  const program = adoptSharedPlan(sharedPlan, { now: '2027-01-14T22:00:00-05:00' });
  expect(listDates(program)).toEqual(['2027-01-14', '2027-01-24']);
});

it('shifts every session to start today', () => {
  const program = adoptSharedPlan(sharedPlan, { timing: 'startToday' });
  expect(listDates(program)).toEqual(['2027-01-11', '2027-01-13', '2027-01-23']);
});

it('shifts the race and the long-run day with the sessions', () => {
  const { goal } = adoptSharedPlan(sharedPlan, { timing: 'startToday' });
  expect(goal).toMatchObject({ raceDate: '2027-01-23', longRunDay: 6 });
});

it('starts today when the race is past', () => {
  const program = adoptSharedPlan(sharedPlan, { now: '2027-03-10T06:00:00-05:00' });
  expect(listDates(program)).toEqual(['2027-03-10', '2027-03-12', '2027-03-22']);
});

it('starts a habit today and ends it with a whole block', () => {
  const habit = parseValidPlanFile(createLargePlanFile(10, 1));
  const { plan } = adoptSharedPlan(habit, { now: '2027-01-01T06:00:00-05:00' });
  expect(plan).toMatchObject({ startDate: '2027-01-01', endDate: '2027-01-28' });
});

it('ends with a session that follows the race', () => {
  const goal = { ...sharedPlan.goal, raceDate: '2027-01-14' };
  expect(adoptSharedPlan({ ...sharedPlan, goal }).plan.endDate).toBe('2027-01-24');
});

it('writes a purpose for a session that has none', () => {
  const sessions = [{ ...sharedPlan.sessions[0], purpose: '' }];
  expect(adoptSharedPlan({ ...sharedPlan, sessions }).plan.sessions[0].purpose).toMatch(
    /^[A-Z].+\.$/,
  );
});
