import { type Unsubscribe } from '@/services/Unsubscribe';
import { createSerialTask } from '@/store/listeners/createSerialTask';
import { type ListenerContext } from '@/store/listeners/ListenerContext';
import { subscribeToSelector } from '@/store/listeners/subscribeToSelector';
import { selectHealthPermission } from '@/store/permissions/permissionsSlice';
import { selectRunCount } from '@/store/runs/runsSlice';
import { selectHealthRetryCount } from './healthSlice';
import { restoreRunsFromHealth } from './restoreRunsFromHealth';
import { saveRunsToHealth } from './saveRunsToHealth';

/** Keeps the runs in the app and in Health alike. The first read of the permission starts it. */
export function startHealthSync({ store, services }: ListenerContext): Unsubscribe[] {
  const { logError, subscribeToForeground } = services.system;
  const requestSave = createSerialTask(() => store.dispatch(saveRunsToHealth()), logError);
  const requestRestore = createSerialTask(() => store.dispatch(restoreRunsFromHealth()), logError);
  function requestSync(): void {
    requestSave();
    requestRestore();
  }
  return [
    subscribeToSelector(store, selectHealthPermission, requestSync),
    subscribeToForeground(requestSync),
    subscribeToSelector(store, selectRunCount, requestSave),
    subscribeToSelector(store, selectHealthRetryCount, requestSave),
  ];
}
