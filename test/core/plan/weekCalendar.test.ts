import { getWeekIndex } from '@/core/plan/weekCalendar';
import { createGoal, PLAN_START_DATE } from '@/test/support/plans';

describe('getWeekIndex', () => {
  it.each([
    ['2027-01-01', 0],
    ['2027-01-10', 0],
    ['2027-01-11', 1],
    ['2027-03-15', 10],
  ])('counts %s forward from the start of a habit as %i', (date, expected) => {
    const calendar = { goal: createGoal({ type: 'habit' }), startDate: PLAN_START_DATE };
    expect(getWeekIndex(calendar, date)).toBe(expected);
  });
});
