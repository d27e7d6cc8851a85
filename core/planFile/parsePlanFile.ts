import sortBy from 'lodash/sortBy';
import * as z from 'zod/mini';
import { countDaysBetween, DAYS_PER_WEEK } from '@/core/calendar/calendarDate';
import { countUtf8Bytes } from '@/core/format/countUtf8Bytes';
import { parseJson } from '@/core/format/parseJson';
import {
  goalRowSchema,
  PLAN_FILE_VERSION,
  type SessionRow,
  sessionRowSchema,
  type SharedPlan,
  type SharedSession,
  type StepRow,
  stepRowSchema,
} from './schema';

export const PLAN_FILE_LIMITS = {
  sizeBytes: 2 * 1024 * 1024,
  sessionCount: 1000,
  stepsPerSession: 200,
  weekCount: 1000,
};

export type PlanFileError = 'incomplete' | 'notAPlan' | 'newerVersion' | 'tooLarge';

export type PlanFileResult =
  { success: true; data: SharedPlan } | { success: false; error: PlanFileError };

const FORMAT_PATTERN = /^plan-v(\d+)$/i;

/** Matches empty text and the beginning of a JSON object. */
const TRUNCATED_OBJECT_PATTERN = /^(\{\s*"|\{?$)/;

const headerSchema = z.object({ format: z.string().check(z.trim()) });

const bodySchema = z.object({
  goal: goalRowSchema,
  sessions: z.array(z.unknown()).check(z.minLength(1)),
  steps: z.array(z.unknown()),
});

function createFailure(error: PlanFileError): PlanFileResult {
  return { success: false, error };
}

/** Returns 0 when `json` is not a plan file. */
function readVersion(json: unknown): number {
  const match = headerSchema.safeParse(json).data?.format.match(FORMAT_PATTERN);
  return match ? Number(match[1]) : 0;
}

/** Returns null at the first invalid row, where `z.array` would collect an error for each one. */
function parseRows<Row>(values: unknown[], schema: z.ZodMiniType<Row>): Row[] | null {
  const rows: Row[] = [];
  for (const value of values) {
    const result = schema.safeParse(value);
    if (!result.success) return null;
    rows.push(result.data);
  }
  return rows;
}

/** Returns null when `stepRows` is empty or repeats an `order`. */
function createSession({ id, ...fields }: SessionRow, stepRows: StepRow[]): SharedSession | null {
  const orderCount = new Set(stepRows.map(({ order }) => order)).size;
  if (orderCount === 0 || orderCount < stepRows.length) return null;
  const steps = sortBy(stepRows, 'order').map(({ sessionId, order, ...step }) => step);
  return { ...fields, steps };
}

/** Returns null unless each step has exactly one session and each session has steps. */
function joinRows(sessionRows: SessionRow[], stepRows: StepRow[]): SharedSession[] | null {
  const stepRowsById = new Map<string, StepRow[]>(sessionRows.map(({ id }) => [id, []]));
  if (stepRowsById.size < sessionRows.length) return null;
  for (const stepRow of stepRows) {
    const group = stepRowsById.get(stepRow.sessionId);
    if (!group) return null;
    group.push(stepRow);
  }
  const sessions = sortBy(sessionRows, ['date', 'id']).map((row) =>
    createSession(row, stepRowsById.get(row.id) ?? []),
  );
  return sessions.every((session) => session !== null) ? sessions : null;
}

function validatePlan(plan: SharedPlan): PlanFileResult {
  const { goal, sessions } = plan;
  const startDate = sessions[0].date;
  const hasValidRaceDate = goal.raceDate !== null && goal.raceDate >= startDate;
  if (goal.type !== 'habit' && !hasValidRaceDate) return createFailure('incomplete');

  const hasTooManyWeeks = [goal.raceDate ?? startDate, sessions[sessions.length - 1].date].some(
    (date) => countDaysBetween(startDate, date) > PLAN_FILE_LIMITS.weekCount * DAYS_PER_WEEK,
  );
  const hasTooManySteps = sessions.some(
    ({ steps }) => steps.length > PLAN_FILE_LIMITS.stepsPerSession,
  );
  if (hasTooManyWeeks || hasTooManySteps) return createFailure('tooLarge');
  return { success: true, data: plan };
}

function parseBody(json: unknown): PlanFileResult {
  const body = bodySchema.safeParse(json).data;
  if (!body) return createFailure('incomplete');
  if (body.sessions.length > PLAN_FILE_LIMITS.sessionCount) return createFailure('tooLarge');

  const sessionRows = parseRows(body.sessions, sessionRowSchema);
  const stepRows = parseRows(body.steps, stepRowSchema);
  const sessions = sessionRows && stepRows && joinRows(sessionRows, stepRows);
  if (!sessions) return createFailure('incomplete');

  const goal = body.goal.type === 'habit' ? { ...body.goal, raceDate: null } : body.goal;
  return validatePlan({ goal, sessions });
}

/** Reads the format that docs/plan-file.md describes. It never throws. */
export function parsePlanFile(text: string): PlanFileResult {
  if (countUtf8Bytes(text) > PLAN_FILE_LIMITS.sizeBytes) return createFailure('tooLarge');

  // `trim` also removes a byte order mark.
  const jsonText = text.trim();
  const json = parseJson(jsonText);
  if (json === undefined) {
    return createFailure(TRUNCATED_OBJECT_PATTERN.test(jsonText) ? 'incomplete' : 'notAPlan');
  }

  const version = readVersion(json);
  if (version > PLAN_FILE_VERSION) return createFailure('newerVersion');
  return version === PLAN_FILE_VERSION ? parseBody(json) : createFailure('notAPlan');
}
