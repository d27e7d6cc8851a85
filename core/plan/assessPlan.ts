import { addDays, type CalendarDate, DAYS_PER_WEEK } from '@/core/calendar/calendarDate';
import { planWorkouts } from './generator/generateSessions';
import { createRunner } from './generator/runner';
import { getLongestRunM } from './generator/sizedWorkout';
import { createTimeline } from './generator/timeline';
import { getRaceDateRange } from './goalLimits';
import { type PlanRequest, validatePlanRequest } from './planRequest';
import { getSafeRunLimitM } from './runLimits';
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

function getPlannedLongestRunM(request: PlanRequest, goalChanges: Partial<Goal> = {}): number {
  const { fiveKSeconds, startDate } = request;
  const calendar = { goal: { ...request.goal, ...goalChanges }, startDate };
  const timeline = createTimeline(calendar, startDate, getPlanEndDate(calendar, startDate));
  return getLongestRunM(planWorkouts(createRunner(calendar.goal, fiveKSeconds), timeline));
}

/** A lower bound: the longest run grows by `getSafeRunLimitM` once a week at most. */
function countMissingWeeks(longestRunM: number, requiredRunM: number): number {
  let weekCount = 0;
  for (let runM = longestRunM; runM < requiredRunM; runM = getSafeRunLimitM(runM)) weekCount += 1;
  return weekCount;
}

function findLaterRaceDate(request: PlanRequest, plannedRunM: number): CalendarDate | null {
  const { goal, fiveKSeconds, startDate } = request;
  const requiredRunM = REQUIRED_LONGEST_RUNS_M[goal.type];
  // At a slow pace the time limit of a run ends it short of the distance, on any race date.
  if (createRunner(goal, fiveKSeconds).maxRunM < requiredRunM) return null;

  const { maxDate } = getRaceDateRange(startDate);
  let raceDate = getPlanEndDate(request, startDate);
  let longestRunM = plannedRunM;
  while (longestRunM < requiredRunM) {
    raceDate = addDays(raceDate, countMissingWeeks(longestRunM, requiredRunM) * DAYS_PER_WEEK);
    if (raceDate > maxDate) return null;
    longestRunM = getPlannedLongestRunM(request, { raceDate });
  }
  return raceDate;
}

function findShorterRaceType(request: PlanRequest): RaceType {
  const halfRunM = getPlannedLongestRunM(request, { type: 'half' });
  return halfRunM >= REQUIRED_LONGEST_RUNS_M.half ? 'half' : '10k';
}

/** Compares the plan's longest run with what its race requires, and finds alternatives. */
export function assessPlan(request: PlanRequest): PlanAssessment {
  validatePlanRequest(request);
  const longestRunM = getPlannedLongestRunM(request);
  const requiredRunM = REQUIRED_LONGEST_RUNS_M[request.goal.type];
  if (longestRunM >= requiredRunM) return { isLongEnough: true, longestRunM };
  return {
    isLongEnough: false,
    longestRunM,
    requiredRunM,
    shorterRaceType: findShorterRaceType(request),
    laterRaceDate: findLaterRaceDate(request, longestRunM),
  };
}
