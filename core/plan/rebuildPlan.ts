import sortBy from 'lodash/sortBy';
import { addDays, type CalendarDate } from '@/core/calendar/calendarDate';
import { generateSessions } from './generator/generateSessions';
import { createRunner } from './generator/runner';
import { type Plan, type Program } from './schema';
import { getSessionStatus } from './sessionStatus';
import { getPlanEndDate } from './weekCalendar';

const BREAK_DAY_COUNT = 14;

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

/**
 * Keeps the past and done sessions, and plans the rest again from the runner's present fitness.
 * The plan gets a new id, so that sync replaces the old plan instead of merging with it.
 */
export function rebuildPlan(request: RebuildRequest): Program {
  const { program, fiveKSeconds, longestRecentRunM, today, createId } = request;
  const { plan } = program;
  const { startDate } = plan;
  const goal = { ...program.goal, longestRecentRunM };
  const id = createId();
  const endDate = getPlanEndDate({ goal, startDate }, today > plan.endDate ? today : plan.endDate);
  const keptSessions = plan.sessions
    .filter(({ date, status }) => date < today || status === 'done')
    .map((session) => ({ ...session, planId: id }));
  const input = { runner: createRunner(goal, fiveKSeconds), startDate, fromDate: today, endDate };
  const newSessions = generateSessions(input, id, () => createId()).filter((session) =>
    keptSessions.every(({ date }) => date !== session.date),
  );
  const sessions = sortBy([...keptSessions, ...newSessions], ({ date }) => date);
  return { goal, plan: { ...plan, id, endDate, sessions } };
}

/** True after 14 days without a run or an answer to the offer, while training sessions remain. */
export function shouldOfferRebuild(input: RebuildOfferInput): boolean {
  const { plan, today, lastRunDate, lastAnswerDate } = input;
  const lastDoneSession = plan.sessions.findLast(
    ({ status, date }) => status === 'done' && date <= today,
  );
  const breakStartDate = addDays(today, -BREAK_DAY_COUNT);
  const isOnBreak = [plan.startDate, lastDoneSession?.date, lastRunDate, lastAnswerDate].every(
    (date) => !date || date <= breakStartDate,
  );
  const hasTrainingLeft = plan.sessions.some(
    (session) => session.kind !== 'race' && getSessionStatus(session, today) === 'planned',
  );
  return isOnBreak && hasTrainingLeft;
}
