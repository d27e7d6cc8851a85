import sumBy from 'lodash/sumBy';
import { getDistanceAtPaceM, getDurationAtPaceS } from '@/core/pace/convertPace';
import { getMiddlePace, getPaceRange } from '@/core/pace/paceZones';
import { predictRaceDurationS } from '@/core/pace/racePace';
import { type Workout, type WorkoutStep } from './schema';
import { getStepTarget } from './targets';
import { isComfortableTrial } from './timeTrial';

export interface Estimate {
  distanceM: number;
  durationS: number;
}

/** Assumes the middle of the step's target, or of the easy zone when it has none. */
function estimateStep(step: WorkoutStep, fiveKSeconds: number | null): Estimate {
  const paceSecondsPerKm = getMiddlePace(getStepTarget(step) ?? getPaceRange('easy', fiveKSeconds));
  return step.measure === 'time'
    ? { durationS: step.amount, distanceM: getDistanceAtPaceM(step.amount, paceSecondsPerKm) }
    : { distanceM: step.amount, durationS: getDurationAtPaceS(step.amount, paceSecondsPerKm) };
}

/** Even without a target, a trial is at race pace, unless it is a new runner's first 5K. */
export function estimateSteps(workout: Workout, fiveKSeconds: number | null): Estimate[] {
  const isFirstFiveK = isComfortableTrial(workout) && fiveKSeconds === null;
  const isAtRacePace = workout.kind === 'trial' && !isFirstFiveK;
  return workout.steps.map((step) =>
    isAtRacePace && step.type === 'run' && step.measure === 'distance'
      ? { distanceM: step.amount, durationS: predictRaceDurationS(step.amount, fiveKSeconds) }
      : estimateStep(step, fiveKSeconds),
  );
}

export function estimateWorkout(workout: Workout, fiveKSeconds: number | null): Estimate {
  const estimates = estimateSteps(workout, fiveKSeconds);
  return {
    distanceM: sumBy(estimates, (estimate) => estimate.distanceM),
    durationS: sumBy(estimates, (estimate) => estimate.durationS),
  };
}
