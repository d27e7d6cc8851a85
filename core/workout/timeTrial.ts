import { RACE_DISTANCES_M } from '@/core/pace/racePace';
import { type Workout, type WorkoutDefinition } from './schema';
import { createDistanceStep, createTimeStep } from './steps';
import { applyTargets } from './targets';

const TRIAL_STEP = createDistanceStep('run', RACE_DISTANCES_M['5k']);

export const TIME_TRIAL: WorkoutDefinition = {
  kind: 'trial',
  steps: [createTimeStep('warmup', 10 * 60), TRIAL_STEP, createTimeStep('cooldown', 5 * 60)],
};

/** A new runner takes the trial as a run and walk, which needs no warm-up or cool-down. */
export const COMFORTABLE_TRIAL: WorkoutDefinition = { kind: 'trial', steps: [TRIAL_STEP] };

export function isComfortableTrial({ kind, steps }: WorkoutDefinition): boolean {
  return kind === 'trial' && steps.length === 1;
}

/** Creates a trial outside the plan. It is comfortable for a runner who has yet to cover 5 km. */
export function createTimeTrial(fiveKSeconds: number | null, longestRecentRunM: number): Workout {
  const isNewRunner = fiveKSeconds === null && longestRecentRunM < TRIAL_STEP.amount;
  const steps = applyTargets(isNewRunner ? COMFORTABLE_TRIAL : TIME_TRIAL, fiveKSeconds);
  return { kind: 'trial', steps };
}
