import range from 'lodash/range';
import {
  addDays,
  type CalendarDate,
  DAYS_PER_WEEK,
  getCalendarWeekStart,
} from '@/core/calendar/calendarDate';
import { type SqlConnection } from '@/services/database/Database';
import { readBestFiveKSeconds } from './runQueries';
import {
  readAllTimeTotal,
  readPeriodTotals,
  readStreakWeekCount,
  type RunTotal,
} from './runTotals';

const CHART_WEEK_COUNT = 12;

export interface WeekDistance {
  startDate: CalendarDate;
  distanceM: number;
}

export interface RunStatistics {
  allTimeTotal: RunTotal;
  /** Oldest first. The last one is the current week. */
  recentWeeks: WeekDistance[];
  bestFiveKSeconds: number | null;
  streakWeekCount: number;
}

async function readRecentWeeks(
  connection: SqlConnection,
  today: CalendarDate,
): Promise<WeekDistance[]> {
  const currentWeekStart = getCalendarWeekStart(today);
  const startDates = range(1 - CHART_WEEK_COUNT, 1).map((weekOffset) =>
    addDays(currentWeekStart, weekOffset * DAYS_PER_WEEK),
  );
  const totals = await readPeriodTotals(connection, 'week', startDates[0]);
  return startDates.map((startDate) => ({
    startDate,
    distanceM: totals[startDate]?.distanceM ?? 0,
  }));
}

export async function readRunStatistics(
  connection: SqlConnection,
  today: CalendarDate,
): Promise<RunStatistics> {
  return {
    allTimeTotal: await readAllTimeTotal(connection),
    recentWeeks: await readRecentWeeks(connection, today),
    bestFiveKSeconds: await readBestFiveKSeconds(connection),
    streakWeekCount: await readStreakWeekCount(connection, today),
  };
}
