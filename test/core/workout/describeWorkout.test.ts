import { formatWorkoutTotals, getWorkoutName } from '@/core/workout/describeWorkout';
import { createQuickStartWorkout } from '@/core/workout/quickStart';

it.each([
  ['easy', 'Easy run'],
  ['long', 'Long run'],
  ['tempo', '20 min tempo'],
  ['intervals', '4 × 800 m'],
  ['fartlek', 'Fartlek'],
] as const)('names the %s Quick Start "%s"', (kind, expected) => {
  expect(getWorkoutName(createQuickStartWorkout(kind, 1500), 'km')).toBe(expected);
});

it('keeps track repeats in meters when the units are miles', () => {
  expect(getWorkoutName(createQuickStartWorkout('intervals', 1500), 'mi')).toBe('4 × 800 m');
});

it('estimates timed steps at the middle of their pace range', () => {
  const workout = createQuickStartWorkout('tempo', 1500);
  expect(formatWorkoutTotals(workout, 1500, 'km')).toBe('6.8 km · 40 min');
});
