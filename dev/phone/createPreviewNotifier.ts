import {
  createFakeNotifier,
  type FakeNotifier,
  type PendingReminder,
} from '@/dev/fakes/createFakeNotifier';
import { createObservable, type Observable } from '@/dev/state/observable';

export interface PreviewNotifier extends FakeNotifier {
  reminders: Observable<PendingReminder[]>;
}

export function createPreviewNotifier(): PreviewNotifier {
  const notifier = createFakeNotifier();
  const reminders = createObservable<PendingReminder[]>([]);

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
