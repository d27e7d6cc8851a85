import { getWeekday } from '@/core/calendar/calendarDate';
import { getTypicalWeek } from '@/core/plan/weekTemplate';
import { createProgram } from '@/test/support/plans';

describe('getTypicalWeek', () => {
  it('is indexed by weekday around a Saturday long run', () => {
    const expected = [null, 'tempo', 'easy', null, 'easy', null, 'long'];
    expect(getTypicalWeek({ daysPerWeek: 4, longRunDay: 6 })).toEqual(expected);
  });

  it.each([3, 4, 5, 6])('matches a generated build week of %i days', (daysPerWeek) => {
    const { goal, plan } = createProgram({ goal: { daysPerWeek, longRunDay: 3 } });
    const generatedKinds = Array(7).fill(null);
    for (const { date, kind } of plan.sessions.filter(({ weekIndex }) => weekIndex === 5)) {
      generatedKinds[getWeekday(date)] = kind;
    }
    expect(getTypicalWeek(goal)).toEqual(generatedKinds);
  });
});
