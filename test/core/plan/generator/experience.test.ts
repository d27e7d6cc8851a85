import { isRunWalk } from '@/core/workout/steps';
import { createProgram } from '@/test/support/plans';

function countWeeksWithWalks(fiveKSeconds) {
  const { plan } = createProgram({ fiveKSeconds, goal: { longestRecentRunM: 0 } });
  return new Set(plan.sessions.filter(isRunWalk).map(({ weekIndex }) => weekIndex)).size;
}

describe('after a month without running', () => {
  it('gives a 24:00 runner two weeks of walking breaks', () => {
    expect(countWeeksWithWalks(1440)).toBe(2);
  });

  it('gives a 36:00 runner eight weeks of walking breaks', () => {
    expect(countWeeksWithWalks(2160)).toBe(8);
  });
});
