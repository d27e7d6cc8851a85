import * as z from 'zod/mini';
import { timestampSchema } from '@/core/calendar/timestamp';
import { workoutKindSchema, workoutStepSchema } from '@/core/workout/schema';

// Every time within a run is in seconds since its start, with pauses excluded.

const nonNegativeSchema = z.number().check(z.nonnegative());

export const MIN_EFFORT = 1;
export const MAX_EFFORT = 10;

export const runSampleSchema = z.object({
  elapsedS: nonNegativeSchema,
  /** Cumulative. */
  distanceM: nonNegativeSchema,
  heartRateBpm: z.nullable(z.int()),
});

export const routePointSchema = z.object({
  lat: z.number(),
  lon: z.number(),
  t: nonNegativeSchema,
});

export const pauseSchema = z.object({ elapsedS: nonNegativeSchema, durationS: nonNegativeSchema });

export const stepResultSchema = z.object({
  step: workoutStepSchema,
  startS: nonNegativeSchema,
  durationS: nonNegativeSchema,
  distanceM: nonNegativeSchema,
  /** False when the runner skipped the rest of the step or ended the run during it. */
  isComplete: z.boolean(),
});

export const spokenCueSchema = z.object({ elapsedS: nonNegativeSchema, text: z.string() });

export const runSummarySchema = z.object({
  id: z.uuid(),
  sessionId: z.nullable(z.uuid()),
  kind: workoutKindSchema,
  start: timestampSchema,
  durationS: z.int().check(z.nonnegative()),
  distanceM: nonNegativeSchema,
  /** Seconds per kilometer, or null when the run has no distance. */
  avgPaceS: z.nullable(z.int()),
  avgHr: z.nullable(z.int()),
  effort: z.int().check(z.gte(MIN_EFFORT), z.lte(MAX_EFFORT)),
  /** Null until the workout is saved in Health. */
  healthId: z.nullable(z.string()),
});

export const runDetailsSchema = z.object({
  /** Whole kilometers only. `computeSplits` derives splits in either unit from `samples`. */
  splits: z.array(z.object({ km: z.int(), seconds: z.int() })),
  route: z.array(routePointSchema),
  samples: z.array(runSampleSchema),
  pauses: z.array(pauseSchema),
  stepResults: z.array(stepResultSchema),
  cues: z.array(spokenCueSchema),
});

export const runRecordSchema = z.extend(runSummarySchema, runDetailsSchema.shape);

export type RunSample = z.infer<typeof runSampleSchema>;
export type DistanceSample = Pick<RunSample, 'elapsedS' | 'distanceM'>;
export type RoutePoint = z.infer<typeof routePointSchema>;
export type Pause = z.infer<typeof pauseSchema>;
export type StepResult = z.infer<typeof stepResultSchema>;
export type SpokenCue = z.infer<typeof spokenCueSchema>;
export type RunSummary = z.infer<typeof runSummarySchema>;
export type RunDetails = z.infer<typeof runDetailsSchema>;
export type RunRecord = z.infer<typeof runRecordSchema>;

export const RUN_START: DistanceSample = { elapsedS: 0, distanceM: 0 };
