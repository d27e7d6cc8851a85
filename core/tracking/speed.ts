import { type ChangeThresholds, smoothSpeeds } from './changePoint';
import {
  type Displacement,
  getSpeedMps,
  MAX_RUNNING_SPEED_MPS,
  MIN_MOVING_SPEED_MPS,
  type SampleDelta,
} from './displacement';
import { isJump } from './outliers';

const REPORTED_SPEED_THRESHOLDS: ChangeThresholds = { minScore: 2, fullScore: 3.8 };
/** Chords overlap and so share their errors, which inflates the score of a change. */
const CHORD_SPEED_THRESHOLDS: ChangeThresholds = { minScore: 1.8, fullScore: 4.9 };

/** The error of a measured speed with ideal reception. */
const BASE_NOISE_MPS = 0.18;
/** The reception that degrades the position degrades the speed too. */
const REPORTED_NOISE_MPS_PER_ACCURACY_M = 0.02;
/** A chord contains the position error itself, so poor reception degrades its speed more. */
const CHORD_NOISE_MPS_PER_ACCURACY_M = 0.04;

/** Positions replace the reported speed after this many consecutive samples without one. */
const MISSING_SPEED_SAMPLE_COUNT = 3;
/** A reported speed of 0 is a receiver fault when the position moves faster than a walk. */
const MAX_ZERO_SPEED_ERROR_MPS = 1.8;
/** Three samples at 1 Hz: long enough to average position noise, short enough to follow a bend. */
const MIN_CHORD_DURATION_S = 2.5;
/** Position noise resembles walking over one chord, but it cancels out over this duration. */
const STANDING_CHECK_DURATION_S = 10;
/** With more jumps in the window, the receiver is still searching for its position. */
const MAX_JUMP_COUNT = 4;

type DeltaWithSpeed = SampleDelta & { reportedSpeedMps: number };

function hasValidSpeed(delta: SampleDelta): delta is DeltaWithSpeed {
  const speedMps = delta.reportedSpeedMps;
  if (speedMps === 0) return getSpeedMps(delta) <= MAX_ZERO_SPEED_ERROR_MPS;
  // Core Location reports an unknown speed as a negative number.
  return speedMps !== null && speedMps > 0 && speedMps <= MAX_RUNNING_SPEED_MPS;
}

/** Sums `deltas` backward from `endIndex` until they span `minDurationS` or none is left. */
function getChord(deltas: SampleDelta[], endIndex: number, minDurationS: number): Displacement {
  const chord = { eastM: 0, northM: 0, durationS: 0 };
  for (let index = endIndex; index >= 0 && chord.durationS < minDurationS; index -= 1) {
    const { eastM, northM, durationS } = deltas[index];
    chord.eastM += eastM;
    chord.northM += northM;
    chord.durationS += durationS;
  }
  return chord;
}

function estimateSpeedFromPositions(window: SampleDelta[], accuracyM: number): number {
  const deltas = window.filter((_, index) => !isJump(window, index));
  const speedsMps = deltas
    .map((_, index) => getChord(deltas, index, MIN_CHORD_DURATION_S))
    .filter((chord) => chord.durationS >= MIN_CHORD_DURATION_S)
    .map(getSpeedMps);
  if (speedsMps.length === 0 || window.length - deltas.length > MAX_JUMP_COUNT) return 0;
  const netSpeedMps = getSpeedMps(getChord(deltas, deltas.length - 1, STANDING_CHECK_DURATION_S));
  const noiseFloorMps = BASE_NOISE_MPS + CHORD_NOISE_MPS_PER_ACCURACY_M * accuracyM;
  return netSpeedMps < MIN_MOVING_SPEED_MPS
    ? 0
    : smoothSpeeds(speedsMps, noiseFloorMps, CHORD_SPEED_THRESHOLDS);
}

function estimateSpeedFromReports(window: SampleDelta[], accuracyM: number): number {
  const speedsMps = window.filter(hasValidSpeed).map((delta) => delta.reportedSpeedMps);
  const noiseFloorMps = BASE_NOISE_MPS + REPORTED_NOISE_MPS_PER_ACCURACY_M * accuracyM;
  return smoothSpeeds(speedsMps, noiseFloorMps, REPORTED_SPEED_THRESHOLDS);
}

/**
 * Returns the speed at the end of `window`, or null when it is unknown or the runner stands. The
 * reported speed is preferred: it comes from the Doppler shift and is less noisy than positions.
 */
export function estimateSpeedMps(window: SampleDelta[], accuracyM: number): number | null {
  const hasReportedSpeed = window.slice(-MISSING_SPEED_SAMPLE_COUNT).some(hasValidSpeed);
  const speedMps = hasReportedSpeed
    ? estimateSpeedFromReports(window, accuracyM)
    : estimateSpeedFromPositions(window, accuracyM);
  return speedMps < MIN_MOVING_SPEED_MPS ? null : speedMps;
}
