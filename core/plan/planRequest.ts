import { type CalendarDate, calendarDateSchema } from '@/core/calendar/calendarDate';
import { fiveKSecondsSchema, MAX_FIVE_K_SECONDS, MIN_FIVE_K_SECONDS } from '@/core/pace/schema';
import { getRaceDateRange } from './goalLimits';
import { type Goal, GOAL_TYPES, goalSchema } from './schema';

export interface PlanRequest {
  goal: Goal;
  /** Null when no 5K time is known. */
  fiveKSeconds: number | null;
  startDate: CalendarDate;
}

const GOAL_REQUIREMENTS = [
  ['type', `one of ${GOAL_TYPES.join(', ')}`],
  ['daysPerWeek', 'an integer from 3 to 6'],
  ['longRunDay', 'an integer from 0 to 6'],
  ['longestRecentRunM', 'a finite number of at least 0'],
] as const;

function createRangeError(name: string, requirement: string, value: unknown): RangeError {
  return new RangeError(`${name} must be ${requirement}, received ${String(value)}`);
}

function validateRaceDate({ type, raceDate }: Goal, startDate: CalendarDate): void {
  if (type === 'habit') return;
  const { minDate, maxDate } = getRaceDateRange(startDate);
  const { success, data } = calendarDateSchema.safeParse(raceDate);
  if (!success || data < minDate || data > maxDate) {
    throw createRangeError('goal.raceDate', `a date from ${minDate} to ${maxDate}`, raceDate);
  }
}

/** Checks everything but the dates, and throws as `validatePlanRequest` does. */
export function validateRunner(goal: Goal, fiveKSeconds: number | null): void {
  if (fiveKSeconds !== null && !fiveKSecondsSchema.safeParse(fiveKSeconds).success) {
    const requirement = `null or an integer from ${MIN_FIVE_K_SECONDS} to ${MAX_FIVE_K_SECONDS}`;
    throw createRangeError('fiveKSeconds', requirement, fiveKSeconds);
  }
  for (const [field, requirement] of GOAL_REQUIREMENTS) {
    if (!goalSchema.shape[field].safeParse(goal[field]).success) {
      throw createRangeError(`goal.${field}`, requirement, goal[field]);
    }
  }
}

/** Throws a RangeError that names the first invalid parameter and its value. */
export function validatePlanRequest({ goal, fiveKSeconds, startDate }: PlanRequest): void {
  if (!calendarDateSchema.safeParse(startDate).success) {
    throw createRangeError('startDate', 'a YYYY-MM-DD date', startDate);
  }
  validateRunner(goal, fiveKSeconds);
  validateRaceDate(goal, startDate);
}
