import { addDays, type CalendarDate, DAYS_PER_WEEK } from '@/core/calendar/calendarDate';
import { planWorkouts } from './generator/generateSessions';
import { createRunner } from './generator/runner';
import { getLongestRunM } from './generator/sizedWorkout';
import { getRaceDateRange } from './goalLimits';
import { type PlanRequest, validatePlanRequest } from './planRequest';
import { type Goal, type GoalType, type RaceType } from './schema';
import { getPlanEndDate } from './weekCalendar';

/** The training run that a runner should reach before the race. Shorter races need none. */
const REQUIRED_LONGEST_RUNS_M: Record<GoalType, number> = {
  habit: 0,
  '5k': 0,
  '10k': 0,
  half: 14_000,
  marathon: 26_000,
};

export type PlanAssessment =
  | { isLongEnough: true; longestRunM: number }
  | {
      isLongEnough: false;
      longestRunM: number;
      requiredRunM: number;
      /** The longest race that the runner can prepare for by the same date. */
      shorterRaceType: RaceType;
      /** The first sufficient date on the same weekday. Null when there is none within a year. */
      laterRaceDate: CalendarDate | null;
    };

function getPlannedLongestRunM(request: PlanRequest): number {
  const { goal, fiveKSeconds, startDate } = request;
  const runner = createRunner(goal, fiveKSeconds);
  const endDate = getPlanEndDate(request, startDate);
  return getLongestRunM(planWorkouts({ runner, startDate, fromDate: startDate, endDate }));
}

function isLongEnoughWith(request: PlanRequest, goalChanges: Partial<Goal>): boolean {
  const goal = { ...request.goal, ...goalChanges };
  return getPlannedLongestRunM({ ...request, goal }) >= REQUIRED_LONGEST_RUNS_M[goal.type];
}

function findLaterRaceDate(request: PlanRequest): CalendarDate | null {
  const { goal, fiveKSeconds, startDate } = request;
  // At a slow pace the time limit of a run ends it short of the distance, on any race date.
  if (createRunner(goal, fiveKSeconds).maxRunM < REQUIRED_LONGEST_RUNS_M[goal.type]) return null;

  const { maxDate } = getRaceDateRange(startDate);
  let raceDate = addDays(getPlanEndDate(request, startDate), DAYS_PER_WEEK);
  while (raceDate <= maxDate) {
    if (isLongEnoughWith(request, { raceDate })) return raceDate;
    raceDate = addDays(raceDate, DAYS_PER_WEEK);
  }
  return null;
}

/** Tells whether the plan for `request` builds far enough for its race, and if not, what would. */
export function assessPlan(request: PlanRequest): PlanAssessment {
  validatePlanRequest(request);
  const longestRunM = getPlannedLongestRunM(request);
  const requiredRunM = REQUIRED_LONGEST_RUNS_M[request.goal.type];
  if (longestRunM >= requiredRunM) return { isLongEnough: true, longestRunM };
  return {
    isLongEnough: false,
    longestRunM,
    requiredRunM,
    shorterRaceType: isLongEnoughWith(request, { type: 'half' }) ? 'half' : '10k',
    laterRaceDate: findLaterRaceDate(request),
  };
}
