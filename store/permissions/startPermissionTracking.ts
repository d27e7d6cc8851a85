import { type Unsubscribe } from '@/services/Unsubscribe';
import { type ListenerContext } from '@/store/listeners/ListenerContext';
import { startBackgroundTask } from '@/store/listeners/startBackgroundTask';
import { refreshPermission } from './permissionThunks';

/** Permissions change in other apps, so they are read again on each return to the foreground. */
export function startPermissionTracking(context: ListenerContext): Unsubscribe[] {
  return [
    ...startBackgroundTask(context, { thunk: refreshPermission('healthStore') }),
    ...startBackgroundTask(context, { thunk: refreshPermission('notifier') }),
  ];
}
