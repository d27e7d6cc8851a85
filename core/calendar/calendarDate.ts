import moment, { type Moment } from 'moment';
import * as z from 'zod/mini';

export const calendarDateSchema = z.iso.date();

/** A local day as `YYYY-MM-DD`. String comparison orders these chronologically. */
export type CalendarDate = string;

export const DAYS_PER_WEEK = 7;

/** In the order of a calendar week, from Monday. Sunday is 0. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

/** Returns midnight UTC of `date`. Daylight saving time cannot change the length of a day there. */
export function parseDate(date: CalendarDate): Moment {
  // The built-in parser reads this format as UTC, several times faster than Moment's does.
  return moment.utc(Date.parse(date));
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return parseDate(date).add(dayCount, 'days').format(moment.HTML5_FMT.DATE);
}

export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return parseDate(date).add(monthCount, 'months').format(moment.HTML5_FMT.DATE);
}

/** The result is negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return parseDate(endDate).diff(parseDate(startDate), 'days');
}

export function getLaterDate(left: CalendarDate, right: CalendarDate): CalendarDate {
  return left > right ? left : right;
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: CalendarDate): number {
  return parseDate(date).day();
}

/** Returns the Monday on or before `date`. */
export function getCalendarWeekStart(date: CalendarDate): CalendarDate {
  return parseDate(date).startOf('isoWeek').format(moment.HTML5_FMT.DATE);
}

export function getMonthStart(date: CalendarDate): CalendarDate {
  return parseDate(date).startOf('month').format(moment.HTML5_FMT.DATE);
}
