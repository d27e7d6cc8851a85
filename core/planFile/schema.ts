import truncate from 'lodash/truncate';
import moment from 'moment';
import * as z from 'zod/mini';
import { calendarDateSchema } from '@/core/calendar/calendarDate';
import { goalSchema } from '@/core/plan/schema';
import {
  type StepDefinition,
  stepDefinitionSchema,
  workoutKindSchema,
} from '@/core/workout/schema';

// These schemas name only the fields that an import uses. All other fields are ignored.

export const PLAN_FILE_VERSION = 1;

const MIN_DATE = '1970-01-01';
const MAX_DATE = '2999-12-31';
const MAX_PURPOSE_LENGTH = 1000;

/** In seconds or meters. A smaller positive amount is raised, because it would be shown as 0. */
const MIN_STEP_AMOUNT = 1;
const MAX_STEP_AMOUNT = 1_000_000;

function ignoreCase<Value extends string>(
  schema: z.ZodMiniType<Value, string>,
): z.ZodMiniType<Value> {
  return z.pipe(z.string().check(z.trim(), z.toLowerCase()), schema);
}

const idSchema = z.pipe(z.union([z.string(), z.number()]), z.transform(String));

/** A date-time gives the day that is written in it, whatever the reader's time zone. */
const dateSchema = z.pipe(
  z.string().check(
    z.refine((text) => moment.utc(text, moment.ISO_8601, true).isValid()),
    z.overwrite((text) => text.slice(0, moment.HTML5_FMT.DATE.length)),
  ),
  calendarDateSchema.check(z.refine((date) => date >= MIN_DATE && date <= MAX_DATE)),
);

export const goalRowSchema = z.object({
  type: ignoreCase(goalSchema.shape.type),
  raceDate: z.prefault(z.nullable(dateSchema), null),
  daysPerWeek: goalSchema.shape.daysPerWeek,
  longRunDay: goalSchema.shape.longRunDay,
});

export const sessionRowSchema = z.object({
  id: idSchema,
  date: dateSchema,
  kind: ignoreCase(workoutKindSchema),
  purpose: z.pipe(
    z.nullish(z.string()),
    z.transform((text) => truncate(text?.trim(), { length: MAX_PURPOSE_LENGTH })),
  ),
});

export const stepRowSchema = z.object({
  sessionId: idSchema,
  order: z.int(),
  type: ignoreCase(stepDefinitionSchema.shape.type),
  measure: ignoreCase(stepDefinitionSchema.shape.measure),
  amount: stepDefinitionSchema.shape.amount.check(
    z.lte(MAX_STEP_AMOUNT),
    z.overwrite((amount) => Math.max(amount, MIN_STEP_AMOUNT)),
  ),
});

export type SessionRow = z.infer<typeof sessionRowSchema>;
export type StepRow = z.infer<typeof stepRowSchema>;

/** `purpose` is empty when the file has none. */
export type SharedSession = Omit<SessionRow, 'id'> & { steps: StepDefinition[] };

/** The content of a plan file, without the sender's ids, paces and statuses. */
export interface SharedPlan {
  goal: z.infer<typeof goalRowSchema>;
  /** In date order, and never empty. */
  sessions: SharedSession[];
}
