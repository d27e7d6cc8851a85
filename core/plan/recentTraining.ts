import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import { addDays, type CalendarDate } from '@/core/calendar/calendarDate';
import { estimateWorkout } from '@/core/workout/estimates';
import { RECENT_DAY_COUNT } from './runLimits';
import { type Goal, type Program, type Session } from './schema';
import { isFullWeek, isTrainingRun } from './sessionKinds';

/** After this many days without a run, the runner's fitness no longer matches the plan. */
export const BREAK_DAY_COUNT = 14;

/** Trials and the race do not count. Returns 0 when there is no other session. */
export function getLongestSessionM(sessions: Session[], fiveKSeconds: number | null): number {
  const distancesM = sessions
    .filter(isTrainingRun)
    .map((session) => estimateWorkout(session, fiveKSeconds).distanceM);
  return Math.max(0, ...distancesM);
}

export function listFullWeekDistancesM(
  goal: Goal,
  sessions: Session[],
  fiveKSeconds: number | null,
): number[] {
  return Object.values(groupBy(sessions, ({ weekIndex }) => weekIndex))
    .filter((week) => isFullWeek(goal, week))
    .map((week) => sumBy(week, (session) => estimateWorkout(session, fiveKSeconds).distanceM));
}

/** Returns the longest done session of the last 30 days, or the run from before the plan. */
export function getLongestRecentRunM(
  { goal, plan }: Program,
  fiveKSeconds: number | null,
  today: CalendarDate,
): number {
  const windowStartDate = addDays(today, -RECENT_DAY_COUNT);
  const doneSessions = plan.sessions.filter(
    ({ date, status }) => status === 'done' && date >= windowStartDate,
  );
  const beforePlanM = plan.startDate > windowStartDate ? goal.longestRecentRunM : 0;
  return Math.max(getLongestSessionM(doneSessions, fiveKSeconds), beforePlanM);
}
