import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { type WatchPairing } from '@/services/watchLink/WatchLink';

interface WatchState {
  /** Null until the link has answered. */
  pairing: WatchPairing | null;
}

const initialState: WatchState = { pairing: null };

export const watchSlice = createSlice({
  name: 'watch',
  initialState,
  reducers: {
    pairingRead(state, action: PayloadAction<WatchPairing>) {
      state.pairing = action.payload;
    },
  },
  selectors: { selectWatchPairing: (state) => state.pairing },
});

export const { pairingRead } = watchSlice.actions;
export const { selectWatchPairing } = watchSlice.selectors;
