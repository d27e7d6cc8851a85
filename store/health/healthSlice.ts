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
  /** Whether the last attempt left a workout unimported. */
  hasRestoreFailed: boolean;
  /** Counts the requests to try both again. */
  retryCount: number;
}

const initialState: HealthState = {
  restoreProgress: null,
  hasSaveFailed: false,
  hasRestoreFailed: false,
  retryCount: 0,
};

export const healthSlice = createSlice({
  name: 'health',
  initialState,
  reducers: {
    restoreProgressChanged(state, action: PayloadAction<RestoreProgress | null>) {
      state.restoreProgress = action.payload;
    },
    healthSaveSettled(state, action: PayloadAction<{ hasFailed: boolean }>) {
      state.hasSaveFailed = action.payload.hasFailed;
    },
    healthRestoreSettled(state, action: PayloadAction<{ hasFailed: boolean }>) {
      state.hasRestoreFailed = action.payload.hasFailed;
    },
    healthSyncRetried(state) {
      state.hasSaveFailed = false;
      state.hasRestoreFailed = false;
      state.retryCount += 1;
    },
  },
  selectors: {
    selectRestoreProgress: (state) => state.restoreProgress,
    selectIsRestoring: (state) => state.restoreProgress !== null,
    selectHasHealthSaveFailed: (state) => state.hasSaveFailed,
    selectHasHealthRestoreFailed: (state) => state.hasRestoreFailed,
    selectHealthRetryCount: (state) => state.retryCount,
  },
});

export const {
  restoreProgressChanged,
  healthSaveSettled,
  healthRestoreSettled,
  healthSyncRetried,
} = healthSlice.actions;
export const {
  selectRestoreProgress,
  selectIsRestoring,
  selectHasHealthSaveFailed,
  selectHasHealthRestoreFailed,
  selectHealthRetryCount,
} = healthSlice.selectors;
