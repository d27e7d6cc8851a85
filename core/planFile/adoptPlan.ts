import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  DAYS_PER_WEEK,
  getLaterDate,
  getWeekday,
} from '@/core/calendar/calendarDate';
import { getLocalDate, type Timestamp } from '@/core/calendar/timestamp';
import { getDefaultLongestRunM } from '@/core/plan/goalLimits';
import { type Program, type Session } from '@/core/plan/schema';
import { getSessionPurpose } from '@/core/plan/sessionPurpose';
import { createSessionSteps } from '@/core/plan/sessionSteps';
import {
  getPlanEndDate,
  getWeekIndex,
  getWeekPhase,
  isRaceGoal,
  type PlanCalendar,
} from '@/core/plan/weekCalendar';
import { applyTargets } from '@/core/workout/targets';
import { type SharedPlan, type SharedSession } from './schema';

export type PlanTiming = 'keepRaceDate' | 'startToday';

export interface AdoptionRequest {
  sharedPlan: SharedPlan;
  /** The name of the plan file. */
  sharedFrom: string;
  /** A plan whose race date cannot be kept starts today, whatever this value is. */
  timing: PlanTiming;
  fiveKSeconds: number | null;
  /** Null when the recipient has no recent run. */
  longestRecentRunM: number | null;
  now: Timestamp;
  createId: () => string;
}

export function canKeepRaceDate({ goal, sessions }: SharedPlan, today: CalendarDate): boolean {
  return isRaceGoal(goal) && goal.raceDate >= today && sessions.some(({ date }) => date >= today);
}

function shiftPlan({ goal, sessions }: SharedPlan, startDate: CalendarDate): SharedPlan {
  const dayCount = countDaysBetween(sessions[0].date, startDate);
  const weekdayOffset = DAYS_PER_WEEK + getWeekday(startDate) - getWeekday(sessions[0].date);
  return {
    goal: {
      ...goal,
      raceDate: goal.raceDate && addDays(goal.raceDate, dayCount),
      longRunDay: (goal.longRunDay + weekdayOffset) % DAYS_PER_WEEK,
    },
    sessions: sessions.map((session) => ({ ...session, date: addDays(session.date, dayCount) })),
  };
}

function adoptSession(
  session: SharedSession,
  planId: string,
  calendar: PlanCalendar,
  { fiveKSeconds, createId }: AdoptionRequest,
): Session {
  const { date, kind } = session;
  const id = createId();
  const weekIndex = getWeekIndex(calendar, date);
  const phase = getWeekPhase(calendar, weekIndex);
  const steps = createSessionSteps(id, applyTargets(session, fiveKSeconds));
  const purpose = session.purpose || getSessionPurpose({ kind, steps }, phase, calendar.goal.type);
  return {
    id,
    planId,
    date,
    kind,
    purpose,
    status: 'planned',
    runId: null,
    weekIndex,
    phase,
    steps,
  };
}

/** Returns the recipient's own copy of a shared plan: new ids, their paces, no past session. */
export function adoptPlan(request: AdoptionRequest): Program {
  const { sharedPlan, sharedFrom, timing, fiveKSeconds, now, createId } = request;
  const today = getLocalDate(now);
  const keepsDates = timing === 'keepRaceDate' && canKeepRaceDate(sharedPlan, today);
  const scheduledPlan = keepsDates ? sharedPlan : shiftPlan(sharedPlan, today);

  const longestRecentRunM = request.longestRecentRunM ?? getDefaultLongestRunM(fiveKSeconds);
  const goal = { ...scheduledPlan.goal, id: createId(), longestRecentRunM, createdAt: now };
  const id = createId();
  const startDate = getLaterDate(scheduledPlan.sessions[0].date, today);
  const sessions = scheduledPlan.sessions
    .filter(({ date }) => date >= today)
    .map((session) => adoptSession(session, id, { goal, startDate }, request));

  // Another app's plan can continue with recovery runs after its race.
  const lastDate = sessions[sessions.length - 1].date;
  const endDate = getLaterDate(lastDate, getPlanEndDate({ goal, startDate }, lastDate));
  return {
    goal,
    plan: { id, goalId: goal.id, startDate, endDate, version: 1, sharedFrom, sessions },
  };
}
