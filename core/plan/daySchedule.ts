import { type CalendarDate } from '@/core/calendar/calendarDate';
import { type Plan, type Session } from './schema';

export type DaySchedule =
  | { type: 'session'; session: Session }
  | { type: 'rest'; nextSession: Session }
  | { type: 'finished' };

/** A skipped session leaves a rest day. */
export function getDaySchedule({ sessions }: Plan, today: CalendarDate): DaySchedule {
  const nextSession = sessions.find(({ date, status }) => date >= today && status === 'planned');
  // A merge can put two sessions on one date. The one that is still to be run takes precedence.
  if (nextSession?.date === today) return { type: 'session', session: nextSession };

  const doneSession = sessions.find(({ date, status }) => date === today && status === 'done');
  if (doneSession) return { type: 'session', session: doneSession };

  return nextSession ? { type: 'rest', nextSession } : { type: 'finished' };
}
