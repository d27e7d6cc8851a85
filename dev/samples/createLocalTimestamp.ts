import moment from 'moment';
import { type CalendarDate } from '@/core/calendar/calendarDate';
import { type Timestamp } from '@/core/calendar/timestamp';

/** Uses the browser's time zone. */
export function createLocalTimestamp(date: CalendarDate, minuteOfDay: number): Timestamp {
  return moment(date).minutes(minuteOfDay).toISOString(true);
}
