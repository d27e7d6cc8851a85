import { getAveragePace } from '@/core/pace/averagePace';
import { type DistanceSample } from '@/core/runs/schema';
import { type Position } from '@/core/tracking/geodesy';
import {
  createTrackerState,
  GPS_GAP_S,
  type LocationSample,
  type TrackerState,
  updateTracker,
} from '@/core/tracking/tracker';

/** A receiver that reports this accuracy has finished searching for its position. */
export const SETTLED_FIX_ACCURACY_M = 20;

const PEDOMETER_PACE_WINDOW_S = 15;
/** About the time that one pedometer reading covers. */
const PEDOMETER_INTERVAL_S = 3;

/** Combines GPS and the pedometer into one distance, counting each meter from one source only. */
export interface Odometer {
  /** The run's distance, and when it was last measured. */
  measurement: DistanceSample;
  tracker: TrackerState;
  /** The run's distance when `tracker` was created. */
  trackerOffsetM: number;
  lastFix: LocationSample | null;
  /** The pedometer's distance since `lastFix`. It is counted only if GPS is lost. */
  uncountedPedometerM: number;
  /** The recent measurements that came from the pedometer. */
  pedometerWindow: DistanceSample[];
}

/** Continues from `measurement`. `startingFix` is the runner's position then, if it is known. */
export function createOdometer(
  measurement: DistanceSample,
  startingFix: LocationSample | null,
): Odometer {
  const tracker = createTrackerState();
  return {
    measurement,
    tracker: startingFix ? updateTracker(tracker, startingFix) : tracker,
    trackerOffsetM: measurement.distanceM,
    lastFix: startingFix,
    uncountedPedometerM: 0,
    pedometerWindow: [],
  };
}

/** Keeps stored runs small. Rounding at the source keeps spoken and stored splits equal. */
function roundToCentimeters(distanceM: number): number {
  return Math.round(distanceM * 100) / 100;
}

export function hasGps({ lastFix }: Odometer, elapsedS: number): boolean {
  return lastFix !== null && elapsedS - lastFix.elapsedS <= GPS_GAP_S;
}

export function addFix(odometer: Odometer, fix: LocationSample): Odometer {
  // A fix arrives after it was measured, so it can precede the pedometer's measurement or a resume.
  // It adds no distance then, but it shows that GPS is back, which ends the pedometer's counting.
  if (fix.elapsedS < odometer.measurement.elapsedS) {
    return hasGps(odometer, fix.elapsedS) ? odometer : { ...odometer, lastFix: fix };
  }
  const tracker = updateTracker(odometer.tracker, fix);
  const measurement = {
    elapsedS: fix.elapsedS,
    distanceM: roundToCentimeters(odometer.trackerOffsetM + tracker.distanceM),
  };
  return { ...odometer, measurement, tracker, lastFix: fix, uncountedPedometerM: 0 };
}

/** Delays the fallback to the pedometer by `GPS_GAP_S`, so that a restarted receiver gets a fix. */
export function restartGpsTimeout(odometer: Odometer, elapsedS: number): Odometer {
  return { ...odometer, lastFix: odometer.lastFix && { ...odometer.lastFix, elapsedS } };
}

/** `addedM` is the pedometer's distance since its previous reading. */
export function addPedometerDistance(
  odometer: Odometer,
  addedM: number,
  elapsedS: number,
): Odometer {
  const uncountedPedometerM = odometer.uncountedPedometerM + addedM;
  if (hasGps(odometer, elapsedS)) {
    return { ...odometer, uncountedPedometerM };
  }
  const trackerOffsetM = odometer.trackerOffsetM + odometer.tracker.distanceM + uncountedPedometerM;
  const measurement = { elapsedS, distanceM: roundToCentimeters(trackerOffsetM) };
  const pedometerWindow = [...getPedometerWindow(odometer, elapsedS), measurement];
  // The old tracker would bridge the gap at the next fix and count this distance again.
  return { ...createOdometer(measurement, null), trackerOffsetM, pedometerWindow };
}

/** Takes a last measurement. During a GPS dropout the pedometer supplies the missing distance. */
export function stopOdometer(odometer: Odometer, elapsedS: number): Odometer {
  const { measurement, uncountedPedometerM } = odometer;
  const isDropout = elapsedS - measurement.elapsedS > PEDOMETER_INTERVAL_S;
  const distanceM = roundToCentimeters(
    measurement.distanceM + (isDropout ? uncountedPedometerM : 0),
  );
  return { ...odometer, measurement: { elapsedS, distanceM } };
}

function getPedometerWindow({ pedometerWindow }: Odometer, elapsedS: number): DistanceSample[] {
  return pedometerWindow.filter((sample) => elapsedS - sample.elapsedS <= PEDOMETER_PACE_WINDOW_S);
}

/** Returns the position at the latest measurement, or null if GPS does not supply one. */
export function getPosition(odometer: Odometer): Position | null {
  const { measurement, tracker, lastFix } = odometer;
  if (!hasGps(odometer, measurement.elapsedS)) return null;
  // The tracker has no position until the runner moves, and that wait must not read as a GPS gap.
  const isSettled = (lastFix?.horizontalAccuracyM ?? Infinity) <= SETTLED_FIX_ACCURACY_M;
  return tracker.position ?? (isSettled ? lastFix : null);
}

/** Returns seconds per kilometer, or null while the runner stands or GPS is lost. */
export function getGpsPace(odometer: Odometer, elapsedS: number): number | null {
  return hasGps(odometer, elapsedS) ? odometer.tracker.paceSecondsPerKm : null;
}

/** Returns seconds per kilometer, or null while the runner stands. */
export function getPedometerPace(odometer: Odometer, elapsedS: number): number | null {
  const { measurement } = odometer;
  const [first = measurement] = getPedometerWindow(odometer, elapsedS);
  return getAveragePace({
    distanceM: measurement.distanceM - first.distanceM,
    durationS: measurement.elapsedS - first.elapsedS,
  });
}
