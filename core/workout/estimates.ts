import sumBy from 'lodash/sumBy';
import { getMiddlePace, getPaceRange } from '@/core/pace/paceZones';
import { type Workout, type WorkoutStep } from './schema';
import { getStepTarget } from './targets';

export interface Estimate {
  distanceM: number;
  durationS: number;
}

/** Assumes the middle of the step's target, or of the easy zone when it has none. */
export function estimateStep(step: WorkoutStep, fiveKSeconds: number | null): Estimate {
  const paceSecondsPerKm = getMiddlePace(getStepTarget(step) ?? getPaceRange('easy', fiveKSeconds));
  return step.measure === 'time'
    ? { durationS: step.amount, distanceM: (step.amount * 1000) / paceSecondsPerKm }
    : { distanceM: step.amount, durationS: (step.amount * paceSecondsPerKm) / 1000 };
}

export function estimateWorkout({ steps }: Workout, fiveKSeconds: number | null): Estimate {
  const estimates = steps.map((step) => estimateStep(step, fiveKSeconds));
  return {
    distanceM: sumBy(estimates, (estimate) => estimate.distanceM),
    durationS: sumBy(estimates, (estimate) => estimate.durationS),
  };
}
