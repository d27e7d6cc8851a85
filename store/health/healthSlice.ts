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
}

const initialState: HealthState = { restoreProgress: null, hasSaveFailed: false };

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
  },
  selectors: {
    selectRestoreProgress: (state) => state.restoreProgress,
    selectIsRestoring: (state) => state.restoreProgress !== null,
    selectHasHealthSaveFailed: (state) => state.hasSaveFailed,
  },
});

export const { restoreProgressChanged, healthSaveFinished } = healthSlice.actions;
export const { selectRestoreProgress, selectIsRestoring, selectHasHealthSaveFailed } =
  healthSlice.selectors;
