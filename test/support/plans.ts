import { addDays } from '@/core/calendar/calendarDate';
import { generatePlan } from '@/core/plan/generatePlan';
import { type Goal, type Program, type Session } from '@/core/plan/schema';
import { createIdGenerator } from './ids';

/** A Monday. */
export const PLAN_START_DATE = '2027-01-04';

/** Defaults to a 10K on 4 days a week, 70 days after `PLAN_START_DATE`, with Sunday long runs. */
export function createGoal(overrides: Partial<Goal> = {}): Goal {
  return {
    id: '99999999-0000-4000-8000-000000000001',
    type: '10k',
    raceDate: overrides.type === 'habit' ? null : addDays(PLAN_START_DATE, 70),
    daysPerWeek: 4,
    longRunDay: 0,
    longestRecentRunM: 6000,
    createdAt: `${PLAN_START_DATE}T12:00:00.000Z`,
    ...overrides,
  };
}

interface ProgramOptions {
  goal?: Partial<Goal>;
  fiveKSeconds?: number | null;
  startDate?: string;
  /** Sets the race date, unless `goal` has one. */
  daysToRace?: number;
  createId?: () => string;
}

/** Generates a real plan for `createGoal(goal)`, by default for a 25:00 runner. */
export function createProgram({
  goal: goalOverrides = {},
  fiveKSeconds = 1500,
  startDate = PLAN_START_DATE,
  daysToRace = 70,
  createId = createIdGenerator(9),
}: ProgramOptions = {}): Program {
  const raceDate = goalOverrides.type === 'habit' ? null : addDays(startDate, daysToRace);
  const goal = createGoal({ raceDate, ...goalOverrides });
  return { goal, plan: generatePlan({ goal, fiveKSeconds, startDate, createId }) };
}

/** Returns the first session of `kind`, and throws when the plan has none. */
export function findSessionOfKind({ plan }: Program, kind: Session['kind']): Session {
  const session = plan.sessions.find((candidate) => candidate.kind === kind);
  if (!session) throw new Error(`The plan has no session of kind ${kind}`);
  return session;
}

/** Returns the session on `date`, and throws when the plan has none. */
export function findSessionOn({ plan }: Pick<Program, 'plan'>, date: string): Session {
  const session = plan.sessions.find((candidate) => candidate.date === date);
  if (!session) throw new Error(`The plan has no session on ${date}`);
  return session;
}

/** Marks every session before `date` as done, without a run. */
export function completeSessionsBefore({ goal, plan }: Program, date: string): Program {
  const sessions = plan.sessions.map((session): Session =>
    session.date < date ? { ...session, status: 'done' } : session,
  );
  return { goal, plan: { ...plan, sessions } };
}
