import { RACE_DISTANCES_M } from '@/core/pace/racePace';
import { type RaceType } from '@/core/plan/schema';
import { createDistanceStep } from '@/core/workout/steps';
import { COMFORTABLE_TRIAL, TIME_TRIAL } from '@/core/workout/timeTrial';
import { MIN_EXPERIENCE_LEVELS } from './experience';
import { type Runner } from './runner';
import { addEstimatedDistance, createSizedWorkout, type SizedWorkout } from './sizedWorkout';
import { findDoneFirstTrial } from './timeline';
import { type WeekContext } from './weekContext';
import { type WeekOutline } from './weekOutline';

/** A runner who is not ready for hard running takes the trial as a run and walk. */
export function needsComfortableTrial({ experienceLevel }: WeekOutline): boolean {
  return experienceLevel < MIN_EXPERIENCE_LEVELS.fartlek;
}

export function createTrialWorkout({ runner, timeline, week }: WeekContext): SizedWorkout {
  // A rebuilt week 1 counts the done trial with its original steps and paces.
  const doneTrial = week.weekIndex === 0 && findDoneFirstTrial(timeline);
  if (doneTrial) return addEstimatedDistance(runner, doneTrial);

  return createSizedWorkout(runner, needsComfortableTrial(week) ? COMFORTABLE_TRIAL : TIME_TRIAL);
}

export function createRaceWorkout(runner: Runner, raceType: RaceType): SizedWorkout {
  const steps = [createDistanceStep('run', RACE_DISTANCES_M[raceType])];
  return createSizedWorkout(runner, { kind: 'race', steps });
}
