import { addDays, DAYS_PER_WEEK } from '@/core/calendar/calendarDate';
import { estimateWorkout } from '@/core/workout/estimates';
import { MIN_LONGEST_RUN_M } from './goalLimits';
import { type Plan } from './schema';
import { isTrainingRun } from './sessionKinds';

/** No session is shorter, and a session of this duration is safe for every runner. */
export const MIN_SESSION_DURATION_S = 15 * 60;

const MAX_RUN_GROWTH_FRACTION = 0.1;
const MAX_RUN_GROWTH_M = 1000;

/** Returns the longest run that may follow a month whose longest was `longestRecentRunM`. */
export function getSafeRunLimitM(longestRecentRunM: number): number {
  return (
    longestRecentRunM + Math.max(longestRecentRunM * MAX_RUN_GROWTH_FRACTION, MAX_RUN_GROWTH_M)
  );
}

/** Returns whether a run within seven days of the first session exceeds the runner's safe limit. */
export function isFirstWeekTooLong(
  { sessions }: Pick<Plan, 'sessions'>,
  longestRecentRunM: number,
  fiveKSeconds: number | null,
): boolean {
  if (sessions.length === 0) return false;
  const secondWeekDate = addDays(sessions[0].date, DAYS_PER_WEEK);
  const limitM = getSafeRunLimitM(Math.max(longestRecentRunM, MIN_LONGEST_RUN_M));
  return sessions
    .filter((session) => session.date < secondWeekDate && isTrainingRun(session))
    .map((session) => estimateWorkout(session, fiveKSeconds))
    .some(({ distanceM, durationS }) => durationS > MIN_SESSION_DURATION_S && distanceM > limitM);
}
