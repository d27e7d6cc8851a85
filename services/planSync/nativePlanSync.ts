import {
  CloudKVChangeReason,
  CloudKVStorage,
  CloudStorage,
  CloudStorageError,
  CloudStorageErrorCode,
} from 'react-native-cloud-storage';
import { type PlanSync, type PlanSyncEvent } from './PlanSync';

/** The watch app reads the same key. */
const DOCUMENT_KEY = 'trainingData';

const EVENTS_BY_REASON: Record<CloudKVChangeReason, PlanSyncEvent> = {
  [CloudKVChangeReason.ServerChange]: 'changed',
  [CloudKVChangeReason.InitialSync]: 'changed',
  [CloudKVChangeReason.QuotaViolation]: 'quotaExceeded',
  [CloudKVChangeReason.AccountChange]: 'accountChanged',
};

function isQuotaError(error: unknown): boolean {
  return (
    error instanceof CloudStorageError && error.code === CloudStorageErrorCode.KV_QUOTA_EXCEEDED
  );
}

/** Uses iCloud key-value storage, where a write is local and the system uploads it later. */
export function createNativePlanSync(): PlanSync {
  const listeners = new Set<(event: PlanSyncEvent) => void>();
  // iCloud reports an account change only once, which can be before the store has loaded.
  const undeliveredEvents: PlanSyncEvent[] = [];

  function emitEvent(event: PlanSyncEvent): void {
    if (listeners.size === 0) undeliveredEvents.push(event);
    listeners.forEach((listener) => listener(event));
  }

  CloudKVStorage.subscribeToExternalChanges(({ reason }) => emitEvent(EVENTS_BY_REASON[reason]));
  CloudStorage.getDefaultInstance().subscribeToCloudAvailability(() => emitEvent('changed'));

  return {
    getStatus: async () => ((await CloudStorage.isCloudAvailable()) ? 'available' : 'signedOut'),
    async pullPlan() {
      const isSynchronized = await CloudKVStorage.sync();
      if (!isSynchronized) throw new Error('CloudKVStorage.sync returned false');
      // The native module resolves with undefined for a missing key.
      return (await CloudKVStorage.getItem(DOCUMENT_KEY)) ?? null;
    },
    async pushPlan(text) {
      try {
        await CloudKVStorage.setItem(DOCUMENT_KEY, text);
        return 'accepted';
      } catch (error) {
        if (isQuotaError(error)) return 'quotaExceeded';
        throw error;
      }
    },
    subscribeToEvents(listener) {
      listeners.add(listener);
      undeliveredEvents.splice(0).forEach((event) => listener(event));
      return () => listeners.delete(listener);
    },
  };
}
