import times from 'lodash/times';
import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  DAYS_PER_WEEK,
} from '@/core/calendar/calendarDate';
import { getBlockIndex, getHabitPhase, getRacePhase, WEEKS_PER_BLOCK } from './phases';
import { type Goal, type Phase, type RaceType } from './schema';

/** Up to this many days before the first whole week join it. More form a short week. */
const MAX_JOINED_DAY_COUNT = 3;

type GoalDates = Pick<Goal, 'type' | 'raceDate'>;

/** Determines a plan's weeks: counted back from race day, or forward for a habit. */
export interface PlanCalendar {
  goal: GoalDates;
  startDate: CalendarDate;
}

/** A day index counts the days since the plan's `startDate`. */
export interface WeekSpan {
  weekIndex: number;
  firstDayIndex: number;
  lastDayIndex: number;
  phase: Phase;
}

export function isRaceGoal<Subject extends GoalDates>(
  goal: Subject,
): goal is Subject & { type: RaceType; raceDate: CalendarDate } {
  return goal.type !== 'habit' && goal.raceDate !== null;
}

function countFirstWeekDays({ goal, startDate }: PlanCalendar): number {
  if (!isRaceGoal(goal)) return DAYS_PER_WEEK;
  const dayCount = countDaysBetween(startDate, goal.raceDate) + 1;
  const remainder = dayCount % DAYS_PER_WEEK;
  const isJoined = remainder <= MAX_JOINED_DAY_COUNT && dayCount >= DAYS_PER_WEEK;
  return isJoined ? DAYS_PER_WEEK + remainder : remainder;
}

export function getWeekIndex(calendar: PlanCalendar, date: CalendarDate): number {
  const dayIndex = countDaysBetween(calendar.startDate, date);
  return Math.max(0, Math.floor((dayIndex - countFirstWeekDays(calendar)) / DAYS_PER_WEEK) + 1);
}

function createPhaseLookup(calendar: PlanCalendar): (weekIndex: number) => Phase {
  const { goal } = calendar;
  if (!isRaceGoal(goal)) return getHabitPhase;
  const weekCount = getWeekIndex(calendar, goal.raceDate) + 1;
  return (weekIndex) => getRacePhase(goal.type, weekCount, weekIndex);
}

export function getWeekPhase(calendar: PlanCalendar, weekIndex: number): Phase {
  return createPhaseLookup(calendar)(weekIndex);
}

/** Lists the weeks from the plan's start through the one that contains `endDate`. */
export function listWeekSpans(calendar: PlanCalendar, endDate: CalendarDate): WeekSpan[] {
  const firstWeekDayCount = countFirstWeekDays(calendar);
  const getPhase = createPhaseLookup(calendar);
  return times(getWeekIndex(calendar, endDate) + 1, (weekIndex) => {
    const nextWeekDayIndex = firstWeekDayCount + weekIndex * DAYS_PER_WEEK;
    return {
      weekIndex,
      firstDayIndex: weekIndex === 0 ? 0 : nextWeekDayIndex - DAYS_PER_WEEK,
      lastDayIndex: nextWeekDayIndex - 1,
      phase: getPhase(weekIndex),
    };
  });
}

/** Returns race day, or for a habit the last day of the block that contains `date`. */
export function getPlanEndDate(calendar: PlanCalendar, date: CalendarDate): CalendarDate {
  const { goal, startDate } = calendar;
  if (isRaceGoal(goal)) return goal.raceDate;
  const blockCount = getBlockIndex(getWeekIndex(calendar, date)) + 1;
  return addDays(startDate, blockCount * WEEKS_PER_BLOCK * DAYS_PER_WEEK - 1);
}
