import { type WatchPairing } from '@/services/watchLink/WatchLink';
import { type RootState } from '@/store/createStore';
import { selectWatchPairing } from './watchSlice';

/** Why this device cannot start a workout. */
export type NoWatchReason = Exclude<WatchPairing, 'installed'>;

export type WatchStatus = NoWatchReason | 'pending' | 'synced';

export function selectNoWatchReason(state: RootState): NoWatchReason | null {
  const pairing = selectWatchPairing(state);
  return pairing === 'installed' ? null : pairing;
}

export function selectWatchStatus(state: RootState): WatchStatus {
  const { trainingRevision, watchRevision } = state.device;
  return selectNoWatchReason(state) ?? (watchRevision === trainingRevision ? 'synced' : 'pending');
}
