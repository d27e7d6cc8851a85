import { RACE_DISTANCES_M } from '@/core/pace/racePace';
import { type WorkoutDefinition } from './schema';
import { createDistanceStep, createTimeStep } from './steps';

export const TIME_TRIAL_STEP = createDistanceStep('run', RACE_DISTANCES_M['5k']);

export const TIME_TRIAL: WorkoutDefinition = {
  kind: 'trial',
  steps: [createTimeStep('warmup', 10 * 60), TIME_TRIAL_STEP, createTimeStep('cooldown', 5 * 60)],
};
