import groupBy from 'lodash/groupBy';
import { addDays, type CalendarDate, countDaysBetween } from '@/core/calendar/calendarDate';
import { getLongestSessionM, sumSessionDistancesM } from './planTotals';
import { type Goal, type Program, type Session } from './schema';
import { isFullWeek } from './sessionKinds';

/** After this many days without a run, the runner's fitness no longer matches the plan. */
const TRAINING_BREAK_DAY_COUNT = 14;

/** A run counts toward the runner's longest recent run for this many days. */
export const RECENT_DAY_COUNT = 30;

export function isTrainingBreak(lastActiveDate: CalendarDate, today: CalendarDate): boolean {
  return countDaysBetween(lastActiveDate, today) >= TRAINING_BREAK_DAY_COUNT;
}

/** Returns the earliest date on which a run counts as recent. */
export function getRecentStartDate(today: CalendarDate): CalendarDate {
  return addDays(today, -RECENT_DAY_COUNT);
}

export function listFullWeekDistancesM(
  goal: Goal,
  sessions: Session[],
  fiveKSeconds: number | null,
): number[] {
  return Object.values(groupBy(sessions, ({ weekIndex }) => weekIndex))
    .filter((week) => isFullWeek(goal, week))
    .map((week) => sumSessionDistancesM(week, fiveKSeconds));
}

/** Returns the longest done session of the last 30 days, or the run from before the plan. */
export function getLongestRecentRunM(
  { goal, plan }: Program,
  fiveKSeconds: number | null,
  today: CalendarDate,
): number {
  const recentStartDate = getRecentStartDate(today);
  const doneSessions = plan.sessions.filter(
    ({ date, status }) => status === 'done' && date >= recentStartDate,
  );
  const beforePlanM = plan.startDate > recentStartDate ? goal.longestRecentRunM : 0;
  return Math.max(getLongestSessionM(doneSessions, fiveKSeconds), beforePlanM);
}
