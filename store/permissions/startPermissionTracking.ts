import { type Unsubscribe } from '@/services/Unsubscribe';
import { type ListenerContext } from '@/store/listeners/ListenerContext';
import { refreshPermission } from './permissionThunks';

/** Permissions change in other apps, so they are read again on each return to the foreground. */
export function startPermissionTracking({ store, services }: ListenerContext): Unsubscribe[] {
  function refreshPermissions(): void {
    store.dispatch(refreshPermission('healthStore'));
    store.dispatch(refreshPermission('notifier'));
  }
  refreshPermissions();
  return [services.system.subscribeToForeground(refreshPermissions)];
}
