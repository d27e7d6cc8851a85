import { getLongestRecentRunM } from '@/core/plan/recentTraining';
import { completeSessionsBefore, createProgram } from '@/test/support/plans';

// The long runs of this plan start at 10, 11 and 12 km.
const halfMarathon = createProgram({
  goal: { type: 'half', longestRecentRunM: 9000 },
  daysToRace: 84,
});

describe('getLongestRecentRunM', () => {
  it.each([
    ['the run from before the plan at first', '2027-01-04', '2027-01-20', 9000],
    ['the longest done session', '2027-01-20', '2027-02-10', 11_000],
    ['zero after 30 days without a run', '2027-01-20', '2027-02-25', 0],
  ])('gives %s', (_name, breakDate, today, expectedM) => {
    expect(getLongestRecentRunM(completeSessionsBefore(halfMarathon, breakDate), 1500, today)).toBe(
      expectedM,
    );
  });
});
