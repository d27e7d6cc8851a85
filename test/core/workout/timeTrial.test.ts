import { formatWorkoutTotals } from '@/core/workout/describeWorkout';
import { createTimeTrial } from '@/core/workout/timeTrial';

describe('a time trial', () => {
  it('is estimated at the 5K time, plus its warm-up and cool-down', () => {
    expect(formatWorkoutTotals(createTimeTrial(1500, 8000), 1500, 'km')).toBe('7.3 km · 40 min');
  });

  it('is estimated from 35:00 for an experienced runner without a 5K time', () => {
    expect(formatWorkoutTotals(createTimeTrial(null, 8000), null, 'km')).toBe('6.6 km · 50 min');
  });

  it('is only 5 km at the easy pace for a new runner', () => {
    expect(formatWorkoutTotals(createTimeTrial(null, 2000), null, 'km')).toBe('5 km · 46 min');
  });
});
