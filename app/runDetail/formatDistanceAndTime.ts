import { formatMeasuredDistance } from '@/core/format/distance';
import { formatDuration } from '@/core/format/duration';
import { joinDetails } from '@/core/format/joinDetails';
import { type Units } from '@/core/format/units';
import { type DistanceSample } from '@/core/runs/schema';

/** Formats as "3.21 km · 18:20", or as the time alone while there is no distance. */
export function formatDistanceAndTime(
  { distanceM, elapsedS }: DistanceSample,
  units: Units,
): string {
  return joinDetails(
    distanceM > 0 ? formatMeasuredDistance(distanceM, units) : null,
    formatDuration(elapsedS),
  );
}
