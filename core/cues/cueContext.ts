import { type DistanceSample } from '@/core/runs/schema';
import { type CueSettings } from '@/core/settings/schema';
import { type Workout } from '@/core/workout/schema';
import { type WorkoutPoint } from './halfway';

/** What the scheduler knows about the run at one instant. */
export interface CueContext extends WorkoutPoint {
  workout: Workout;
  settings: CueSettings;
  fiveKSeconds: number | null;
  elapsedS: number;
  /** The run's distance, and when it and the pace were last measured. */
  measurement: DistanceSample;
  /** From GPS only: the pedometer's pace is too imprecise for drift cues. */
  paceSecondsPerKm: number | null;
  /** The accuracy that the receiver reported with its latest fix. */
  accuracyM: number;
}

export function getMeasurementAgeS({ elapsedS, measurement }: CueContext): number {
  return elapsedS - measurement.elapsedS;
}
