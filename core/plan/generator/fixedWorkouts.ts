import { RACE_DISTANCES_M } from '@/core/pace/racePace';
import { type RaceType } from '@/core/plan/schema';
import { createDistanceStep, createTimeStep } from '@/core/workout/steps';
import { type Runner } from './runner';
import { createSizedWorkout, type SizedWorkout } from './sizedWorkout';

const TRIAL_STEP = createDistanceStep('run', RACE_DISTANCES_M['5k']);
const TRIAL_WARMUP = createTimeStep('warmup', 10 * 60);
const TRIAL_COOLDOWN = createTimeStep('cooldown', 5 * 60);

export function createTrialWorkout(runner: Runner): SizedWorkout {
  // A comfortable first 5K needs no warm-up, and is already the runner's longest run.
  const isFirstFiveK = runner.fiveKSeconds === null && runner.longestRecentRunM < TRIAL_STEP.amount;
  const steps = isFirstFiveK ? [TRIAL_STEP] : [TRIAL_WARMUP, TRIAL_STEP, TRIAL_COOLDOWN];
  return createSizedWorkout(runner, { kind: 'trial', steps });
}

export function createRaceWorkout(runner: Runner, raceType: RaceType): SizedWorkout {
  const steps = [createDistanceStep('run', RACE_DISTANCES_M[raceType])];
  return createSizedWorkout(runner, { kind: 'race', steps });
}
