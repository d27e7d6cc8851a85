import { type Reminder } from '@/core/reminders/listReminders';
import { createFakeNotifier, type FakeNotifier } from '@/dev/fakes/createFakeNotifier';
import { createObservable, type Observable } from '@/dev/state/observable';

export interface PreviewNotifier extends FakeNotifier {
  reminders: Observable<Reminder[]>;
}

export function createPreviewNotifier(): PreviewNotifier {
  const notifier = createFakeNotifier();
  const reminders = createObservable<Reminder[]>([]);

  function publishReminders(): void {
    reminders.setValue(notifier.listPendingReminders());
  }

  return {
    ...notifier,
    reminders,
    scheduleReminder: (...reminder) =>
      notifier.scheduleReminder(...reminder).finally(publishReminders),
    cancelReminder: (sessionId) => notifier.cancelReminder(sessionId).finally(publishReminders),
    cancelAllReminders: () => notifier.cancelAllReminders().finally(publishReminders),
  };
}
