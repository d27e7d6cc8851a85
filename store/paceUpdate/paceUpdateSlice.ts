import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { type PaceUpdate, shouldOfferUpdate } from '@/core/pace/paceUpdate';
import { type RootState } from '@/store/createStore';
import { selectFiveKSeconds, selectTraining } from '@/store/training/trainingSlice';

const initialState: { unanswered: PaceUpdate | null } = { unanswered: null };

export const paceUpdateSlice = createSlice({
  name: 'paceUpdate',
  initialState,
  reducers: {
    paceUpdateChanged: (_state, action: PayloadAction<PaceUpdate | null>) => ({
      unanswered: action.payload,
    }),
  },
});

export const { paceUpdateChanged } = paceUpdateSlice.actions;

/** An update is withdrawn when its run is deleted, or when the 5K time has overtaken it. */
export function selectPendingPaceUpdate(state: RootState): PaceUpdate | null {
  const update = state.paceUpdate.unanswered;
  if (!update || selectTraining(state).deletedRunIds.includes(update.runId)) return null;
  return shouldOfferUpdate(update, selectFiveKSeconds(state)) ? update : null;
}
