import { METERS_PER_UNIT } from '@/core/format/units';

/** Below this distance a pace is dominated by measurement error. */
const MIN_PACE_DISTANCE_M = 10;

/** Returns seconds per kilometer, or null when the distance is too short to give a pace. */
export function getAveragePace(segment: { distanceM: number; durationS: number }): number | null {
  const { distanceM, durationS } = segment;
  return distanceM < MIN_PACE_DISTANCE_M ? null : (durationS * METERS_PER_UNIT.km) / distanceM;
}
