import { addDays, type CalendarDate } from '@/core/calendar/calendarDate';
import { getBlockIndex } from './phases';
import { sumSessionDistancesM } from './planTotals';
import { type Phase, type Program, type Session } from './schema';
import { isRaceGoal, listWeekSpans, type WeekSpan } from './weekCalendar';

export interface PlanWeek {
  weekIndex: number;
  startDate: CalendarDate;
  endDate: CalendarDate;
  phase: Phase;
  sessions: Session[];
  /** The estimated distance of all `sessions`, the race included. */
  distanceM: number;
}

function listVisibleSpans({ goal, plan }: Program): WeekSpan[] {
  const spans = listWeekSpans({ goal, startDate: plan.startDate }, plan.endDate);
  if (isRaceGoal(goal)) return spans;
  const blockIndexes = new Set(plan.sessions.map(({ weekIndex }) => getBlockIndex(weekIndex)));
  return spans.filter(({ weekIndex }) => blockIndexes.has(getBlockIndex(weekIndex)));
}

/**
 * Lists the plan's weeks, empty ones included. A habit plan omits the blocks that expired or
 * passed during a break, so `weekIndex` can differ from the index in the result.
 */
export function listPlanWeeks(program: Program, fiveKSeconds: number | null): PlanWeek[] {
  const { plan } = program;
  return listVisibleSpans(program).map(({ weekIndex, firstDayIndex, lastDayIndex, phase }) => {
    const startDate = addDays(plan.startDate, firstDayIndex);
    const endDate = addDays(plan.startDate, lastDayIndex);
    const sessions = plan.sessions.filter(({ date }) => date >= startDate && date <= endDate);
    const distanceM = sumSessionDistancesM(sessions, fiveKSeconds);
    return { weekIndex, startDate, endDate, phase, sessions, distanceM };
  });
}
