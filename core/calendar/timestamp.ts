import moment from 'moment';
import * as z from 'zod/mini';
import { type CalendarDate } from './calendarDate';

export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60 * MS_PER_SECOND;

export const timestampSchema = z.iso.datetime({ offset: true });

/**
 * An ISO 8601 instant with the UTC offset of the device that recorded it, such as
 * `2027-02-24T20:00:00.000-05:00`. The offset keeps its local day independent of the reader's zone.
 */
export type Timestamp = string;

export const timeOfDaySchema = z.iso.time({ precision: z.TimePrecision.Minute });

/** A local time as `HH:mm`. */
export type TimeOfDay = string;

export function createTimestamp(epochMs: number, utcOffsetMinutes: number): Timestamp {
  return moment.utc(epochMs).utcOffset(utcOffsetMinutes).toISOString(true);
}

/** The result has the UTC offset that the device's time zone has at `date`. */
export function createLocalTimestamp(date: Date): Timestamp {
  return createTimestamp(date.getTime(), -date.getTimezoneOffset());
}

export function getEpochMs(timestamp: Timestamp): number {
  return Date.parse(timestamp);
}

export function getLocalDate(timestamp: Timestamp): CalendarDate {
  return moment.parseZone(timestamp).format(moment.HTML5_FMT.DATE);
}

export function getLocalTime(timestamp: Timestamp): TimeOfDay {
  return moment.parseZone(timestamp).format(moment.HTML5_FMT.TIME);
}
