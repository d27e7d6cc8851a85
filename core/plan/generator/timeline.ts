import {
  type CalendarDate,
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekday,
} from '@/core/calendar/calendarDate';
import { type Session } from '@/core/plan/schema';
import { listWeekSpans, type PlanCalendar, type WeekSpan } from '@/core/plan/weekCalendar';
import { type Workout } from '@/core/workout/schema';

/** The part of a plan's calendar to fill. A day index counts the days since `startDate`. */
export interface Timeline {
  startDate: CalendarDate;
  startWeekday: number;
  spans: WeekSpan[];
  firstDayIndex: number;
  /** No tempo, interval or fartlek session comes before this day. */
  firstHardDayIndex: number;
  /** The done sessions that the new ones must fit around. */
  doneDays: (Workout & { dayIndex: number })[];
}

export function createTimeline(
  calendar: PlanCalendar,
  firstDate: CalendarDate,
  endDate: CalendarDate,
): Timeline {
  const { startDate } = calendar;
  const firstDayIndex = countDaysBetween(startDate, firstDate);
  return {
    startDate,
    startWeekday: getWeekday(startDate),
    spans: listWeekSpans(calendar, endDate).filter((span) => span.lastDayIndex >= firstDayIndex),
    firstDayIndex,
    firstHardDayIndex: firstDayIndex,
    doneDays: [],
  };
}

/** Excludes hard sessions from the first week, and reserves the days of the done `sessions`. */
export function addRebuildConstraints(timeline: Timeline, sessions: Session[]): Timeline {
  const { startDate, firstDayIndex, spans } = timeline;
  const secondWeekDayIndex = spans.at(1)?.firstDayIndex ?? Infinity;
  return {
    ...timeline,
    firstHardDayIndex: Math.max(firstDayIndex + DAYS_PER_WEEK, secondWeekDayIndex),
    doneDays: sessions
      .filter(({ status }) => status === 'done')
      .map((session) => ({ ...session, dayIndex: countDaysBetween(startDate, session.date) })),
  };
}

/** Returns the trial on the plan's first day, if it is done. */
export function findDoneFirstTrial({ doneDays }: Timeline): Workout | undefined {
  return doneDays.find(({ dayIndex, kind }) => dayIndex === 0 && kind === 'trial');
}

export function isDoneDay({ doneDays }: Timeline, dayIndex: number): boolean {
  return doneDays.some((day) => day.dayIndex === dayIndex);
}

export function isPlannableDay(timeline: Timeline, dayIndex: number): boolean {
  return dayIndex >= timeline.firstDayIndex && !isDoneDay(timeline, dayIndex);
}
