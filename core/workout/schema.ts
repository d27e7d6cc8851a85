import * as z from 'zod/mini';

export const workoutKindSchema = z.enum([
  'easy',
  'long',
  'tempo',
  'intervals',
  'fartlek',
  'trial',
  'race',
]);

export const stepDefinitionSchema = z.object({
  type: z.enum(['warmup', 'run', 'recover', 'cooldown']),
  measure: z.enum(['time', 'distance']),
  /** Seconds or meters, according to `measure`. */
  amount: z.number().check(z.positive()),
});

export const workoutStepSchema = z.extend(stepDefinitionSchema, {
  paceMin: z.nullable(z.int()),
  paceMax: z.nullable(z.int()),
});

export const workoutSchema = z.object({
  kind: workoutKindSchema,
  steps: z.array(workoutStepSchema).check(z.minLength(1)),
});

export type WorkoutKind = z.infer<typeof workoutKindSchema>;

/** The kinds without fast running. */
export type SteadyKind = Extract<WorkoutKind, 'easy' | 'long'>;
/** A step before its target pace is set. */
export type StepDefinition = z.infer<typeof stepDefinitionSchema>;

export type WorkoutStep = z.infer<typeof workoutStepSchema>;

/** The steps that the watch executes. Every `Session` is also a `Workout`. */
export type Workout = z.infer<typeof workoutSchema>;

export interface WorkoutDefinition {
  kind: WorkoutKind;
  steps: StepDefinition[];
}
