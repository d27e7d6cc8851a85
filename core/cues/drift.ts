import { getAveragePace } from '@/core/pace/averagePace';
import { getDistanceAtPaceM, getDurationAtPaceS } from '@/core/pace/convertPace';
import { type PaceRange } from '@/core/pace/paceZones';
import { type DistanceSample } from '@/core/runs/schema';
import { type Workout, type WorkoutStep } from '@/core/workout/schema';
import { isRunWalk, isSteadyKind } from '@/core/workout/steps';
import { getStepTarget, isEasyZoneNearWalking } from '@/core/workout/targets';
import { type DriftCue } from './cue';
import { type CueContext } from './cueContext';

const MARGIN_SECONDS_PER_KM = 5;
/** A shorter excursion raises no cue. */
const MIN_EXCURSION_DURATION_S = 20;
/** A shorter return to the target range does not end an excursion. */
const NOISE_TOLERANCE_S = 3;
const REPEAT_INTERVAL_S = 60;
const STEADY_REPEAT_INTERVAL_S = 300;
/** The last part of a step raises no drift cue. */
const STEP_END_MARGIN_S = 15;
/** The error of a short distance, relative to the accuracy of the positions at its ends. */
const DISTANCE_ERROR_RATIO = 0.75;

type DriftDirection = 'slow' | 'fast';

/** A period outside the target range and its margin. */
interface Excursion {
  direction: DriftDirection;
  startS: number;
  startMeasurement: DistanceSample;
  lastSeenS: number;
}

export interface DriftState {
  excursion: Excursion | null;
  /** The earliest time for another "speed up" or "ease off". */
  nextCorrectionS: number;
  /** True from "speed up" or "ease off" until "back on pace". */
  isCorrecting: boolean;
}

interface PaceReading {
  elapsedS: number;
  measurement: DistanceSample;
  paceSecondsPerKm: number;
  accuracyM: number;
  target: PaceRange;
}

export const INITIAL_DRIFT_STATE: DriftState = {
  excursion: null,
  nextCorrectionS: 0,
  isCorrecting: false,
};

/** Returns null when `step` raises no drift cues. Without a 5K time, targets are estimates. */
export function getDriftTarget(
  workout: Workout,
  step: WorkoutStep,
  fiveKSeconds: number | null,
): PaceRange | null {
  // A runner who always trains with walking breaks takes them in the race too.
  const hasWalks =
    workout.kind === 'race' ? isEasyZoneNearWalking(fiveKSeconds) : isRunWalk(workout);
  const isCoached = step.type === 'run' && fiveKSeconds !== null && !hasWalks;
  return isCoached ? getStepTarget(step) : null;
}

/** Returns the pace to compare with the step's target, or null when drift is not coached now. */
export function getPaceReading(context: CueContext): PaceReading | null {
  const { workout, elapsedS, measurement, paceSecondsPerKm, accuracyM, remainingAmount } = context;
  const step = workout.steps.at(context.stepIndex);
  const target = step && getDriftTarget(workout, step, context.fiveKSeconds);
  if (!target || paceSecondsPerKm === null) return null;
  const remainingS =
    step.measure === 'time'
      ? remainingAmount
      : getDurationAtPaceS(remainingAmount, paceSecondsPerKm);
  if (remainingS <= STEP_END_MARGIN_S) return null;
  return { elapsedS, measurement, paceSecondsPerKm, accuracyM, target };
}

/** Compares the rounded pace, so that the result agrees with the number on the screen. */
export function getDriftDirection(
  paceSecondsPerKm: number,
  { paceMin, paceMax }: PaceRange,
  marginSecondsPerKm = MARGIN_SECONDS_PER_KM,
): DriftDirection | null {
  const roundedPace = Math.round(paceSecondsPerKm);
  if (roundedPace > paceMax + marginSecondsPerKm) return 'slow';
  return roundedPace < paceMin - marginSecondsPerKm ? 'fast' : null;
}

/** Updates the excursion. A null `reading` (a stop, a GPS gap or no target) ends it. */
export function trackDrift(state: DriftState, reading: PaceReading | null): DriftState {
  if (!reading) return { ...state, excursion: null };
  const { elapsedS, measurement } = reading;
  const { excursion } = state;
  const direction = getDriftDirection(reading.paceSecondsPerKm, reading.target);
  if (excursion?.direction === direction) {
    return { ...state, excursion: { ...excursion, lastSeenS: elapsedS } };
  }
  if (excursion && elapsedS - excursion.lastSeenS < NOISE_TOLERANCE_S) return state;
  return {
    ...state,
    excursion: direction && {
      direction,
      startS: elapsedS,
      startMeasurement: measurement,
      lastSeenS: elapsedS,
    },
  };
}

/** Returns when the current excursion will have lasted long enough for a cue, or Infinity. */
export function getCorrectionTimeS({ excursion, nextCorrectionS }: DriftState): number {
  return Math.max((excursion?.startS ?? Infinity) + MIN_EXCURSION_DURATION_S, nextCorrectionS);
}

/**
 * The pace comes from the receiver's speed, so the distance is independent evidence. It must
 * drift in the same direction, and the mean of both must deviate by more than the GPS error.
 */
function isConfirmedByDistance(
  { direction, startMeasurement }: Excursion,
  { measurement, paceSecondsPerKm, accuracyM, target }: PaceReading,
): boolean {
  const distanceM = measurement.distanceM - startMeasurement.distanceM;
  const durationS = measurement.elapsedS - startMeasurement.elapsedS;
  const averagePace = getAveragePace({ distanceM, durationS });
  if (averagePace === null || getDriftDirection(averagePace, target) !== direction) return false;

  const nearestTargetPace = direction === 'slow' ? target.paceMax : target.paceMin;
  const targetDistanceM = getDistanceAtPaceM(durationS, nearestTargetPace);
  const paceDistanceM = getDistanceAtPaceM(durationS, paceSecondsPerKm);
  const deviationM = Math.abs((distanceM + paceDistanceM) / 2 - targetDistanceM);
  return deviationM > DISTANCE_ERROR_RATIO * accuracyM;
}

/** Returns the drift cue that applies now. It is never queued, so it cannot become stale. */
export function findDriftCue(state: DriftState, reading: PaceReading): DriftCue | null {
  const { excursion, isCorrecting } = state;
  const { elapsedS, paceSecondsPerKm, target } = reading;
  if (!excursion) {
    const isBackOnPace = isCorrecting && getDriftDirection(paceSecondsPerKm, target, 0) === null;
    return isBackOnPace ? { type: 'backOnPace' } : null;
  }
  const isDue =
    elapsedS >= getCorrectionTimeS(state) &&
    getDriftDirection(paceSecondsPerKm, target) === excursion.direction &&
    isConfirmedByDistance(excursion, reading);
  if (!isDue) return null;
  return { type: excursion.direction === 'slow' ? 'speedUp' : 'easeOff', paceSecondsPerKm };
}

export function recordDriftCue(
  state: DriftState,
  cue: DriftCue,
  { workout, elapsedS }: CueContext,
): DriftState {
  if (cue.type === 'backOnPace') return { ...state, isCorrecting: false };
  const intervalS = isSteadyKind(workout.kind) ? STEADY_REPEAT_INTERVAL_S : REPEAT_INTERVAL_S;
  return { ...state, isCorrecting: true, nextCorrectionS: elapsedS + intervalS };
}
