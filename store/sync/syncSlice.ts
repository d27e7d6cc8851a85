import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod/mini';
import { type Timestamp, timestampSchema } from '@/core/calendar/timestamp';

export const storedSyncStateSchema = z.object({
  lastSyncAt: z.nullable(timestampSchema),
  /** True from a change of iCloud account until the runner agrees to sync with the new one. */
  isAccountUnconfirmed: z.boolean(),
});

type StoredSyncState = z.infer<typeof storedSyncStateSchema>;

/** How an attempt to sync ended. */
export type SyncOutcome =
  'synced' | 'retrying' | 'signedOut' | 'quotaExceeded' | 'newerVersion' | 'accountChanged';

export type SyncStatus = SyncOutcome | 'syncing';

const initialState: StoredSyncState & { status: SyncStatus } = {
  status: 'syncing',
  lastSyncAt: null,
  isAccountUnconfirmed: false,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStateLoaded: (state, action: PayloadAction<StoredSyncState>) => ({
      ...state,
      ...action.payload,
    }),
    syncStarted(state) {
      // Otherwise a cloud that never answers would appear to be syncing most of the time.
      if (state.status !== 'retrying') state.status = 'syncing';
    },
    syncEnded(state, { payload }: PayloadAction<{ outcome: SyncOutcome; now: Timestamp }>) {
      // iCloud can reject a write that it had accepted before the attempt has ended.
      if (state.status === 'quotaExceeded') return;
      state.status = payload.outcome;
      if (payload.outcome === 'synced') state.lastSyncAt = payload.now;
    },
    quotaExceeded(state) {
      state.status = 'quotaExceeded';
    },
    accountChanged(state) {
      state.isAccountUnconfirmed = true;
      state.lastSyncAt = null;
    },
    accountConfirmed(state) {
      state.isAccountUnconfirmed = false;
    },
  },
  selectors: {
    selectSyncStatus: (state) => state.status,
    selectLastSyncAt: (state) => state.lastSyncAt,
    selectIsAccountUnconfirmed: (state) => state.isAccountUnconfirmed,
  },
});

export const {
  syncStateLoaded,
  syncStarted,
  syncEnded,
  quotaExceeded,
  accountChanged,
  accountConfirmed,
} = syncSlice.actions;
export const { selectSyncStatus, selectLastSyncAt, selectIsAccountUnconfirmed } =
  syncSlice.selectors;
