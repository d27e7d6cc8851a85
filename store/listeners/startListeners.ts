import { type Unsubscribe } from '@/services/Unsubscribe';
import { startDateTracking } from '@/store/calendar/startDateTracking';
import { startHealthSync } from '@/store/health/startHealthSync';
import { startPermissionTracking } from '@/store/permissions/startPermissionTracking';
import { startReminderSync } from '@/store/reminders/startReminderSync';
import { startRunRefresh } from '@/store/runs/startRunRefresh';
import { startSiriSchedule } from '@/store/siri/startSiriSchedule';
import { startCloudSync } from '@/store/sync/startCloudSync';
import { startHabitRollover } from '@/store/training/startHabitRollover';
import { startRequestExpiry } from '@/store/watch/startRequestExpiry';
import { startWatchSync } from '@/store/watch/startWatchSync';
import { type ListenerContext } from './ListenerContext';

/** Starts every background task. Call it after the stored data has loaded. */
export function startListeners(context: ListenerContext): Unsubscribe {
  const subscriptions = [
    ...startDateTracking(context),
    ...startHealthSync(context),
    ...startPermissionTracking(context),
    ...startRunRefresh(context),
    ...startHabitRollover(context),
    ...startSiriSchedule(context),
    ...startReminderSync(context),
    ...startRequestExpiry(context),
    ...startWatchSync(context),
    ...startCloudSync(context),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
