import sumBy from 'lodash/sumBy';
import { isTrainingRun } from '@/core/plan/sessionKinds';
import { estimateWorkout } from '@/core/workout/estimates';
import { type Workout, type WorkoutDefinition } from '@/core/workout/schema';
import { applyTargets } from '@/core/workout/targets';
import { type Runner } from './runner';

/** A workout with its estimated distance. */
export interface SizedWorkout extends Workout {
  distanceM: number;
}

export interface ScheduledWorkout extends SizedWorkout {
  dayIndex: number;
}

export function addEstimatedDistance(
  { fiveKSeconds }: Runner,
  { kind, steps }: Workout,
): SizedWorkout {
  return { kind, steps, distanceM: estimateWorkout({ kind, steps }, fiveKSeconds).distanceM };
}

export function createSizedWorkout(runner: Runner, definition: WorkoutDefinition): SizedWorkout {
  const steps = applyTargets(definition, runner.fiveKSeconds);
  return addEstimatedDistance(runner, { kind: definition.kind, steps });
}

export function sumDistanceM(workouts: SizedWorkout[]): number {
  return sumBy(workouts, ({ distanceM }) => distanceM);
}

/** Trials and the race do not count. */
export function getLongestRunM(workouts: SizedWorkout[]): number {
  return Math.max(0, ...workouts.filter(isTrainingRun).map(({ distanceM }) => distanceM));
}
