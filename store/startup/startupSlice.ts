import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type StartupStatus = 'loading' | 'ready' | 'failed';

const initialState: { status: StartupStatus } = { status: 'loading' };

export const startupSlice = createSlice({
  name: 'startup',
  initialState,
  reducers: {
    startupStatusChanged: (_state, action: PayloadAction<StartupStatus>) => ({
      status: action.payload,
    }),
  },
  selectors: { selectStartupStatus: (state) => state.status },
});

export const { startupStatusChanged } = startupSlice.actions;
export const { selectStartupStatus } = startupSlice.selectors;
