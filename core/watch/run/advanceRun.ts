import { MS_PER_SECOND } from '@/core/calendar/timestamp';
import { queueCue } from '@/core/cues/scheduleCues';
import { METERS_PER_UNIT } from '@/core/format/units';
import { findSplitBoundaries } from '@/core/runs/computeSplits';
import { type DistanceSample } from '@/core/runs/schema';
import { GPS_GAP_S } from '@/core/tracking/tracker';
import { type WatchEvent } from '@/core/watch/protocol/events';
import { addFix, addPedometerDistance, type Odometer } from '@/core/workout/odometer';
import { advanceSteps } from '@/core/workout/stepProgress';
import {
  type ActiveRun,
  createLocationSample,
  getElapsedS,
  getHeartRateBpm,
  getRunTotals,
  type RunClock,
} from './activeRun';
import {
  isPositionDue,
  isSampleDue,
  recordPosition,
  recordSample,
  recordStepUpdate,
} from './recording';
import { type SensorReadings, updateReadings } from './sensorReadings';

/** A system clock that is set back does not reduce `elapsedMs`. */
function advanceClock(clock: RunClock, nowEpochMs: number): RunClock {
  const addedMs = Math.max(0, Math.round(nowEpochMs) - Math.round(clock.epochMs));
  return { epochMs: nowEpochMs, elapsedMs: clock.elapsedMs + addedMs };
}

function updateOdometer(run: ActiveRun, clock: RunClock, readings: SensorReadings): Odometer {
  if (readings.fix && readings.fix !== run.readings.fix) {
    return addFix(run.odometer, createLocationSample(clock, readings.fix));
  }
  const addedM = readings.pedometerM - run.readings.pedometerM;
  return addedM > 0
    ? addPedometerDistance(run.odometer, addedM, clock.elapsedMs / MS_PER_SECOND)
    : run.odometer;
}

/** The boundary itself is stored as a sample, so the stored split equals the spoken one. */
function completeSplit(run: ActiveRun, boundary: DistanceSample): ActiveRun {
  const cueSchedule = queueCue(run.cueSchedule, {
    type: 'split',
    splitNumber: Math.round(boundary.distanceM / METERS_PER_UNIT[run.setup.settings.units]),
    durationS: boundary.elapsedS - run.lastSplitS,
    heartRateBpm: getHeartRateBpm(run),
  });
  return recordSample({ ...run, cueSchedule, lastSplitS: boundary.elapsedS }, boundary);
}

function completeSteps(run: ActiveRun, before: DistanceSample, after: DistanceSample): ActiveRun {
  return recordStepUpdate(run, advanceSteps(run.setup.workout.steps, run.progress, before, after));
}

/** Applies the distance that the odometer has measured since `before`. */
export function applyMeasurement(previous: ActiveRun, before: DistanceSample): ActiveRun {
  const after = previous.odometer.measurement;
  const splitDistanceM = METERS_PER_UNIT[previous.setup.settings.units];
  const boundaries = findSplitBoundaries(before, after, splitDistanceM);
  const run = completeSteps(boundaries.reduce(completeSplit, previous), before, after);
  if (isPositionDue(run, after.elapsedS)) return recordPosition(run);
  return isSampleDue(run, after.elapsedS) ? recordSample(run, after) : run;
}

/** Timed steps end and heart rate is recorded also while no sensor measures distance. */
function applyElapsedTime(previous: ActiveRun): ActiveRun {
  const { measurement } = previous.odometer;
  const run = completeSteps(previous, measurement, getRunTotals(previous));
  const elapsedS = getElapsedS(run);
  const isDistanceUnknown = elapsedS - measurement.elapsedS > GPS_GAP_S;
  return isDistanceUnknown && isSampleDue(run, elapsedS)
    ? recordSample(run, { elapsedS, distanceM: null })
    : run;
}

/** Advances the run to the time of `event`, and applies its sensor reading if it has one. */
export function advanceRun(previous: ActiveRun, event: WatchEvent): ActiveRun {
  const clock = advanceClock(previous.clock, event.epochMs);
  const readings = updateReadings(previous.readings, event);
  const odometer = updateOdometer(previous, clock, readings);
  const run = { ...previous, clock, readings, odometer };
  const before = previous.odometer.measurement;
  return applyElapsedTime(odometer.measurement === before ? run : applyMeasurement(run, before));
}
