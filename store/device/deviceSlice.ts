import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod/mini';
import { calendarDateSchema } from '@/core/calendar/calendarDate';

export const deviceStateSchema = z.object({
  hasCompletedOnboarding: z.boolean(),
  /** Changes with each write of the training data. */
  trainingRevision: z.nullable(z.string()),
  /** The last `trainingRevision` that the watch acknowledged. */
  watchRevision: z.nullable(z.string()),
  /** When the runner last accepted or dismissed the offer to rebuild the plan. */
  rebuildAnswerDate: z.nullable(calendarDateSchema),
});

/** Stored state that belongs to this device and is never synced. */
export type DeviceState = z.infer<typeof deviceStateSchema>;

const initialState: DeviceState = {
  hasCompletedOnboarding: false,
  trainingRevision: null,
  watchRevision: null,
  rebuildAnswerDate: null,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: { deviceStateChanged: (_state, action: PayloadAction<DeviceState>) => action.payload },
  selectors: { selectHasCompletedOnboarding: (state) => state.hasCompletedOnboarding },
});

export const { deviceStateChanged } = deviceSlice.actions;
export const { selectHasCompletedOnboarding } = deviceSlice.selectors;
