import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  DAYS_PER_WEEK,
  getCalendarWeekStart,
  getMonthStart,
} from '@/core/calendar/calendarDate';
import { getLocalDate, type Timestamp } from '@/core/calendar/timestamp';
import { type SqlConnection } from '@/services/database/Database';

// `run_totals` has a row for each week and month with a run, and one for all time. Every insertion
// and deletion updates it, so that no statistic has to scan the runs.

type Period = 'week' | 'month' | 'allTime';

export interface RunTotal {
  runCount: number;
  distanceM: number;
}

export const EMPTY_TOTAL: RunTotal = { runCount: 0, distanceM: 0 };

/** A week starts a streak when the week before has no run, so a change affects two weeks. */
async function updateStreakStarts(
  connection: SqlConnection,
  weekStart: CalendarDate,
): Promise<void> {
  await connection.runStatement(
    `UPDATE run_totals AS week SET is_streak_start = NOT EXISTS (
      SELECT 1 FROM run_totals
      WHERE period = 'week' AND start_date = date(week.start_date, '-7 days')
    ) WHERE period = 'week' AND start_date IN (?, ?)`,
    [weekStart, addDays(weekStart, DAYS_PER_WEEK)],
  );
}

/** Adds `change` to each period that contains `runStart`. */
export async function updateTotals(
  connection: SqlConnection,
  runStart: Timestamp,
  change: RunTotal,
): Promise<void> {
  const date = getLocalDate(runStart);
  const startDates: Record<Period, CalendarDate> = {
    week: getCalendarWeekStart(date),
    month: getMonthStart(date),
    allTime: '',
  };
  for (const [period, startDate] of Object.entries(startDates)) {
    await connection.runStatement(
      `INSERT INTO run_totals (period, start_date, run_count, distance_m) VALUES (?, ?, ?, ?)
      ON CONFLICT DO UPDATE
      SET run_count = run_count + excluded.run_count, distance_m = distance_m + excluded.distance_m`,
      [period, startDate, change.runCount, change.distanceM],
    );
    await connection.runStatement(
      'DELETE FROM run_totals WHERE period = ? AND start_date = ? AND run_count = 0',
      [period, startDate],
    );
  }
  await updateStreakStarts(connection, startDates.week);
}

export async function readAllTimeTotal(connection: SqlConnection): Promise<RunTotal> {
  const [total = EMPTY_TOTAL] = await connection.queryRows<RunTotal>(
    `SELECT run_count AS runCount, distance_m AS distanceM FROM run_totals
    WHERE period = 'allTime'`,
  );
  return total;
}

/** Returns the totals from `firstStartDate` on, by start date. A period without a run has none. */
export async function readPeriodTotals(
  connection: SqlConnection,
  period: Period,
  firstStartDate: CalendarDate,
): Promise<Record<CalendarDate, RunTotal>> {
  const rows = await connection.queryRows<RunTotal & { startDate: CalendarDate }>(
    `SELECT start_date AS startDate, run_count AS runCount, distance_m AS distanceM FROM run_totals
    WHERE period = ? AND start_date >= ?`,
    [period, firstStartDate],
  );
  return Object.fromEntries(rows.map(({ startDate, ...total }) => [startDate, total]));
}

/** Counts consecutive weeks with a run. The current week breaks no streak until it is over. */
export async function readStreakWeekCount(
  connection: SqlConnection,
  today: CalendarDate,
): Promise<number> {
  const weekStart = getCalendarWeekStart(today);
  const [{ firstWeek, lastWeek }] = await connection.queryRows<{
    firstWeek: CalendarDate | null;
    lastWeek: CalendarDate | null;
  }>(
    `SELECT
      (SELECT max(start_date) FROM run_totals WHERE is_streak_start AND start_date <= ?) AS firstWeek,
      (SELECT max(start_date) FROM run_totals
        WHERE period = 'week' AND start_date BETWEEN ? AND ?) AS lastWeek`,
    [weekStart, addDays(weekStart, -DAYS_PER_WEEK), weekStart],
  );
  if (firstWeek === null || lastWeek === null) return 0;
  return countDaysBetween(firstWeek, lastWeek) / DAYS_PER_WEEK + 1;
}
