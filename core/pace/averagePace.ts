import { METERS_PER_UNIT } from '@/core/format/units';

/** Below this distance a pace is dominated by measurement error. */
const MIN_PACE_DISTANCE_M = 10;

/** A distance and the time taken to cover it. */
export interface Segment {
  distanceM: number;
  durationS: number;
}

/** Returns seconds per kilometer, or null when the distance is too short to give a pace. */
export function getAveragePace({ distanceM, durationS }: Segment): number | null {
  return distanceM < MIN_PACE_DISTANCE_M ? null : (durationS * METERS_PER_UNIT.km) / distanceM;
}
