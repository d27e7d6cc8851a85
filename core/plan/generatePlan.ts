import { generateSessions } from './generator/generateSessions';
import { createRunner } from './generator/runner';
import { createTimeline } from './generator/timeline';
import { type PlanRequest, validatePlanRequest } from './planRequest';
import { type Plan } from './schema';
import { getPlanEndDate } from './weekCalendar';

/**
 * Plans every session from `startDate` to the race, or the first block of a habit.
 * Throws a RangeError for invalid input.
 */
export function generatePlan(request: PlanRequest & { createId: () => string }): Plan {
  validatePlanRequest(request);
  const { goal, fiveKSeconds, startDate, createId } = request;
  const id = createId();
  const endDate = getPlanEndDate(request, startDate);
  const runner = createRunner(goal, fiveKSeconds);
  const timeline = createTimeline(request, startDate, endDate);
  const sessions = generateSessions(runner, timeline, id, () => createId());
  return { id, goalId: goal.id, startDate, endDate, version: 1, sharedFrom: null, sessions };
}
