import { addDays } from '@/core/calendar/calendarDate';
import { assessPlan } from '@/core/plan/assessPlan';
import { createGoal, PLAN_START_DATE } from '@/test/support/plans';

function assessRace(type, daysToRace, longestRecentRunM, fiveKSeconds = 1500) {
  const raceDate = addDays(PLAN_START_DATE, daysToRace);
  const goal = createGoal({ type, raceDate, longestRecentRunM });
  return assessPlan({ goal, fiveKSeconds, startDate: PLAN_START_DATE });
}

describe('assessPlan', () => {
  it('accepts 18 weeks for a marathon from 13 km', () => {
    expect(assessRace('marathon', 126, 13_000)).toEqual({
      isLongEnough: true,
      longestRunM: 32_000,
    });
  });

  it('reports how far a marathon in 4 weeks gets', () => {
    expect(assessRace('marathon', 28, 10_000)).toMatchObject({
      isLongEnough: false,
      longestRunM: 12_000,
      requiredRunM: 26_000,
    });
  });

  it.each([
    [13_000, 'half'],
    [10_000, '10k'],
  ])('from %i m offers the %s in place of a marathon in 4 weeks', (longestM, shorterRaceType) => {
    expect(assessRace('marathon', 28, longestM)).toMatchObject({ shorterRaceType });
  });

  it.each([
    [84, false],
    [91, true],
  ])('rates %i days for a half from 5 km as long enough: %s', (daysToRace, expected) => {
    expect(assessRace('half', daysToRace, 5000).isLongEnough).toBe(expected);
  });

  it('offers the first later week that is long enough', () => {
    expect(assessRace('half', 42, 5000).laterRaceDate).toBe(addDays(PLAN_START_DATE, 91));
  });

  it('offers no later date when the time limit of a run is what stops the build', () => {
    expect(assessRace('marathon', 126, 20_000, 2400)).toMatchObject({ laterRaceDate: null });
  });

  it('asks no distance of a new runner before a 5K', () => {
    expect(assessRace('5k', 28, 0).isLongEnough).toBe(true);
  });
});
