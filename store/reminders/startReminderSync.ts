import differenceWith from 'lodash/differenceWith';
import isEqual from 'lodash/isEqual';
import { listReminders, type Reminder } from '@/core/reminders/listReminders';
import { type Notifier } from '@/services/notifier/Notifier';
import { type Unsubscribe } from '@/services/Unsubscribe';
import { createSerialTask } from '@/store/listeners/createSerialTask';
import { type ListenerContext } from '@/store/listeners/ListenerContext';
import { subscribeToSelector } from '@/store/listeners/subscribeToSelector';
import { selectNotificationPermission } from '@/store/permissions/permissionsSlice';
import { attemptAction } from '@/store/toast/attemptAction';
import { selectTraining } from '@/store/training/trainingSlice';
import { withTimeout } from '@/store/withTimeout';

/** Makes `expected` the pending reminders. A null `scheduled` means that those are unknown. */
async function replaceReminders(
  notifier: Notifier,
  scheduled: Reminder[] | null,
  expected: Reminder[],
): Promise<void> {
  if (scheduled === null) await notifier.cancelAllReminders();
  for (const { sessionId } of differenceWith(scheduled, expected, isEqual)) {
    await notifier.cancelReminder(sessionId);
  }
  for (const { sessionId, date, time, title } of differenceWith(
    expected,
    scheduled ?? [],
    isEqual,
  )) {
    if ((await notifier.scheduleReminder(sessionId, date, time, title)) === 'denied') return;
  }
}

/** Keeps the pending reminders equal to those that the plan and the settings call for. */
export function startReminderSync({ store, services }: ListenerContext): Unsubscribe[] {
  const { clock, notifier, system } = services;
  let scheduled: Reminder[] | null = null;

  async function updateReminders(): Promise<void> {
    const state = store.getState();
    if (selectNotificationPermission(state) !== 'granted') {
      scheduled = null;
      return;
    }
    const expected = listReminders(selectTraining(state), clock.getNow());
    const isUpdated = await store.dispatch(
      attemptAction(
        () => withTimeout(replaceReminders(notifier, scheduled, expected)),
        'reminders.updateFailed',
      ),
    );
    scheduled = isUpdated ? expected : null;
  }

  const requestUpdate = createSerialTask(updateReminders, system.logError);
  requestUpdate();
  return [
    subscribeToSelector(store, selectTraining, requestUpdate),
    subscribeToSelector(store, selectNotificationPermission, requestUpdate),
    system.subscribeToForeground(requestUpdate),
  ];
}
