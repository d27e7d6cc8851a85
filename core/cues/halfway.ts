import sum from 'lodash/sum';
import { estimateSteps } from '@/core/workout/estimates';
import { type Workout } from '@/core/workout/schema';

export interface WorkoutPoint {
  stepIndex: number;
  /** The seconds or meters of that step that remain. */
  remainingAmount: number;
}

/** Finds the middle by distance when every step is a distance, and otherwise by estimated time. */
export function findHalfwayPoint(workout: Workout, fiveKSeconds: number | null): WorkoutPoint {
  const { steps } = workout;
  const field = steps.every((step) => step.measure === 'distance') ? 'distanceM' : 'durationS';
  const lengths = estimateSteps(workout, fiveKSeconds).map((estimate) => estimate[field]);
  let stepIndex = 0;
  let lengthAfterHalfway = lengths[0] - sum(lengths) / 2;
  while (lengthAfterHalfway < 0) {
    stepIndex += 1;
    lengthAfterHalfway += lengths[stepIndex];
  }
  const remainingAmount = (steps[stepIndex].amount * lengthAfterHalfway) / lengths[stepIndex];
  return { stepIndex, remainingAmount };
}

export function hasReachedPoint(current: WorkoutPoint, point: WorkoutPoint): boolean {
  return current.stepIndex === point.stepIndex
    ? current.remainingAmount <= point.remainingAmount
    : current.stepIndex > point.stepIndex;
}
