import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface RestoreProgress {
  finishedCount: number;
  totalCount: number;
}

interface HealthState {
  /** Null unless runs are being restored. */
  restoreProgress: RestoreProgress | null;
  /** Whether the last attempt left a run unsaved although access is granted. */
  hasSaveFailed: boolean;
  /** Counts the runner's requests to try saving again. */
  retryCount: number;
}

const initialState: HealthState = { restoreProgress: null, hasSaveFailed: false, retryCount: 0 };

export const healthSlice = createSlice({
  name: 'health',
  initialState,
  reducers: {
    restoreProgressChanged(state, action: PayloadAction<RestoreProgress | null>) {
      state.restoreProgress = action.payload;
    },
    healthSaveFinished(state, action: PayloadAction<{ hasFailed: boolean }>) {
      state.hasSaveFailed = action.payload.hasFailed;
    },
    healthSaveRetried(state) {
      state.hasSaveFailed = false;
      state.retryCount += 1;
    },
  },
  selectors: {
    selectRestoreProgress: (state) => state.restoreProgress,
    selectIsRestoring: (state) => state.restoreProgress !== null,
    selectHasHealthSaveFailed: (state) => state.hasSaveFailed,
    selectHealthRetryCount: (state) => state.retryCount,
  },
});

export const { restoreProgressChanged, healthSaveFinished, healthSaveRetried } =
  healthSlice.actions;
export const {
  selectRestoreProgress,
  selectIsRestoring,
  selectHasHealthSaveFailed,
  selectHealthRetryCount,
} = healthSlice.selectors;
