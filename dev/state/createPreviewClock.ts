import moment from 'moment';
import * as z from 'zod/mini';
import { type CalendarDate } from '@/core/calendar/calendarDate';
import { type TimeOfDay, type Timestamp } from '@/core/calendar/timestamp';
import { type Clock } from '@/services/clock/Clock';
import { createObservable, type Observable } from './observable';
import { createStoredObservable } from './storage';

const POLL_INTERVAL_MS = 1000;

/** The time of both devices: the real time plus a stored offset. */
export interface PreviewClock extends Clock {
  /** The start of the current minute. */
  minute: Observable<Timestamp>;
  getEpochMs(): number;
  advanceTime(durationMs: number): void;
  setDate(date: CalendarDate): void;
  setTime(time: TimeOfDay): void;
}

export function createPreviewClock(): PreviewClock {
  const offsetMs = createStoredObservable('clockOffsetMs', z.number(), 0);
  const minute = createObservable(getMinute());

  function getEpochMs(): number {
    return Date.now() + offsetMs.getValue();
  }

  function getMinute(): Timestamp {
    return moment(getEpochMs()).startOf('minute').toISOString(true);
  }

  function advanceTime(durationMs: number): void {
    offsetMs.setValue(offsetMs.getValue() + durationMs);
    minute.setValue(getMinute());
  }

  setInterval(() => minute.setValue(getMinute()), POLL_INTERVAL_MS);
  return {
    minute,
    getEpochMs,
    advanceTime,
    getNow: () => moment(getEpochMs()).toISOString(true),
    subscribeToMinutes: minute.addListener,
    setDate(date) {
      const now = moment(getEpochMs());
      advanceTime(moment(`${date}T${now.format(moment.HTML5_FMT.TIME_MS)}`).diff(now));
    },
    setTime(time) {
      const now = moment(getEpochMs());
      advanceTime(moment(`${now.format(moment.HTML5_FMT.DATE)}T${time}`).diff(now));
    },
  };
}
