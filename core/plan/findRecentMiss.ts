import { type CalendarDate, countDaysBetween, DAYS_PER_WEEK } from '@/core/calendar/calendarDate';
import { isTrainingBreak } from './recentTraining';
import { type Plan, type Session } from './schema';
import { getSessionStatus } from './sessionStatus';

/** A missed session is not offered after a training break, or when only the race remains. */
function canRescheduleMiss({ sessions, startDate }: Plan, today: CalendarDate): boolean {
  const lastActiveDate = sessions.findLast(({ status }) => status === 'done')?.date ?? startDate;
  const nextSession = sessions.find((session) => getSessionStatus(session, today) === 'planned');
  return !isTrainingBreak(lastActiveDate, today) && nextSession?.kind !== 'race';
}

/** Returns the latest session if it was missed less than a week ago and nothing was done since. */
export function findRecentMiss(plan: Plan, today: CalendarDate): Session | null {
  if (!canRescheduleMiss(plan, today)) return null;
  const latestSession = plan.sessions.findLast(
    (session) => session.date <= today && getSessionStatus(session, today) !== 'planned',
  );
  if (!latestSession || getSessionStatus(latestSession, today) !== 'missed') return null;
  return countDaysBetween(latestSession.date, today) < DAYS_PER_WEEK ? latestSession : null;
}
