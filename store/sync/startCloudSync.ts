import { isFreshInstall } from '@/core/sync/trainingData';
import { getText } from '@/i18n';
import { type Unsubscribe } from '@/services/Unsubscribe';
import { createSerialTask } from '@/store/listeners/createSerialTask';
import { type ListenerContext } from '@/store/listeners/ListenerContext';
import { subscribeToSelector } from '@/store/listeners/subscribeToSelector';
import { toastShown } from '@/store/toast/toastSlice';
import { selectTraining } from '@/store/training/trainingSlice';
import { createRetryTimer } from './createRetryTimer';
import { accountChanged, quotaExceeded, selectIsAccountUnconfirmed } from './syncSlice';
import { saveSyncState } from './syncStorage';
import { syncWithCloud } from './syncWithCloud';

/** Syncs at launch, on foreground, after each local or remote change, and again after a failure. */
export function startCloudSync({ store, services }: ListenerContext): Unsubscribe[] {
  const { planSync, system } = services;
  const requestSync = createSerialTask(runSync, system.logError);
  const requestSave = createSerialTask(() => store.dispatch(saveSyncState()), system.logError);
  const retryTimer = createRetryTimer(requestSync);

  async function runSync(): Promise<void> {
    const outcome = await store.dispatch(syncWithCloud());
    if (outcome === 'retrying') retryTimer.scheduleRetry();
    else retryTimer.resetBackoff();
    requestSave();
  }

  function handleAccountChange(): void {
    // A fresh install has nothing to upload or to lose, so it needs no confirmation.
    if (!isFreshInstall(selectTraining(store.getState()))) {
      store.dispatch(accountChanged());
      store.dispatch(toastShown(getText('sync.accountChangedToast')));
    }
    requestSync();
  }

  const eventHandlers = {
    changed: requestSync,
    quotaExceeded: (): unknown => store.dispatch(quotaExceeded()),
    accountChanged: handleAccountChange,
  };

  requestSync();
  return [
    subscribeToSelector(store, selectTraining, requestSync),
    subscribeToSelector(store, selectIsAccountUnconfirmed, requestSync),
    subscribeToSelector(store, selectIsAccountUnconfirmed, requestSave),
    system.subscribeToForeground(requestSync),
    planSync.subscribeToEvents((event) => eventHandlers[event]()),
    retryTimer.stopTimer,
  ];
}
