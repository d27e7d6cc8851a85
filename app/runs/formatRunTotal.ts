import { formatDistance } from '@/core/format/distance';
import { joinDetails } from '@/core/format/joinDetails';
import { type Units } from '@/core/format/units';
import { getText } from '@/i18n';
import { type RunTotal } from '@/store/runs/runTotals';

/** Formats as "12 runs · 69.2 km". */
export function formatRunTotal(total: RunTotal, units: Units, decimalCount: number): string {
  return joinDetails(
    getText('common.runCount', { count: total.runCount }),
    formatDistance(total.distanceM, units, decimalCount),
  );
}
