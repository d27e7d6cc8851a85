import { formatMeasuredDistance } from '@/core/format/distance';
import { joinDetails } from '@/core/format/joinDetails';
import { formatPace } from '@/core/format/pace';
import { type Units } from '@/core/format/units';
import { type RunSummary } from './schema';

/** Formats as "5.10 km · 6:28 /km". */
export function formatRunTotals({ distanceM, avgPaceS }: RunSummary, units: Units): string {
  return joinDetails(formatMeasuredDistance(distanceM, units), formatPace(avgPaceS, units));
}
