import {
  createEntityAdapter,
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { descending } from 'd3-array';
import difference from 'lodash/difference';
import { type CalendarDate } from '@/core/calendar/calendarDate';
import { getEpochMs } from '@/core/calendar/timestamp';
import { type RunSummary } from '@/core/runs/schema';
import { type RootState } from '@/store/createStore';
import { selectProgram } from '@/store/training/trainingSlice';
import { type StoredRun } from './runQueries';
import { type RunStatistics } from './runStatistics';
import { EMPTY_TOTAL, type RunTotal } from './runTotals';

export const RUN_PAGE_SIZE = 30;

/** Runs, with the totals of their months by start date. */
export interface LoadedRuns {
  runs: StoredRun[];
  monthTotals: Record<CalendarDate, RunTotal>;
}

interface RunListState extends Pick<LoadedRuns, 'monthTotals'> {
  /** The Runs list shows at most this many of the newest runs. */
  listLimit: number;
  statistics: RunStatistics;
}

// The order is that of `readRunPage`, so that the first `listLimit` entities are its pages.
const runsAdapter = createEntityAdapter<StoredRun>({
  sortComparer: (left, right) =>
    descending(getEpochMs(left.start), getEpochMs(right.start)) || descending(left.id, right.id),
});

const initialState = runsAdapter.getInitialState<RunListState>({
  listLimit: RUN_PAGE_SIZE,
  monthTotals: {},
  statistics: {
    allTimeTotal: EMPTY_TOTAL,
    recentWeeks: [],
    bestFiveKSeconds: null,
    streakWeekCount: 0,
  },
});

export const runsSlice = createSlice({
  name: 'runs',
  initialState,
  reducers: {
    runsLoaded(state, { payload }: PayloadAction<LoadedRuns & { statistics: RunStatistics }>) {
      // Unlike `setAll`, this keeps the identity of unchanged runs, so their rows do not render.
      const loadedIds = payload.runs.map((run) => run.id);
      runsAdapter.removeMany(state, difference(state.ids, loadedIds));
      runsAdapter.upsertMany(state, payload.runs);
      state.monthTotals = payload.monthTotals;
      state.statistics = payload.statistics;
    },
    runPageLoaded(state, { payload }: PayloadAction<LoadedRuns>) {
      runsAdapter.upsertMany(state, payload.runs);
      Object.assign(state.monthTotals, payload.monthTotals);
      state.listLimit += RUN_PAGE_SIZE;
    },
    runUpdated: runsAdapter.updateOne,
  },
  selectors: {
    selectStoredRuns: runsAdapter.getSelectors().selectAll,
    selectRunListLimit: (state) => state.listLimit,
    selectHasMoreRuns: (state) => state.listLimit < state.statistics.allTimeTotal.runCount,
    selectRunCount: (state) => state.statistics.allTimeTotal.runCount,
    selectMonthTotals: (state) => state.monthTotals,
    selectRunStatistics: (state) => state.statistics,
  },
});

export const { runsLoaded, runPageLoaded, runUpdated } = runsSlice.actions;
export const {
  selectStoredRuns,
  selectRunListLimit,
  selectHasMoreRuns,
  selectRunCount,
  selectMonthTotals,
  selectRunStatistics,
} = runsSlice.selectors;

export const selectSessionIdsByRunId = createSelector([selectProgram], (program) => {
  const sessionIds = new Map<string, string>();
  for (const { id, runId } of program?.plan.sessions ?? []) {
    if (runId !== null) sessionIds.set(runId, id);
  }
  return sessionIds;
});

/** Newest first. It includes the newest run and every run of the last 30 days. */
export const selectLoadedRuns = createSelector(
  [selectStoredRuns, selectSessionIdsByRunId],
  (runs, sessionIds): RunSummary[] =>
    runs.map((run) => ({ ...run, sessionId: sessionIds.get(run.id) ?? null })),
);

/** Finds any loaded run, and any stored run that a session of the plan links to. */
export function selectRunById(state: RootState, runId: string | null): RunSummary | undefined {
  return selectLoadedRuns(state).find((run) => run.id === runId);
}
