import unionBy from 'lodash/unionBy';
import { addDays, getMonthStart } from '@/core/calendar/calendarDate';
import { getEpochMs, getLocalDate } from '@/core/calendar/timestamp';
import { getRecentStartDate } from '@/core/plan/recentTraining';
import { type Transaction } from '@/services/database/Database';
import { selectToday } from '@/store/calendar/calendarSlice';
import { type AppThunk } from '@/store/createStore';
import { attemptAction } from '@/store/toast/attemptAction';
import { readRunPage, readRunsById, readRunsSince } from './runQueries';
import {
  RUN_PAGE_SIZE,
  type LoadedRuns,
  runPageLoaded,
  runsLoaded,
  selectHasMoreRuns,
  selectRunListLimit,
  selectSessionIdsByRunId,
} from './runsSlice';
import { readRunStatistics } from './runStatistics';
import { readPeriodTotals } from './runTotals';

async function readListedRuns(
  transaction: Transaction,
  page: { offset: number; limit: number },
): Promise<LoadedRuns> {
  const runs = await readRunPage(transaction, page);
  const oldestRun = runs.at(-1);
  if (!oldestRun) return { runs, monthTotals: {} };
  // Across time zones, a later run can have an earlier local date.
  const firstMonth = getMonthStart(addDays(getLocalDate(oldestRun.start), -2));
  return { runs, monthTotals: await readPeriodTotals(transaction, 'month', firstMonth) };
}

/** Loads the statistics and the runs that screens need: listed, recent and linked to the plan. */
export function loadRuns(transaction: Transaction): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const state = getState();
    const today = selectToday(state);
    // One day earlier, because the cutoff is midnight in UTC and not in the runner's time zone.
    const recentEpochMs = getEpochMs(addDays(getRecentStartDate(today), -1));
    const listed = await readListedRuns(transaction, {
      offset: 0,
      limit: selectRunListLimit(state),
    });
    const recentRuns = await readRunsSince(transaction, recentEpochMs);
    const linkedRuns = await readRunsById(transaction, [...selectSessionIdsByRunId(state).keys()]);
    const action = runsLoaded({
      runs: unionBy(listed.runs, recentRuns, linkedRuns, (run) => run.id),
      monthTotals: listed.monthTotals,
      statistics: await readRunStatistics(transaction, today),
    });
    transaction.afterCommit(() => dispatch(action));
  };
}

export function loadNextRunPage(): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => {
    async function loadPage(transaction: Transaction): Promise<void> {
      if (!selectHasMoreRuns(getState())) return;
      const offset = selectRunListLimit(getState());
      const page = await readListedRuns(transaction, { offset, limit: RUN_PAGE_SIZE });
      dispatch(runPageLoaded(page));
    }
    return dispatch(
      attemptAction(({ database }) => database.runTransaction(loadPage), 'runs.loadFailed'),
    );
  };
}
