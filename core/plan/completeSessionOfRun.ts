import { type CalendarDate } from '@/core/calendar/calendarDate';
import { getLocalDate } from '@/core/calendar/timestamp';
import { type RunSummary } from '@/core/runs/schema';
import { completeSession } from './editSession';
import { getMoveOption, moveSession } from './moveSession';
import { type Plan, type Program } from './schema';

/** A run and the session that it was recorded for. */
export type SessionRun = Pick<RunSummary, 'id' | 'sessionId' | 'start'>;

/** Moves the session only to a free date, because only the runner may move another session. */
function moveToRunDate(program: Program, sessionId: string, runDate: CalendarDate): Plan {
  const option = getMoveOption(program, sessionId, runDate, runDate);
  return option.type === 'move' ? moveSession(program, sessionId, runDate, runDate) : program.plan;
}

/**
 * Marks the session of `run` as done, on the date of the run. Returns `program` itself when the run
 * has no open session or already completes one.
 */
export function completeSessionOfRun(program: Program, run: SessionRun): Program {
  const { id, sessionId, start } = run;
  if (sessionId === null || program.plan.sessions.some(({ runId }) => runId === id)) return program;
  const movedPlan = moveToRunDate(program, sessionId, getLocalDate(start));
  const plan = completeSession(movedPlan, sessionId, id);
  return plan === program.plan ? program : { ...program, plan };
}
