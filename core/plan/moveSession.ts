import sortBy from 'lodash/sortBy';
import { addDays, type CalendarDate, getLaterDate } from '@/core/calendar/calendarDate';
import { type DateRange } from './goalLimits';
import { type Plan, type Program, type Session } from './schema';
import { needsRecovery } from './sessionKinds';
import { getSessionPurpose } from './sessionPurpose';
import { getSessionStatus } from './sessionStatus';
import { getWeekIndex, getWeekPhase, isRaceGoal } from './weekCalendar';

export type MoveOption =
  | { type: 'unavailable' }
  | { type: 'move'; hasAdjacentHardDays: boolean }
  | { type: 'swap'; otherSession: Session; hasAdjacentHardDays: boolean };

interface Move {
  session: Session;
  date: CalendarDate;
  /** The session on `date`, which takes the date that `session` leaves. */
  otherSession: Session | undefined;
}

export function canMoveSession({ kind, status }: Session): boolean {
  return kind !== 'race' && status !== 'done';
}

/** The range is empty, with `maxDate` before `minDate`, from race day on. */
export function getMoveDateRange({ goal, plan }: Program, today: CalendarDate): DateRange {
  return {
    minDate: getLaterDate(today, plan.startDate),
    maxDate: isRaceGoal(goal) ? addDays(goal.raceDate, -1) : plan.endDate,
  };
}

/** Returns null when the move is not allowed. */
function resolveMove(
  program: Program,
  sessionId: string,
  date: CalendarDate,
  today: CalendarDate,
): Move | null {
  const { sessions } = program.plan;
  const session = sessions.find(({ id }) => id === sessionId);
  if (!session || !canMoveSession(session)) return null;

  const { minDate, maxDate } = getMoveDateRange(program, today);
  if (date < minDate || date > maxDate || date === session.date) return null;

  const otherSession = sessions.find((candidate) => candidate.date === date);
  if (otherSession && !canMoveSession(otherSession)) return null;
  // A planned session would become missed in the past. A skipped one stays skipped there.
  if (otherSession?.status === 'planned' && session.date < today) return null;
  return { session, date, otherSession };
}

function setSessionDate({ goal, plan }: Program, session: Session, date: CalendarDate): Session {
  const calendar = { goal, startDate: plan.startDate };
  const weekIndex = getWeekIndex(calendar, date);
  const phase = getWeekPhase(calendar, weekIndex);
  // Text that does not come from the phase, such as that of an imported plan, is kept.
  const hasPhasePurpose = session.purpose === getSessionPurpose(session, session.phase, goal.type);
  const purpose = hasPhasePurpose ? getSessionPurpose(session, phase, goal.type) : session.purpose;
  return { ...session, date, weekIndex, phase, purpose };
}

function applyMove(program: Program, move: Move): Session[] {
  const sessions = program.plan.sessions.map((session): Session => {
    if (session === move.session) {
      return { ...setSessionDate(program, session, move.date), status: 'planned' };
    }
    return session === move.otherSession
      ? setSessionDate(program, session, move.session.date)
      : session;
  });
  return sortBy(sessions, ({ date }) => date);
}

function createsAdjacentHardDays(program: Program, move: Move, today: CalendarDate): boolean {
  const hardDates = new Set(
    applyMove(program, move)
      .filter(needsRecovery)
      .filter((session) => ['planned', 'done'].includes(getSessionStatus(session, today)))
      .map(({ date }) => date),
  );
  return [move.date, move.session.date].some(
    (date) =>
      hardDates.has(date) && (hardDates.has(addDays(date, -1)) || hardDates.has(addDays(date, 1))),
  );
}

/** Describes what `moveSession` does with the same arguments. A long run counts as a hard day. */
export function getMoveOption(
  program: Program,
  sessionId: string,
  date: CalendarDate,
  today: CalendarDate,
): MoveOption {
  const move = resolveMove(program, sessionId, date, today);
  if (!move) return { type: 'unavailable' };
  const hasAdjacentHardDays = createsAdjacentHardDays(program, move, today);
  return move.otherSession
    ? { type: 'swap', otherSession: move.otherSession, hasAdjacentHardDays }
    : { type: 'move', hasAdjacentHardDays };
}

/** The moved session becomes planned. An unavailable move returns `program.plan` itself. */
export function moveSession(
  program: Program,
  sessionId: string,
  date: CalendarDate,
  today: CalendarDate,
): Plan {
  const move = resolveMove(program, sessionId, date, today);
  return move ? { ...program.plan, sessions: applyMove(program, move) } : program.plan;
}
