import { addDays, type CalendarDate } from '@/core/calendar/calendarDate';
import { translate } from '@/i18n';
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

  if (nextSession?.kind === 'race') return translate('purpose.rest.beforeRace');
  if (previousSession?.kind === 'long') return translate('purpose.rest.afterLong');
  if (previousSession && needsRecovery(previousSession)) return translate('purpose.rest.afterHard');
  if (nextSession?.kind === 'long') return translate('purpose.rest.beforeLong');

  const calendar = { goal, startDate: plan.startDate };
  const phase = getWeekPhase(calendar, getWeekIndex(calendar, today));
  return translatePurpose(`purpose.rest.${phase}`, goal.type);
}
