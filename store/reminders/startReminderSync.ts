import difference from 'lodash/difference';
import differenceWith from 'lodash/differenceWith';
import isEqual from 'lodash/isEqual';
import { listReminders, type Reminder } from '@/core/reminders/listReminders';
import { type Notifier } from '@/services/notifier/Notifier';
import { type Unsubscribe } from '@/services/Unsubscribe';
import { withTimeout } from '@/services/withTimeout';
import { type ListenerContext } from '@/store/listeners/ListenerContext';
import { startBackgroundTask } from '@/store/listeners/startBackgroundTask';
import { selectNotificationPermission } from '@/store/permissions/permissionsSlice';
import { createFailureReporter } from '@/store/toast/createFailureReporter';
import { selectTraining } from '@/store/training/trainingSlice';

/** Leaves the others pending, so that they survive a failure or a suspension of the app. */
async function cancelUnexpectedReminders(notifier: Notifier, expected: Reminder[]): Promise<void> {
  if (expected.length === 0) return withTimeout(notifier.cancelAllReminders());
  const pendingIds = await withTimeout(notifier.listReminderIds());
  const expectedIds = expected.map(({ sessionId }) => sessionId);
  for (const sessionId of difference(pendingIds, expectedIds)) {
    await withTimeout(notifier.cancelReminder(sessionId));
  }
}

/** Keeps the pending reminders equal to those that the plan and the settings require. */
export function startReminderSync(context: ListenerContext): Unsubscribe[] {
  const { store, services } = context;
  const { clock, notifier } = services;
  // Empty unless the last update was completed.
  let scheduled: Reminder[] = [];

  async function updateReminders(): Promise<void> {
    const state = store.getState();
    const permission = selectNotificationPermission(state);
    if (permission === null) return;
    const expected = listReminders(selectTraining(state), clock.getNow());
    const changed = differenceWith(expected, scheduled, isEqual);
    scheduled = [];
    await cancelUnexpectedReminders(notifier, expected);
    if (permission !== 'granted') return;
    for (const { sessionId, date, time, title } of changed) {
      const result = await withTimeout(notifier.scheduleReminder(sessionId, date, time, title));
      if (result === 'denied') return;
    }
    scheduled = expected;
  }

  return startBackgroundTask(context, {
    thunk: updateReminders,
    selectors: [selectTraining, selectNotificationPermission],
    onSettled: createFailureReporter(store, 'reminders.updateFailed'),
  });
}
