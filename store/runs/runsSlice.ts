import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';
import { getEpochMs } from '@/core/calendar/timestamp';
import { type RunSummary } from '@/core/runs/schema';

const runsAdapter = createEntityAdapter<RunSummary>({
  sortComparer: (left, right) => getEpochMs(right.start) - getEpochMs(left.start),
});

export const runsSlice = createSlice({
  name: 'runs',
  initialState: runsAdapter.getInitialState(),
  reducers: { runsLoaded: runsAdapter.setMany },
  selectors: {
    /** Newest first. It includes every run of the last 30 days. */
    selectLoadedRuns: runsAdapter.getSelectors().selectAll,
    /** Finds any loaded run, and any run that completes a session of the plan. */
    selectRunById: (state, runId: string | null): RunSummary | undefined =>
      runId === null ? undefined : state.entities[runId],
  },
});

export const { runsLoaded } = runsSlice.actions;
export const { selectLoadedRuns, selectRunById } = runsSlice.selectors;
