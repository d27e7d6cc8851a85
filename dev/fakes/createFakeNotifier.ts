import { type Reminder } from '@/core/reminders/listReminders';
import { type Notifier } from '@/services/notifier/Notifier';
import { type Permission } from '@/services/Permission';
import { createEmitter } from './createEmitter';
import { createFakePermission, type FakePermission } from './createFakePermission';

export interface FakeNotifier extends Notifier, FakePermission {
  listPendingReminders(): Reminder[];
  tapReminder(sessionId: string): void;
}

export function createFakeNotifier(initialPermission: Permission = 'granted'): FakeNotifier {
  const permission = createFakePermission(initialPermission);
  const reminders = new Map<string, Reminder>();
  const taps = createEmitter<string>();
  return {
    ...permission,
    async scheduleReminder(sessionId, date, time, title) {
      if ((await permission.getPermission()) !== 'granted') return 'denied';
      reminders.set(sessionId, { sessionId, date, time, title });
      return 'scheduled';
    },
    listReminderIds: async () => [...reminders.keys()],
    async cancelReminder(sessionId) {
      reminders.delete(sessionId);
    },
    cancelAllReminders: async () => reminders.clear(),
    subscribeToTaps: taps.addListener,
    listPendingReminders: () => [...reminders.values()],
    tapReminder: taps.notifyListeners,
  };
}
