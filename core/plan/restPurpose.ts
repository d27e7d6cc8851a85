import { addDays, type CalendarDate } from '@/core/calendar/calendarDate';
import { getText } from '@/i18n';
import { type Program, type Session } from './schema';
import { needsRecovery } from './sessionKinds';
import { translatePurpose } from './sessionPurpose';
import { getWeekIndex, getWeekPhase } from './weekCalendar';

/** Returns the "why today" text of a day without a session. */
export function getRestDayPurpose({ goal, plan }: Program, today: CalendarDate): string {
  function findSession(dayOffset: number, status: Session['status']): Session | undefined {
    const date = addDays(today, dayOffset);
    return plan.sessions.find((session) => session.date === date && session.status === status);
  }
  const previousSession = findSession(-1, 'done');
  const nextSession = findSession(1, 'planned');

  if (nextSession?.kind === 'race') return getText('purpose.rest.beforeRace');
  if (previousSession?.kind === 'long') return getText('purpose.rest.afterLong');
  if (previousSession && needsRecovery(previousSession)) return getText('purpose.rest.afterHard');
  if (nextSession?.kind === 'long') return getText('purpose.rest.beforeLong');

  const calendar = { goal, startDate: plan.startDate };
  const phase = getWeekPhase(calendar, getWeekIndex(calendar, today));
  return translatePurpose(`purpose.rest.${phase}`, goal.type);
}
