import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { type WatchPairing } from '@/services/watchLink/WatchLink';

export type RequestStatus = 'sending' | 'sent' | 'queued' | 'failed';

interface WorkoutRequest {
  /** The session's id, or the kind of a workout outside the plan. */
  workoutKey: string;
  status: RequestStatus;
}

interface WatchLinkState {
  /** Null until the link has answered. */
  pairing: WatchPairing | null;
  /** The last workout that the runner sent to the watch. */
  request: WorkoutRequest | null;
}

const initialState: WatchLinkState = { pairing: null, request: null };

export const watchSlice = createSlice({
  name: 'watch',
  initialState,
  reducers: {
    pairingRead(state, action: PayloadAction<WatchPairing>) {
      state.pairing = action.payload;
    },
    workoutRequestChanged(state, action: PayloadAction<WorkoutRequest | null>) {
      state.request = action.payload;
    },
  },
  selectors: {
    selectWatchPairing: (state) => state.pairing,
    selectRequestStatus: ({ request }, workoutKey: string) =>
      request?.workoutKey === workoutKey ? request.status : null,
  },
});

export const { pairingRead, workoutRequestChanged } = watchSlice.actions;
export const { selectWatchPairing, selectRequestStatus } = watchSlice.selectors;
