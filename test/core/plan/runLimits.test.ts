import { isFirstWeekTooLong } from '@/core/plan/runLimits';
import { createProgram } from '@/test/support/plans';

// The long runs of this plan start at 10, 11 and 12 km.
const halfMarathon = createProgram({
  goal: { type: 'half', longestRecentRunM: 9000 },
  daysToRace: 84,
});

describe('isFirstWeekTooLong', () => {
  it.each([
    [9000, false],
    [8999, true],
  ])('for a 10 km run after a longest run of %i m is %s', (longestRecentRunM, expected) => {
    expect(isFirstWeekTooLong(halfMarathon.plan, longestRecentRunM, 1500)).toBe(expected);
  });

  it('exempts a time trial', () => {
    const { plan } = createProgram({ fiveKSeconds: null, goal: { longestRecentRunM: 0 } });
    expect(isFirstWeekTooLong(plan, 0, null)).toBe(false);
  });

  it('exempts a run of 15 min', () => {
    const { plan } = createProgram({ fiveKSeconds: 900, goal: { longestRecentRunM: 0 } });
    expect(isFirstWeekTooLong(plan, 0, 900)).toBe(false);
  });
});
