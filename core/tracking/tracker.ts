import { METERS_PER_UNIT } from '@/core/format/units';
import { MIN_MOVING_SPEED_MPS, type SampleDelta } from './displacement';
import { accumulateDistance, bridgeGap, type DistanceState, startChord } from './distance';
import { getOffset, type Position } from './geodesy';
import { endsAtOutlier, isJump } from './outliers';
import { estimateSpeedMps } from './speed';

/** A longer interval without a location sample is a GPS gap, during which the pace is unknown. */
export const GPS_GAP_S = 10;

const PACE_WINDOW_S = 15;
/** Excludes duplicate and out-of-order samples, and bounds the size of the window. */
const MIN_SAMPLE_INTERVAL_S = 0.5;
/** Without a speed, a position that stays the same for longer means that the runner stands. */
const MAX_REPEAT_DURATION_S = 2;
/** Assumed for a sample without an accuracy. */
export const TYPICAL_ACCURACY_M = 4;

export interface TimedPosition extends Position {
  elapsedS: number;
}

export interface LocationSample extends TimedPosition {
  horizontalAccuracyM: number | null;
  speedMps: number | null;
}

/** Plain JSON of bounded size. Its `distanceM` is cumulative and never decreases. */
export interface TrackerState extends DistanceState {
  /** Null while the runner stands or the speed is unknown. */
  paceSecondsPerKm: number | null;
  /** The latest position for the route. It skips outliers and changes only with `distanceM`. */
  position: TimedPosition | null;
  /** The latest sample that was not ignored. */
  lastSample: TimedPosition | null;
  /** The last `PACE_WINDOW_S` seconds, oldest first. Older samples do not affect the pace. */
  window: SampleDelta[];
}

export function createTrackerState(): TrackerState {
  return {
    ...startChord(0),
    paceSecondsPerKm: null,
    position: null,
    lastSample: null,
    window: [],
  };
}

function getTimedPosition({ elapsedS, lat, lon }: LocationSample): TimedPosition {
  return { elapsedS, lat, lon };
}

/** Returns whether `sample` has no newer position. A receiver repeats one when a fix is late. */
function isStale(sample: LocationSample, lastSample: TimedPosition): boolean {
  const intervalS = sample.elapsedS - lastSample.elapsedS;
  if (intervalS < MIN_SAMPLE_INTERVAL_S) return true;
  if (sample.lat !== lastSample.lat || sample.lon !== lastSample.lon) return false;
  if (sample.speedMps === null) return intervalS <= MAX_REPEAT_DURATION_S;
  return sample.speedMps >= MIN_MOVING_SPEED_MPS;
}

function trackGap(state: TrackerState, sample: LocationSample, delta: SampleDelta): TrackerState {
  return {
    ...bridgeGap(state, delta),
    paceSecondsPerKm: null,
    position: state.position,
    lastSample: getTimedPosition(sample),
    window: [],
  };
}

function trackDelta(state: TrackerState, sample: LocationSample, delta: SampleDelta): TrackerState {
  const accuracyM = sample.horizontalAccuracyM ?? TYPICAL_ACCURACY_M;
  const window = state.window.concat(delta);
  while (window[0].startS < sample.elapsedS - PACE_WINDOW_S) window.shift();
  const speedMps = estimateSpeedMps(window, accuracyM);
  const isMoving = speedMps !== null;
  // A jump hides the runner's own movement, so the estimated speed supplies that distance.
  const distance = isJump(window, window.length - 1)
    ? startChord(state.distanceM + (speedMps ?? 0) * delta.durationS)
    : accumulateDistance(state, { offset: delta, isMoving, accuracyM });
  const lastSample = getTimedPosition(sample);
  const isTrusted =
    distance.distanceM > state.distanceM && !endsAtOutlier(window, state.position?.elapsedS ?? 0);
  return {
    ...distance,
    paceSecondsPerKm: isMoving ? METERS_PER_UNIT.km / speedMps : null,
    position: isTrusted ? lastSample : state.position,
    lastSample,
    window,
  };
}

/** Returns the state after `sample`. The caller leaves out invalid and paused samples. */
export function updateTracker(state: TrackerState, sample: LocationSample): TrackerState {
  const { lastSample } = state;
  if (!lastSample) return { ...state, lastSample: getTimedPosition(sample) };
  const durationS = sample.elapsedS - lastSample.elapsedS;
  const isGap = durationS > GPS_GAP_S;
  if (isStale(sample, lastSample)) {
    return isGap ? { ...state, paceSecondsPerKm: null } : state;
  }
  const { eastM, northM } = getOffset(lastSample, sample);
  const startS = lastSample.elapsedS;
  const delta = { eastM, northM, startS, durationS, reportedSpeedMps: sample.speedMps };
  return isGap ? trackGap(state, sample, delta) : trackDelta(state, sample, delta);
}
