import { type Unsubscribe } from '@/services/Unsubscribe';
import { type ListenerContext } from '@/store/listeners/ListenerContext';
import { startBackgroundTask } from '@/store/listeners/startBackgroundTask';
import { selectHealthPermission } from '@/store/permissions/permissionsSlice';
import { selectRunCount } from '@/store/runs/runsSlice';
import {
  healthRestoreSettled,
  healthSaveSettled,
  healthSyncRetried,
  selectHealthRetryCount,
} from './healthSlice';
import { restoreRunsFromHealth } from './restoreRunsFromHealth';
import { saveRunsToHealth } from './saveRunsToHealth';

/** Synchronizes the stored runs with Health. The first read of the permission starts it. */
export function startHealthSync(context: ListenerContext): Unsubscribe[] {
  const { store, services } = context;
  const selectors = [selectHealthPermission, selectHealthRetryCount];
  return [
    // Health is unreadable while the phone is locked, so a failure in the background is expected.
    services.system.subscribeToForeground(() => store.dispatch(healthSyncRetried())),
    ...startBackgroundTask(context, {
      thunk: saveRunsToHealth(),
      selectors: [...selectors, selectRunCount],
      onSettled: (hasFailed) => store.dispatch(healthSaveSettled({ hasFailed })),
    }),
    ...startBackgroundTask(context, {
      thunk: restoreRunsFromHealth(),
      selectors,
      onSettled: (hasFailed) => store.dispatch(healthRestoreSettled({ hasFailed })),
    }),
  ];
}
