import { getSecondsPerUnit } from '@/core/format/pace';
import { type Units } from '@/core/format/units';
import { type CueSettings } from '@/core/settings/schema';
import { createQuickStartWorkout } from '@/core/workout/quickStart';
import { type Workout } from '@/core/workout/schema';
import { type Cue } from './cue';
import { getCueText } from './cueText';

const SAMPLE_FIVE_K_SECONDS = 1500;
const SAMPLE_PACE_SECONDS_PER_KM = 330;

export interface StepCueText {
  stepIndex: number;
  text: string;
}

/** Returns what the watch says as each step of `workout` starts. */
export function listWorkoutCues(workout: Workout, units: Units): StepCueText[] {
  return workout.steps.map((_step, stepIndex) => ({
    stepIndex,
    text: getCueText({ type: 'stepChange', stepIndex }, workout, units),
  }));
}

/** Returns an example of the cues that `setting` turns on. */
export function getSampleCueText(setting: keyof CueSettings, units: Units): string {
  const splitS = getSecondsPerUnit(SAMPLE_PACE_SECONDS_PER_KM, units);
  const sampleCues: Record<keyof CueSettings, Cue> = {
    stepChange: { type: 'stepChange', stepIndex: 1 },
    stepWarning: { type: 'stepWarning', endingStepIndex: 1 },
    halfway: { type: 'halfway' },
    split: { type: 'split', splitNumber: 3, durationS: splitS, heartRateBpm: 152 },
    drift: { type: 'speedUp', paceSecondsPerKm: SAMPLE_PACE_SECONDS_PER_KM },
  };
  const workout = createQuickStartWorkout('intervals', SAMPLE_FIVE_K_SECONDS);
  return getCueText(sampleCues[setting], workout, units);
}
