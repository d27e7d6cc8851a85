import { v5 as createNameBasedUuid } from 'uuid';
import { addDays, type CalendarDate, DAYS_PER_WEEK } from '@/core/calendar/calendarDate';
import { generateSessions } from './generator/generateSessions';
import { createRunner } from './generator/runner';
import { type Program } from './schema';
import { getPlanEndDate } from './weekCalendar';

interface HabitRequest {
  program: Program;
  fiveKSeconds: number | null;
  today: CalendarDate;
}

/** Adds the next block once the last week of a habit plan begins. Otherwise returns `program`. */
export function extendHabitPlan({ program, fiveKSeconds, today }: HabitRequest): Program {
  const { goal, plan } = program;
  const { startDate } = plan;
  const nextWeekDate = addDays(today, DAYS_PER_WEEK);
  if (goal.type !== 'habit' || nextWeekDate <= plan.endDate) return program;

  const endDate = getPlanEndDate({ goal, startDate }, nextWeekDate);
  const fromDate = today > plan.endDate ? today : addDays(plan.endDate, 1);
  const newSessions = generateSessions(
    { runner: createRunner(goal, fiveKSeconds), startDate, fromDate, endDate },
    plan.id,
    ({ weekIndex, dayIndex }) =>
      createNameBasedUuid(`${weekIndex}/${dayIndex % DAYS_PER_WEEK}`, plan.id),
  );
  return { goal, plan: { ...plan, endDate, sessions: [...plan.sessions, ...newSessions] } };
}
