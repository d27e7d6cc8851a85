import { formatWorkoutTotals } from '@/core/workout/describeWorkout';
import { formatWorkoutOutline } from '@/core/workout/formatWorkoutOutline';
import { createTimeStep, joinWithRecoveries } from '@/core/workout/steps';
import { applyTargets, getWorkoutTarget } from '@/core/workout/targets';
import { createProgram, findSessionOfKind } from '@/test/support/plans';

it('outlines a run and walk without its shorter last run', () => {
  const runSteps = [180, 180, 60].map((durationS) => createTimeStep('run', durationS));
  const steps = applyTargets({ kind: 'easy', steps: joinWithRecoveries(runSteps, 60) }, null);
  expect(formatWorkoutOutline({ kind: 'easy', steps }, 'km')).toBe('3 min runs · 1 min walks');
});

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
