import { type CalendarDate } from '@/core/calendar/calendarDate';
import { type TimeOfDay } from '@/core/calendar/timestamp';
import { type Notifier } from '@/services/notifier/Notifier';
import { type Permission } from '@/services/Permission';
import { createEmitter } from './createEmitter';
import { createFakePermission, type FakePermission } from './createFakePermission';

export interface PendingReminder {
  sessionId: string;
  date: CalendarDate;
  time: TimeOfDay;
  title: string;
}

export interface FakeNotifier extends Notifier, FakePermission {
  listPendingReminders(): PendingReminder[];
  tapReminder(sessionId: string): void;
}

export function createFakeNotifier(initialPermission: Permission = 'granted'): FakeNotifier {
  const permission = createFakePermission(initialPermission);
  const reminders = new Map<string, PendingReminder>();
  const taps = createEmitter<string>();
  return {
    ...permission,
    async scheduleReminder(sessionId, date, time, title) {
      if ((await permission.getPermission()) !== 'granted') return 'denied';
      reminders.set(sessionId, { sessionId, date, time, title });
      return 'scheduled';
    },
    async cancelReminder(sessionId) {
      reminders.delete(sessionId);
    },
    cancelAllReminders: async () => reminders.clear(),
    subscribeToTaps: taps.addListener,
    listPendingReminders: () => [...reminders.values()],
    tapReminder: taps.notifyListeners,
  };
}
