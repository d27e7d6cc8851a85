import { createSelector } from '@reduxjs/toolkit';
import { groups } from 'd3-array';
import { type CalendarDate, getMonthStart } from '@/core/calendar/calendarDate';
import { getLocalDate } from '@/core/calendar/timestamp';
import { type StoredRun } from './runQueries';
import { selectMonthTotals, selectRunListLimit, selectStoredRuns } from './runsSlice';
import { type RunTotal } from './runTotals';

export interface RunMonth {
  /** The first day of the month. */
  key: CalendarDate;
  /** Covers the whole month, also when `data` holds only its first page. */
  total: RunTotal;
  data: StoredRun[];
}

/** Returns the loaded pages as the sections of a list, newest first. */
export const selectRunMonths = createSelector(
  [selectStoredRuns, selectRunListLimit, selectMonthTotals],
  (runs, listLimit, monthTotals): RunMonth[] =>
    groups(runs.slice(0, listLimit), (run) => getMonthStart(getLocalDate(run.start))).map(
      ([key, data]) => ({ key, total: monthTotals[key], data }),
    ),
);
