import { getLongestRecentRunM } from '@/core/plan/recentTraining';
import { isFirstWeekTooLong } from '@/core/plan/runLimits';
import { completeSessionsBefore, createProgram } from '@/test/support/plans';

// The long runs of this plan start at 10, 11 and 12 km.
const half = createProgram({ goal: { type: 'half', longestRecentRunM: 9000 }, daysToRace: 84 });

describe('isFirstWeekTooLong', () => {
  it.each([
    [9000, false],
    [8999, true],
  ])('for a 10 km run after a longest run of %i m is %s', (longestRecentRunM, expected) => {
    expect(isFirstWeekTooLong(half.plan, longestRecentRunM, 1500)).toBe(expected);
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

describe('getLongestRecentRunM', () => {
  it.each([
    ['the run from before the plan at first', '2027-01-04', '2027-01-20', 9000],
    ['the longest done session', '2027-01-20', '2027-02-10', 11_000],
    ['zero after 30 days without a run', '2027-01-20', '2027-02-25', 0],
  ])('gives %s', (_name, breakDate, today, expectedM) => {
    expect(getLongestRecentRunM(completeSessionsBefore(half, breakDate), 1500, today)).toBe(
      expectedM,
    );
  });
});
