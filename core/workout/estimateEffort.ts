import clamp from 'lodash/clamp';
import { MAX_EFFORT, MIN_EFFORT } from '@/core/runs/schema';
import { type WorkoutDefinition, type WorkoutKind } from './schema';
import { isComfortableTrial } from './timeTrial';

const BASE_EFFORT: Record<WorkoutKind, number> = {
  easy: 3,
  long: 4,
  fartlek: 6,
  tempo: 7,
  intervals: 8,
  trial: 9,
  race: 9,
};

const COMFORTABLE_TRIAL_EFFORT = 5;

const SHORT_RUN_S = 15 * 60;
const SHORT_RUN_ADJUSTMENT = -2;
const DURATION_PER_POINT_S = 3600;

/** Returns the effort score that the Summary proposes, on Health's scale of 1 to 10. */
export function estimateEffort(workout: WorkoutDefinition, durationS: number): number {
  const baseEffort = isComfortableTrial(workout)
    ? COMFORTABLE_TRIAL_EFFORT
    : BASE_EFFORT[workout.kind];
  const adjustment =
    durationS < SHORT_RUN_S ? SHORT_RUN_ADJUSTMENT : Math.floor(durationS / DURATION_PER_POINT_S);
  return clamp(baseEffort + adjustment, MIN_EFFORT, MAX_EFFORT);
}
