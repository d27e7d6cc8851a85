import * as z from 'zod/mini';
import { calendarDateSchema } from '@/core/calendar/calendarDate';
import { timestampSchema } from '@/core/calendar/timestamp';
import { workoutKindSchema, workoutStepSchema } from '@/core/workout/schema';

export const GOAL_TYPES = ['5k', '10k', 'half', 'marathon', 'habit'] as const;

export const goalSchema = z.object({
  id: z.uuid(),
  type: z.enum(GOAL_TYPES),
  /** Null for a habit goal. */
  raceDate: z.nullable(calendarDateSchema),
  daysPerWeek: z.int().check(z.gte(3), z.lte(6)),
  /** 0 is Sunday. */
  longRunDay: z.int().check(z.gte(0), z.lte(6)),
  /** The longest run of the month before the plan, which sets a safe starting distance. */
  longestRecentRunM: z.number().check(z.nonnegative()),
  createdAt: timestampSchema,
});

const stepSchema = z.extend(workoutStepSchema, { sessionId: z.uuid(), order: z.int() });

export const sessionSchema = z.object({
  id: z.uuid(),
  planId: z.uuid(),
  date: calendarDateSchema,
  kind: workoutKindSchema,
  /** The "why today" text. */
  purpose: z.string(),
  /** `missed` is derived from the date and never stored. */
  status: z.enum(['planned', 'done', 'skipped']),
  runId: z.nullable(z.uuid()),
  /** Zero-based. */
  weekIndex: z.int().check(z.nonnegative()),
  phase: z.enum(['base', 'build', 'peak', 'taper']),
  steps: z.array(stepSchema).check(z.minLength(1)),
});

export const planSchema = z.object({
  id: z.uuid(),
  goalId: z.uuid(),
  startDate: calendarDateSchema,
  endDate: calendarDateSchema,
  /** Starts at 1 and increases with each edit. */
  version: z.int().check(z.positive()),
  sharedFrom: z.nullable(z.string()),
  /** In date order. */
  sessions: z.array(sessionSchema),
});

export type Goal = z.infer<typeof goalSchema>;
export type GoalType = Goal['type'];
export type RaceType = Exclude<GoalType, 'habit'>;
export type Step = z.infer<typeof stepSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type Phase = Session['phase'];
export type Plan = z.infer<typeof planSchema>;

/** A plan is only meaningful with its goal, so the two are stored and replaced together. */
export const programSchema = z.object({ goal: goalSchema, plan: planSchema });

export type Program = z.infer<typeof programSchema>;
