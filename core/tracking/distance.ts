// Position noise makes a track zigzag, so the sum of its sample-to-sample lengths is too long.
// Distance is summed over straight chords of several samples instead, each counted as it grows.

import {
  type Displacement,
  getSpeedMps,
  MAX_RUNNING_SPEED_MPS,
  MIN_MOVING_SPEED_MPS,
} from './displacement';
import { addOffsets, getLengthM, type Offset } from './geodesy';

/** Shorter chords add noise, and longer ones cut corners. */
const MIN_CHORD_M = 9;
/** Noisier positions need longer chords. */
const CHORD_TO_ACCURACY_RATIO = 3;
/** The position of a standing runner stays within this radius. */
const MAX_STANDING_OFFSET_M = 25;

const ZERO_OFFSET: Offset = { eastM: 0, northM: 0 };

export interface DistanceState {
  distanceM: number;
  /** From the start of the current chord to the last position that `distanceM` includes. */
  chord: Offset;
  /** From that position to the newest one. */
  pendingOffset: Offset;
}

interface Movement {
  offset: Offset;
  isMoving: boolean;
  accuracyM: number;
}

/** Returns the state at `distanceM` with a new chord that starts at the newest position. */
export function startChord(distanceM: number): DistanceState {
  return { distanceM, chord: ZERO_OFFSET, pendingOffset: ZERO_OFFSET };
}

export function accumulateDistance(state: DistanceState, movement: Movement): DistanceState {
  const { distanceM, chord } = state;
  const pendingOffset = addOffsets(state.pendingOffset, movement.offset);
  const pendingM = getLengthM(pendingOffset);
  if (!movement.isMoving && pendingM <= MAX_STANDING_OFFSET_M)
    return { distanceM, chord, pendingOffset };

  const fullChordM = Math.max(MIN_CHORD_M, CHORD_TO_ACCURACY_RATIO * movement.accuracyM);
  const extendedChord = addOffsets(chord, pendingOffset);
  const extendedM = getLengthM(extendedChord);
  // A full chord of movement in the opposite direction is a turnaround, and less of it is noise.
  if (pendingM >= fullChordM && extendedM < pendingM) return startChord(distanceM + pendingM);
  const gainM = extendedM - getLengthM(chord);
  if (gainM <= 0) return { distanceM, chord, pendingOffset };
  if (extendedM >= fullChordM) return startChord(distanceM + gainM);
  return { distanceM: distanceM + gainM, chord: extendedChord, pendingOffset: ZERO_OFFSET };
}

/** Counts the straight line across a GPS gap, which is a lower bound of the distance covered. */
export function bridgeGap({ distanceM }: DistanceState, gap: Displacement): DistanceState {
  const lengthM = getLengthM(gap);
  const speedMps = getSpeedMps(gap);
  const isStanding = speedMps < MIN_MOVING_SPEED_MPS && lengthM <= MAX_STANDING_OFFSET_M;
  return startChord(
    isStanding || speedMps > MAX_RUNNING_SPEED_MPS ? distanceM : distanceM + lengthM,
  );
}
