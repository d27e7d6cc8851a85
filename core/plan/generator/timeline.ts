import {
  type CalendarDate,
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekday,
} from '@/core/calendar/calendarDate';
import { type Session } from '@/core/plan/schema';
import { listWeekSpans, type PlanCalendar, type WeekSpan } from '@/core/plan/weekCalendar';
import { type WorkoutKind } from '@/core/workout/schema';

/** The part of a plan's calendar to fill. A day index counts the days since `startDate`. */
export interface Timeline {
  startDate: CalendarDate;
  startWeekday: number;
  spans: WeekSpan[];
  firstDayIndex: number;
  /** No tempo, interval or fartlek session comes before this day. */
  firstHardDayIndex: number;
  /** The done sessions that the new ones must fit around. */
  doneDays: { dayIndex: number; kind: WorkoutKind }[];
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

/** Makes `timeline` start with an easy week, and fit around the done ones of `sessions`. */
export function addRestart(timeline: Timeline, sessions: Session[]): Timeline {
  const { startDate, firstDayIndex, spans } = timeline;
  const secondWeekDayIndex = spans.at(1)?.firstDayIndex ?? Infinity;
  return {
    ...timeline,
    firstHardDayIndex: Math.max(firstDayIndex + DAYS_PER_WEEK, secondWeekDayIndex),
    doneDays: sessions
      .filter(({ status }) => status === 'done')
      .map(({ date, kind }) => ({ dayIndex: countDaysBetween(startDate, date), kind })),
  };
}

export function isOpenDay({ firstDayIndex, doneDays }: Timeline, dayIndex: number): boolean {
  return dayIndex >= firstDayIndex && doneDays.every((day) => day.dayIndex !== dayIndex);
}
