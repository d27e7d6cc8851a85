import { formatWorkoutTotals } from '@/core/workout/describeWorkout';
import { getWorkoutTarget } from '@/core/workout/targets';
import { createProgram, findSessionOfKind } from '@/test/support/plans';

describe('the 5K race of a 45:00 runner', () => {
  const program = createProgram({ fiveKSeconds: 2700, goal: { type: '5k' } });
  const race = findSessionOfKind(program, 'race');

  it('has an average pace, so that a walk raises no drift cue', () => {
    const expected = { range: { paceMin: 540, paceMax: 556 }, isAverage: true };
    expect(getWorkoutTarget(race, 2700)).toEqual(expected);
  });

  it('is estimated at race pace', () => {
    expect(formatWorkoutTotals(race, 2700, 'km')).toBe('5 km · 45 min');
  });

  it('tells the runner to keep the walking breaks', () => {
    expect(race.purpose).toContain('walking breaks');
  });
});
