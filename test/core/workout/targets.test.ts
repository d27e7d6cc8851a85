import { createQuickStartWorkout } from '@/core/workout/quickStart';
import { createRepeats, createTimeStep } from '@/core/workout/steps';
import { applyTargets, getStepTarget, getWorkoutTarget } from '@/core/workout/targets';

function createRunWalk(fiveKSeconds) {
  const steps = createRepeats(4, createTimeStep('run', 120), 60);
  return { kind: 'easy' as const, steps: applyTargets({ kind: 'easy', steps }, fiveKSeconds) };
}

it('gives a warm-up the easy zone', () => {
  const [warmup] = createQuickStartWorkout('intervals', 1500).steps;
  expect(getStepTarget(warmup)).toEqual({ paceMin: 375, paceMax: 405 });
});

it('gives a recovery no target', () => {
  const [, , recovery] = createQuickStartWorkout('intervals', 1500).steps;
  expect(getStepTarget(recovery)).toBeNull();
});

it('gives a fartlek no target', () => {
  expect(getWorkoutTarget(createQuickStartWorkout('fartlek', 1500), 1500)).toBeNull();
});

it('applies the zone to the running steps of a run and walk below 40:00', () => {
  expect(getWorkoutTarget(createRunWalk(2399), 2399)).toMatchObject({ isAverage: false });
});

it('applies the zone to the average of a run and walk from 40:00', () => {
  expect(getWorkoutTarget(createRunWalk(2400), 2400)).toEqual({
    range: { paceMin: 600, paceMax: 648 },
    isAverage: true,
  });
});
