import { type CalendarDate } from '@/core/calendar/calendarDate';
import { getBlockIndex, WEEKS_PER_BLOCK } from './phases';
import { type Program, type Session } from './schema';
import { getWeekIndex, isRaceGoal } from './weekCalendar';

export interface PlanProgress {
  doneCount: number;
  sessionCount: number;
  /** Includes the current week, so it is 1 in race week and 0 after the race. */
  remainingWeekCount: number;
  /** The one-based habit block that the counts describe. Null for a race plan. */
  blockNumber: number | null;
}

function countSessions(sessions: Session[]): Pick<PlanProgress, 'doneCount' | 'sessionCount'> {
  return {
    doneCount: sessions.filter(({ status }) => status === 'done').length,
    sessionCount: sessions.length,
  };
}

export function getPlanProgress({ goal, plan }: Program, today: CalendarDate): PlanProgress {
  const calendar = { goal, startDate: plan.startDate };
  const isFinished = today > plan.endDate;
  const lastWeekIndex = getWeekIndex(calendar, plan.endDate);
  const weekIndex = isFinished ? lastWeekIndex : getWeekIndex(calendar, today);
  if (isRaceGoal(goal)) {
    return {
      ...countSessions(plan.sessions),
      remainingWeekCount: isFinished ? 0 : lastWeekIndex - weekIndex + 1,
      blockNumber: null,
    };
  }
  const blockIndex = getBlockIndex(weekIndex);
  return {
    ...countSessions(
      plan.sessions.filter((session) => getBlockIndex(session.weekIndex) === blockIndex),
    ),
    remainingWeekCount: isFinished ? 0 : WEEKS_PER_BLOCK - (weekIndex % WEEKS_PER_BLOCK),
    blockNumber: blockIndex + 1,
  };
}
