import fc from 'fast-check';
import { expandStepGroups, getRepeatCount, groupSteps } from '@/core/workout/groupSteps';
import { createQuickStartWorkout } from '@/core/workout/quickStart';

it('groups four repeats between the warm-up and the cool-down', () => {
  const { steps } = createQuickStartWorkout('intervals', 1500);
  expect(groupSteps(steps).map(getRepeatCount)).toEqual([1, 4, 1]);
});

it('keeps surges of different lengths apart', () => {
  const { steps } = createQuickStartWorkout('fartlek', 1500);
  expect(groupSteps(steps)).toHaveLength(steps.length);
});

it('expands the groups of any steps to the same steps', () => {
  const stepArbitrary = fc.record({
    type: fc.constantFrom('run', 'recover', 'warmup'),
    measure: fc.constant('time'),
    amount: fc.constantFrom(60, 120),
    paceMin: fc.constant(null),
    paceMax: fc.constant(null),
  });
  fc.assert(
    fc.property(fc.array(stepArbitrary, { maxLength: 30, size: 'max' }), (steps) => {
      expect(expandStepGroups(groupSteps(steps))).toEqual(steps);
    }),
  );
});
