import { applyFirstFiveKTime } from '@/core/plan/applyFirstFiveKTime';
import { isRunWalk } from '@/core/workout/steps';
import { createIdGenerator } from '@/test/support/ids';
import { completeSessionsBefore, createProgram, PLAN_START_DATE } from '@/test/support/plans';

function applyAfterTrial(fiveKTime, longestRecentRunM) {
  const program = createProgram({ fiveKSeconds: null, goal: { longestRecentRunM } });
  return applyFirstFiveKTime({
    program: completeSessionsBefore(program, '2027-01-05'),
    fiveKTime,
    today: PLAN_START_DATE,
    createId: createIdGenerator(1),
  });
}

describe('applyFirstFiveKTime', () => {
  it('drops the walking breaks of a runner whose trial took 22:00', () => {
    const { plan } = applyAfterTrial({ fiveKSeconds: 1320, source: 'trial' }, 2000);
    expect(plan.sessions.filter(isRunWalk)).toEqual([]);
  });

  it.each([
    ['a trial of 36:00', { fiveKSeconds: 2160, source: 'trial' }],
    ['a typed 22:00', { fiveKSeconds: 1320, source: 'typed' }],
  ])('keeps the walking breaks of a new runner after %s', (_name, fiveKTime) => {
    expect(isRunWalk(applyAfterTrial(fiveKTime, 2000).plan.sessions[1])).toBe(true);
  });

  it('keeps a longest run that exceeds the trial', () => {
    const { goal } = applyAfterTrial({ fiveKSeconds: 1320, source: 'trial' }, 12_000);
    expect(goal.longestRecentRunM).toBe(12_000);
  });
});
