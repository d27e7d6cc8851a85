import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { type PaceUpdate, shouldOfferUpdate } from '@/core/pace/paceUpdate';
import { type RootState } from '@/store/createStore';
import { selectFiveKSeconds, selectTraining } from '@/store/training/trainingSlice';

interface PaceUpdateState {
  unanswered: PaceUpdate | null;
  /** The prompt was closed without an answer. It opens again on the next launch. */
  isPostponed: boolean;
}

const initialState: PaceUpdateState = { unanswered: null, isPostponed: false };

export const paceUpdateSlice = createSlice({
  name: 'paceUpdate',
  initialState,
  reducers: {
    paceUpdateChanged: (_state, action: PayloadAction<PaceUpdate | null>) => ({
      unanswered: action.payload,
      isPostponed: false,
    }),
    paceUpdatePostponed: (state) => ({ ...state, isPostponed: true }),
    paceUpdateReopened: (state) => ({ ...state, isPostponed: false }),
  },
  selectors: { selectIsPaceUpdatePostponed: (state) => state.isPostponed },
});

export const { paceUpdateChanged, paceUpdatePostponed, paceUpdateReopened } =
  paceUpdateSlice.actions;
export const { selectIsPaceUpdatePostponed } = paceUpdateSlice.selectors;

/** Returns null when the update's run is deleted, or when it no longer improves on the 5K time. */
export function selectPendingPaceUpdate(state: RootState): PaceUpdate | null {
  const update = state.paceUpdate.unanswered;
  if (!update || selectTraining(state).deletedRunIds.includes(update.runId)) return null;
  return shouldOfferUpdate(update, selectFiveKSeconds(state)) ? update : null;
}
