import { createTimestamp, MS_PER_SECOND } from '@/core/calendar/timestamp';
import { createCueSchedule } from '@/core/cues/scheduleCues';
import { type DistanceSample, RUN_START } from '@/core/runs/schema';
import { type EventEnvelope } from '@/core/watch/protocol/events';
import { createBatch } from '@/core/watch/storage/runLog';
import { estimateEffort } from '@/core/workout/estimateEffort';
import { estimateWorkout } from '@/core/workout/estimates';
import { createOdometer, type Odometer, stopOdometer } from '@/core/workout/odometer';
import { INITIAL_STEP_PROGRESS, skipStep } from '@/core/workout/stepProgress';
import {
  type ActiveRun,
  createLocationSample,
  getElapsedS,
  getRunTotals,
  type RunClock,
  type RunSetup,
} from './activeRun';
import { applyMeasurement } from './advanceRun';
import { recordItems, recordPosition, recordStepUpdate } from './recording';
import { type SensorReadings } from './sensorReadings';

const MAX_STARTING_FIX_AGE_MS = 2500;

/** Measures from the latest fix if it is recent, so that the first second is not lost. */
function startOdometer(totals: DistanceSample, clock: RunClock, { fix }: SensorReadings): Odometer {
  const isRecent = fix && clock.epochMs - fix.fixEpochMs <= MAX_STARTING_FIX_AGE_MS;
  return createOdometer(totals, isRecent ? createLocationSample(clock, fix) : null);
}

export function startRun(
  setup: RunSetup,
  readings: SensorReadings,
  { id, epochMs, utcOffsetMinutes }: EventEnvelope,
): ActiveRun {
  const { workout, sessionId, fiveKSeconds } = setup;
  const clock = { epochMs, elapsedMs: 0 };
  return recordPosition({
    header: {
      id,
      sessionId,
      kind: workout.kind,
      start: createTimestamp(epochMs, utcOffsetMinutes),
      effort: estimateEffort(workout, estimateWorkout(workout, fiveKSeconds).durationS),
      healthId: null,
    },
    setup,
    clock,
    readings,
    odometer: startOdometer(RUN_START, clock, readings),
    progress: INITIAL_STEP_PROGRESS,
    cueSchedule: createCueSchedule(workout, fiveKSeconds),
    batch: createBatch(0),
    checkpointElapsedMs: 0,
    lastSampleS: 0,
    lastPositionS: 0,
    lastSplitS: 0,
  });
}

/** Closes the current segment with a sample at the instant of the pause. */
export function pauseRun(run: ActiveRun): ActiveRun {
  const odometer = stopOdometer(run.odometer, getElapsedS(run));
  return recordPosition(applyMeasurement({ ...run, odometer }, run.odometer.measurement));
}

export function resumeRun(run: ActiveRun, epochMs: number): ActiveRun {
  const durationS = Math.max(0, Math.round(epochMs - run.clock.epochMs)) / MS_PER_SECOND;
  const clock = { ...run.clock, epochMs };
  const odometer = startOdometer(getRunTotals(run), clock, run.readings);
  const pause = { elapsedS: getElapsedS(run), durationS };
  return recordItems({ ...run, clock, odometer }, 'pauses', [pause]);
}

export function skipCurrentStep(run: ActiveRun): ActiveRun {
  return recordStepUpdate(run, skipStep(run.setup.workout.steps, run.progress, getRunTotals(run)));
}

/** Ends a paused run. */
export function endRun(run: ActiveRun): ActiveRun {
  const effort = estimateEffort(run.setup.workout, getElapsedS(run));
  return skipCurrentStep({ ...run, header: { ...run.header, effort } });
}
