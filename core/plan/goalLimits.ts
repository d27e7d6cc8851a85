import { addDays, type CalendarDate, DAYS_PER_WEEK } from '@/core/calendar/calendarDate';
import { RACE_DISTANCES_M } from '@/core/pace/racePace';
import { type RaceType } from './schema';

const MIN_WEEKS_TO_RACE = 4;
const MAX_WEEKS_TO_RACE = 52;

/** A shorter `longestRecentRunM`, zero included, is planned as this distance. */
export const MIN_LONGEST_RUN_M = 2000;

export const RECOMMENDED_WEEK_COUNTS: Record<RaceType, number> = {
  '5k': 6,
  '10k': 8,
  half: 12,
  marathon: 16,
};

/** Both bounds are inclusive. */
export interface DateRange {
  minDate: CalendarDate;
  maxDate: CalendarDate;
}

export function getRaceDateRange(today: CalendarDate): DateRange {
  return {
    minDate: addDays(today, MIN_WEEKS_TO_RACE * DAYS_PER_WEEK),
    maxDate: addDays(today, MAX_WEEKS_TO_RACE * DAYS_PER_WEEK),
  };
}

/** A runner with a 5K time has covered that distance. */
export function getDefaultLongestRunM(fiveKSeconds: number | null): number {
  return fiveKSeconds === null ? MIN_LONGEST_RUN_M : RACE_DISTANCES_M['5k'];
}
