import sortBy from 'lodash/sortBy';
import { type CalendarDate, getLaterDate } from '@/core/calendar/calendarDate';
import { isRunWalk } from '@/core/workout/steps';
import { getWorkoutLevel, isContinuousFiveK } from './generator/experience';
import { generateSessions } from './generator/generateSessions';
import { createRunner, type Runner } from './generator/runner';
import { addRestart, createTimeline } from './generator/timeline';
import { validateRunner } from './planRequest';
import { isTrainingBreak, listFullWeekDistancesM } from './recentTraining';
import { type Goal, type Plan, type Program, type Session } from './schema';
import { isTrainingRun } from './sessionKinds';
import { getSessionStatus } from './sessionStatus';
import { getPlanEndDate } from './weekCalendar';

/** After a break, training resumes from this share of the longest run before it. */
const RESUMED_DISTANCE_SHARE = 0.65;

interface RebuildRequest {
  program: Program;
  fiveKSeconds: number | null;
  /** The longest run of the last 30 days, without time trials. */
  longestRecentRunM: number;
  today: CalendarDate;
  createId: () => string;
}

interface RebuildOfferInput {
  plan: Plan;
  today: CalendarDate;
  /** The date of the latest saved run, in the plan or not. */
  lastRunDate: CalendarDate | null;
  /** When the runner last rebuilt the plan or dismissed the offer. */
  lastAnswerDate: CalendarDate | null;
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
  const timeline = addRestart(createTimeline(calendar, today, endDate), keptSessions);
  const runner = createRebuildRunner(goal, fiveKSeconds, keptSessions);
  const newSessions = generateSessions(runner, timeline, id, () => createId());

  const sessions = sortBy([...keptSessions, ...newSessions], ({ date }) => date);
  return { goal, plan: { ...plan, id, endDate, sessions } };
}

/** Rebuilds from a shorter run than `longestRecentRunM`, which precedes the break. */
export function rebuildPlanAfterBreak(request: RebuildRequest): Program {
  const longestRecentRunM = Math.round(request.longestRecentRunM * RESUMED_DISTANCE_SHARE);
  return rebuildPlan({ ...request, longestRecentRunM });
}

/** True after 14 days without a run or an answer to the offer, while training sessions remain. */
export function shouldOfferRebuild(input: RebuildOfferInput): boolean {
  const { plan, today, lastRunDate, lastAnswerDate } = input;
  const lastDoneSession = plan.sessions.findLast(
    ({ status, date }) => status === 'done' && date <= today,
  );
  const isOnBreak = [plan.startDate, lastDoneSession?.date, lastRunDate, lastAnswerDate].every(
    (date) => !date || isTrainingBreak(date, today),
  );
  const hasTrainingLeft = plan.sessions.some(
    (session) => session.kind !== 'race' && getSessionStatus(session, today) === 'planned',
  );
  return isOnBreak && hasTrainingLeft;
}
