import moment from 'moment';
import { type CalendarDate, countDaysBetween, parseDate } from '@/core/calendar/calendarDate';
import { type TimeOfDay } from '@/core/calendar/timestamp';
import { getText } from '@/i18n';
import { type format } from '@/i18n/en/format';

export type DateStyle = keyof typeof format.date;

export function formatDate(date: CalendarDate, style: DateStyle): string {
  return parseDate(date).format(getText(`format.date.${style}`));
}

/** Formats as "Feb 8–14", or "Feb 22–Mar 1" across months. */
export function formatDateRange(startDate: CalendarDate, endDate: CalendarDate): string {
  const isSameMonth = parseDate(startDate).isSame(parseDate(endDate), 'month');
  const endStyle = isSameMonth ? 'day' : 'shortMonthDay';
  return `${formatDate(startDate, 'shortMonthDay')}–${formatDate(endDate, endStyle)}`;
}

/** Formats as "Yesterday", "Today", "Tomorrow" or "Sun, Feb 14". */
export function formatRelativeDate(date: CalendarDate, today: CalendarDate): string {
  switch (countDaysBetween(today, date)) {
    case -1:
      return getText('format.yesterday');
    case 0:
      return getText('format.today');
    case 1:
      return getText('format.tomorrow');
    default:
      return formatDate(date, 'shortWeekdayMonthDay');
  }
}

/** Formats as "February", or "December 2026" outside the year of `today`. */
export function formatMonth(date: CalendarDate, today: CalendarDate): string {
  const isThisYear = parseDate(date).isSame(parseDate(today), 'year');
  return formatDate(date, isThisYear ? 'month' : 'monthYear');
}

/** `weekday` is 0 for Sunday through 6 for Saturday. */
export function formatWeekday(weekday: number): string {
  return moment.weekdays(weekday);
}

export function formatWeekdayInitial(weekday: number): string {
  return formatWeekday(weekday).charAt(0);
}

export function formatTimeOfDay(time: TimeOfDay): string {
  return moment.utc(`1970-01-01T${time}`).format(getText('format.timeOfDay'));
}
