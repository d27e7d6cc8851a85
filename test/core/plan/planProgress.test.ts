import { extendHabitPlan } from '@/core/plan/habitBlocks';
import { getPlanProgress } from '@/core/plan/planProgress';
import { completeSessionsBefore, createProgram } from '@/test/support/plans';

describe('getPlanProgress', () => {
  it('counts the done sessions of a whole race plan', () => {
    const program = completeSessionsBefore(createProgram(), '2027-01-13');
    expect(getPlanProgress(program, '2027-01-13')).toMatchObject({
      doneCount: 5,
      sessionCount: 40,
    });
  });

  it.each([
    ['2027-01-04', 10],
    ['2027-03-15', 1],
    ['2027-03-16', 0],
  ])('on %s has %i weeks left', (today, expected) => {
    expect(getPlanProgress(createProgram(), today).remainingWeekCount).toBe(expected);
  });

  it.each([
    ['2027-01-25', { doneCount: 12, sessionCount: 16, remainingWeekCount: 1, blockNumber: 1 }],
    ['2027-02-01', { doneCount: 0, sessionCount: 16, remainingWeekCount: 4, blockNumber: 2 }],
  ])('on %s describes only the current block of a habit', (today, expected) => {
    const program = completeSessionsBefore(
      createProgram({ goal: { type: 'habit' } }),
      '2027-01-25',
    );
    const extended = extendHabitPlan({ program, fiveKSeconds: 1500, today: '2027-01-25' });
    expect(getPlanProgress(extended, today)).toEqual(expected);
  });
});
