import sumBy from 'lodash/sumBy';
import { getPaceRange, type PaceRange } from '@/core/pace/paceZones';
import { getRacePaceRange } from '@/core/pace/racePace';
import { type Workout, type WorkoutDefinition, type WorkoutStep } from './schema';
import { isRunWalk } from './steps';

const MIN_RUN_WALK_FIVE_K_SECONDS = 40 * 60;
const NO_TARGET = { paceMin: null, paceMax: null };

/** From a 5K time of 40:00 the easy zone is near walking speed and is reached only with walks. */
export function isEasyZoneNearWalking(fiveKSeconds: number | null): boolean {
  return fiveKSeconds !== null && fiveKSeconds >= MIN_RUN_WALK_FIVE_K_SECONDS;
}

function getRunStepTarget(
  workout: WorkoutDefinition,
  fiveKSeconds: number | null,
): PaceRange | null {
  switch (workout.kind) {
    case 'fartlek':
    case 'trial':
      return null;
    case 'race': {
      const raceSteps = workout.steps.filter(
        (step) => step.type === 'run' && step.measure === 'distance',
      );
      const distanceM = sumBy(raceSteps, (step) => step.amount);
      return distanceM > 0 ? getRacePaceRange(distanceM, fiveKSeconds) : null;
    }
    default:
      return isRunWalk(workout) && isEasyZoneNearWalking(fiveKSeconds)
        ? null
        : getPaceRange(workout.kind, fiveKSeconds);
  }
}

/** Returns the steps of `workout` with the target paces of a runner with `fiveKSeconds`. */
export function applyTargets(
  workout: WorkoutDefinition,
  fiveKSeconds: number | null,
): WorkoutStep[] {
  const easyRange = getPaceRange('easy', fiveKSeconds);
  const targets = {
    warmup: easyRange,
    run: getRunStepTarget(workout, fiveKSeconds) ?? NO_TARGET,
    recover: NO_TARGET,
    cooldown: easyRange,
  };
  return workout.steps.map(({ type, measure, amount }) => {
    const { paceMin, paceMax } = targets[type];
    return { type, measure, amount, paceMin, paceMax };
  });
}

export function getStepTarget({ paceMin, paceMax }: WorkoutStep): PaceRange | null {
  return paceMin === null || paceMax === null ? null : { paceMin, paceMax };
}

export interface WorkoutTarget {
  range: PaceRange;
  /** True when `range` is the average of running and walking, and applies to no single step. */
  isAverage: boolean;
}

/** Returns the pace that summarizes `workout`, or null when it has no target. */
export function getWorkoutTarget(
  workout: Workout,
  fiveKSeconds: number | null,
): WorkoutTarget | null {
  const runStep = workout.steps.find((step) => step.type === 'run');
  const range = runStep && getStepTarget(runStep);
  if (range) return { range, isAverage: false };
  if (!isRunWalk(workout)) return null;
  const zone = workout.kind === 'long' ? 'long' : 'easy';
  return { range: getPaceRange(zone, fiveKSeconds), isAverage: true };
}
