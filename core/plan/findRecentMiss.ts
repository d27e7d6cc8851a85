import { type CalendarDate, countDaysBetween, DAYS_PER_WEEK } from '@/core/calendar/calendarDate';
import { type Plan, type Session } from './schema';
import { getSessionStatus } from './sessionStatus';

/** Returns the latest session if it was missed less than a week ago and nothing was done since. */
export function findRecentMiss({ sessions }: Plan, today: CalendarDate): Session | null {
  const latestSession = sessions.findLast(
    (session) => session.date <= today && getSessionStatus(session, today) !== 'planned',
  );
  if (!latestSession || getSessionStatus(latestSession, today) !== 'missed') return null;
  return countDaysBetween(latestSession.date, today) < DAYS_PER_WEEK ? latestSession : null;
}
