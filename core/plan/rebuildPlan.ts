import sortBy from 'lodash/sortBy';
import { type CalendarDate, getLaterDate } from '@/core/calendar/calendarDate';
import { isRunWalk } from '@/core/workout/steps';
import { getWorkoutLevel, isContinuousFiveK } from './generator/experience';
import { generateSessions } from './generator/generateSessions';
import { createRunner, type Runner } from './generator/runner';
import { addRebuildConstraints, createTimeline } from './generator/timeline';
import { validateRunner } from './planRequest';
import { listFullWeekDistancesM } from './recentTraining';
import { type Goal, type Program, type Session } from './schema';
import { isTrainingRun } from './sessionKinds';
import { getPlanEndDate } from './weekCalendar';

/** After a break, training resumes from this fraction of the longest run before it. */
const RESUMED_DISTANCE_FRACTION = 0.65;

interface RebuildRequest {
  program: Program;
  fiveKSeconds: number | null;
  /** The longest run of the last 30 days, without time trials. */
  longestRecentRunM: number;
  today: CalendarDate;
  createId: () => string;
}

function createRebuildRunner(
  goal: Goal,
  fiveKSeconds: number | null,
  keptSessions: Session[],
): Runner {
  const runner = createRunner(goal, fiveKSeconds);
  const lastSession = keptSessions
    .filter(isTrainingRun)
    .findLast(({ status }) => status === 'done');
  // A distance that was covered with walking breaks does not show that it can be run without them.
  const needsWalks = lastSession && isRunWalk(lastSession) && !isContinuousFiveK(fiveKSeconds);
  const maxLevel = needsWalks ? getWorkoutLevel(lastSession) : Infinity;
  return {
    ...runner,
    earlierWeekDistancesM: listFullWeekDistancesM(goal, keptSessions, fiveKSeconds),
    experienceLevel: Math.min(runner.experienceLevel, maxLevel),
  };
}

/**
 * Keeps the past and done sessions, and plans the rest again from the runner's present fitness.
 * The plan gets a new id, so that sync replaces the old plan instead of merging with it.
 */
export function rebuildPlan(request: RebuildRequest): Program {
  const { program, fiveKSeconds, longestRecentRunM, today, createId } = request;
  const { plan } = program;
  const goal = { ...program.goal, longestRecentRunM };
  validateRunner(goal, fiveKSeconds);

  const id = createId();
  const keptSessions = plan.sessions
    .filter(({ date, status }) => date < today || status === 'done')
    .map((session) => ({ ...session, planId: id }));

  const calendar = { goal, startDate: plan.startDate };
  const endDate = getPlanEndDate(calendar, getLaterDate(today, plan.endDate));
  const timeline = addRebuildConstraints(createTimeline(calendar, today, endDate), keptSessions);
  const runner = createRebuildRunner(goal, fiveKSeconds, keptSessions);
  const newSessions = generateSessions(runner, timeline, id, () => createId());

  const sessions = sortBy([...keptSessions, ...newSessions], ({ date }) => date);
  return { goal, plan: { ...plan, id, endDate, sessions } };
}

/** Rebuilds from a shorter run than `longestRecentRunM`, which precedes the break. */
export function rebuildPlanAfterBreak(request: RebuildRequest): Program {
  const longestRecentRunM = Math.round(request.longestRecentRunM * RESUMED_DISTANCE_FRACTION);
  return rebuildPlan({ ...request, longestRecentRunM });
}
