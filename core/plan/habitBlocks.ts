import clamp from 'lodash/clamp';
import { v5 as createNameBasedUuid } from 'uuid';
import {
  addDays,
  type CalendarDate,
  DAYS_PER_WEEK,
  getLaterDate,
} from '@/core/calendar/calendarDate';
import { getInitialLevel, getWorkoutLevel } from './generator/experience';
import { generateSessions } from './generator/generateSessions';
import { createRunner, type Runner } from './generator/runner';
import { createTimeline } from './generator/timeline';
import { MIN_LONGEST_RUN_M } from './goalLimits';
import { getBlockIndex, WEEKS_PER_BLOCK } from './phases';
import { getLongestSessionM } from './planTotals';
import { getLongestRecentRunM, isTrainingBreak, listFullWeekDistancesM } from './recentTraining';
import { type Program, type Session } from './schema';
import { getPlanEndDate, getWeekIndex } from './weekCalendar';

const MIN_DONE_FRACTION_FOR_GROWTH = 0.75;
const LOADING_WEEKS_PER_BLOCK = WEEKS_PER_BLOCK - 1;

/** A year of history and the new block. */
const MAX_BLOCK_COUNT = 14;

interface HabitRequest {
  program: Program;
  fiveKSeconds: number | null;
  today: CalendarDate;
}

function listLastBlockSessions({ plan }: Program): Session[] {
  const blockStartDate = addDays(plan.endDate, 1 - WEEKS_PER_BLOCK * DAYS_PER_WEEK);
  return plan.sessions.filter(({ date }) => date >= blockStartDate);
}

function isReadyForGrowth({ program, today }: HabitRequest): boolean {
  const dueSessions = listLastBlockSessions(program).filter(
    ({ date, status }) => date < today || status === 'done',
  );
  const doneSessions = dueSessions.filter(({ status }) => status === 'done');
  return (
    doneSessions.length >= dueSessions.length * MIN_DONE_FRACTION_FOR_GROWTH &&
    doneSessions.some(({ date }) => !isTrainingBreak(date, today))
  );
}

/**
 * A block that grows starts where the last one ended, and any other starts where the last one did.
 * Neither starts above what the runner has recently done.
 */
function createNextBlockRunner(request: HabitRequest): Runner {
  const { program, fiveKSeconds, today } = request;
  const runner = createRunner(program.goal, fiveKSeconds);
  const lastBlock = listLastBlockSessions(program);
  const isGrowing = isReadyForGrowth(request);

  const doneM = getLongestRecentRunM(program, fiveKSeconds, today);
  const blockEndM = getLongestSessionM(lastBlock, fiveKSeconds);
  const blockStartM = blockEndM - runner.longRunGrowthM * LOADING_WEEKS_PER_BLOCK;
  const startM = Math.min(doneM, isGrowing ? blockEndM : blockStartM);

  const blockEndLevel = Math.max(0, ...lastBlock.map(getWorkoutLevel)) + 1;
  const doneLevel = getInitialLevel(doneM, fiveKSeconds);
  const repeatLevel = clamp(blockEndLevel - LOADING_WEEKS_PER_BLOCK, 0, doneLevel);

  return {
    ...runner,
    longestRecentRunM: Math.max(startM, MIN_LONGEST_RUN_M),
    earlierWeekDistancesM: listFullWeekDistancesM(program.goal, lastBlock, fiveKSeconds),
    experienceLevel: isGrowing ? blockEndLevel : repeatLevel,
  };
}

/** Two devices that both add a block create the same ids, so a merge keeps one copy of it. */
function createSessionId(planId: string, dayIndex: number): string {
  const weekIndex = Math.floor(dayIndex / DAYS_PER_WEEK);
  return createNameBasedUuid(`${weekIndex}/${dayIndex % DAYS_PER_WEEK}`, planId);
}

/**
 * Adds the next block once the last week of a habit plan has begun, and otherwise returns `program`
 * itself. Days that passed after the plan's end stay empty.
 */
export function extendHabitPlan(request: HabitRequest): Program {
  const { program, today } = request;
  const { goal, plan } = program;
  const nextWeekDate = addDays(today, DAYS_PER_WEEK);
  if (goal.type !== 'habit' || nextWeekDate <= plan.endDate) return program;

  const calendar = { goal, startDate: plan.startDate };
  const firstDate = getLaterDate(today, addDays(plan.endDate, 1));
  const endDate = getPlanEndDate(calendar, nextWeekDate);
  const newSessions = generateSessions(
    createNextBlockRunner(request),
    createTimeline(calendar, firstDate, endDate),
    plan.id,
    (dayIndex) => createSessionId(plan.id, dayIndex),
  );

  const lastBlockIndex = getBlockIndex(getWeekIndex(calendar, endDate));
  const keptSessions = plan.sessions.filter(
    ({ weekIndex }) => lastBlockIndex - getBlockIndex(weekIndex) < MAX_BLOCK_COUNT,
  );
  return { goal, plan: { ...plan, endDate, sessions: [...keptSessions, ...newSessions] } };
}
