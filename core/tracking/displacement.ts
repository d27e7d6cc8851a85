import { getLengthM, type Offset } from './geodesy';

/** A slow walk is about 1 m/s, and a receiver at rest reports up to about 0.5 m/s. */
export const MIN_MOVING_SPEED_MPS = 0.6;

/** The average speed of a world-class 100 m sprint. */
export const MAX_RUNNING_SPEED_MPS = 10;

/** A change of position over time. */
export interface Displacement extends Offset {
  durationS: number;
}

/** The displacement between two consecutive location samples. */
export interface SampleDelta extends Displacement {
  startS: number;
  /** The speed that the receiver reported with the second sample. */
  reportedSpeedMps: number | null;
}

export function getSpeedMps(displacement: Displacement): number {
  return getLengthM(displacement) / displacement.durationS;
}
