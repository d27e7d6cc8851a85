import { MS_PER_SECOND } from '@/core/calendar/timestamp';
import { type CueSchedule } from '@/core/cues/scheduleCues';
import { type DistanceSample } from '@/core/runs/schema';
import { type Settings } from '@/core/settings/schema';
import { type LocationSample } from '@/core/tracking/tracker';
import { type RunBatch, type RunHeader } from '@/core/watch/storage/runLog';
import { hasTimedOut } from '@/core/watch/timeout';
import { getGpsPace, getPedometerPace, type Odometer } from '@/core/workout/odometer';
import { type Workout } from '@/core/workout/schema';
import { type StepProgress } from '@/core/workout/stepProgress';
import { type Fix, type SensorReadings } from './sensorReadings';

const HEART_RATE_TIMEOUT_MS = 15_000;

/** Fixed when the runner taps Start, so that a sync cannot change a run in progress. */
export interface RunSetup {
  workout: Workout;
  sessionId: string | null;
  isIndoor: boolean;
  settings: Settings;
  fiveKSeconds: number | null;
}

/** `elapsedMs` excludes pauses and was current at `epochMs`. Neither advances during a pause. */
export interface RunClock {
  epochMs: number;
  elapsedMs: number;
}

/** A run in progress. It is plain JSON, and its size does not depend on the run's length. */
export interface ActiveRun {
  header: RunHeader;
  setup: RunSetup;
  clock: RunClock;
  readings: SensorReadings;
  odometer: Odometer;
  progress: StepProgress;
  cueSchedule: CueSchedule;
  /** What was recorded since the last checkpoint. */
  batch: RunBatch;
  checkpointElapsedMs: number;
  lastSampleS: number;
  lastPositionS: number;
  lastSplitS: number;
}

export function getElapsedS({ clock }: ActiveRun): number {
  return clock.elapsedMs / MS_PER_SECOND;
}

export function getRunTotals(run: ActiveRun): DistanceSample {
  return { elapsedS: getElapsedS(run), distanceM: run.odometer.measurement.distanceM };
}

export function getCurrentPace(run: ActiveRun): number | null {
  const getPace = run.setup.isIndoor ? getPedometerPace : getGpsPace;
  return getPace(run.odometer, getElapsedS(run));
}

export function getHeartRateBpm({ readings: { heartRate }, clock }: ActiveRun): number | null {
  const isFresh =
    heartRate && !hasTimedOut(heartRate.epochMs, HEART_RATE_TIMEOUT_MS, clock.epochMs);
  return isFresh ? heartRate.bpm : null;
}

/** Converts the time of `fix` to the run's clock. */
export function createLocationSample(clock: RunClock, fix: Fix): LocationSample {
  const ageMs = Math.max(0, Math.round(clock.epochMs - fix.fixEpochMs));
  return {
    elapsedS: (clock.elapsedMs - ageMs) / MS_PER_SECOND,
    lat: fix.lat,
    lon: fix.lon,
    horizontalAccuracyM: fix.horizontalAccuracyM,
    speedMps: fix.speedMps !== null && fix.speedMps >= 0 ? fix.speedMps : null,
  };
}
