import { type CalendarDate } from '@/core/calendar/calendarDate';
import { type Timestamp } from '@/core/calendar/timestamp';
import moment from 'moment';

/** Uses the browser's time zone. */
export function createLocalTimestamp(date: CalendarDate, minuteOfDay: number): Timestamp {
  return moment(date).minutes(minuteOfDay).toISOString(true);
}
