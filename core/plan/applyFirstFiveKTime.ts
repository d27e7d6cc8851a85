import { type CalendarDate } from '@/core/calendar/calendarDate';
import { RACE_DISTANCES_M } from '@/core/pace/racePace';
import { type FiveKTime } from '@/core/pace/schema';
import { isContinuousFiveK } from './generator/experience';
import { rebuildPlan } from './rebuildPlan';
import { getLongestRecentRunM } from './recentTraining';
import { type Program } from './schema';

interface FirstFiveKTimeRequest {
  program: Program;
  fiveKTime: FiveKTime;
  today: CalendarDate;
  createId: () => string;
}

/** A typed time, or one picked from Health, can be months old and proves no distance. */
function getProvenDistanceM({ fiveKSeconds, source }: FiveKTime): number {
  const isMeasured = source === 'trial' || source === 'run';
  return isMeasured && isContinuousFiveK(fiveKSeconds) ? RACE_DISTANCES_M['5k'] : 0;
}

/** Plans the remaining sessions again, as they were sized for the estimated 5K time. */
export function applyFirstFiveKTime(request: FirstFiveKTimeRequest): Program {
  const { program, fiveKTime, today, createId } = request;
  const longestRecentRunM = Math.max(
    getLongestRecentRunM(program, null, today),
    getProvenDistanceM(fiveKTime),
  );
  const { fiveKSeconds } = fiveKTime;
  return rebuildPlan({ program, fiveKSeconds, longestRecentRunM, today, createId });
}
