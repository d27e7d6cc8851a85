import { type ReactElement } from 'react';
import { Notice } from '@/components/Notice';
import { type CalendarDate } from '@/core/calendar/calendarDate';
import { formatDate, formatWeekday } from '@/core/format/date';
import { type Program } from '@/core/plan/schema';
import { isRaceGoal } from '@/core/plan/weekCalendar';
import { canKeepRaceDate } from '@/core/planFile/adoptPlan';
import { type SharedPlan } from '@/core/planFile/schema';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n';
import { selectToday } from '@/store/calendar/calendarSlice';
import { colors } from '@/theme/colors';

interface DateNoticeProps {
  sharedPlan: SharedPlan;
  /** The result of adopting `sharedPlan`. */
  program: Program;
}

/** Returns null when the whole plan starts today on its own dates. */
function describeDates(
  { sharedPlan, program: { goal, plan } }: DateNoticeProps,
  today: CalendarDate,
): { title: string; message: string } | null {
  const pastSessionCount = sharedPlan.sessions.length - plan.sessions.length;
  if (pastSessionCount > 0) {
    return {
      title: getText('importPlan.pastSessions.title', { count: pastSessionCount }),
      message: getText('importPlan.pastSessions.message'),
    };
  }
  if (plan.startDate > today) {
    const date = formatDate(plan.startDate, 'monthDay');
    return {
      title: getText('importPlan.laterStart.title', { date }),
      message: getText('importPlan.laterStart.message'),
    };
  }
  const title = getText('importPlan.startsToday.title');
  const weekday = formatWeekday(goal.longRunDay);
  if (!isRaceGoal(goal)) {
    return { title, message: getText('importPlan.startsToday.habit', { weekday }) };
  }
  if (goal.raceDate === sharedPlan.goal.raceDate) return null;
  const reason = canKeepRaceDate(sharedPlan, today) ? 'race' : 'pastRace';
  const date = formatDate(goal.raceDate, 'weekdayMonthDay');
  return { title, message: getText(`importPlan.startsToday.${reason}`, { date }) };
}

/** Says what an import does to the dates of a shared plan. */
export function DateNotice(props: DateNoticeProps): ReactElement | null {
  const text = describeDates(props, useAppSelector(selectToday));
  return text && <Notice icon="calendar" color={colors.rest} {...text} />;
}
