import { type CalendarDate } from '@/core/calendar/calendarDate';
import { type TimeOfDay } from '@/core/calendar/timestamp';
import { type Permission } from '@/services/Permission';
import { type Unsubscribe } from '@/services/Unsubscribe';

/** Local notifications. A session has at most one reminder, and its id is the session's. */
export interface Notifier {
  getPermission(): Promise<Permission>;
  requestPermission(): Promise<void>;
  /** Replaces the session's pending reminder, if it has one. */
  scheduleReminder(
    sessionId: string,
    date: CalendarDate,
    time: TimeOfDay,
    title: string,
  ): Promise<'scheduled' | 'denied'>;
  /** Returns the id of each pending reminder. */
  listReminderIds(): Promise<string[]>;
  cancelReminder(sessionId: string): Promise<void>;
  cancelAllReminders(): Promise<void>;
  /** Also reports the tap that launched the app. */
  subscribeToTaps(listener: (sessionId: string) => void): Unsubscribe;
}
