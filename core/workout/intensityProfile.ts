import * as z from 'zod/mini';
import { estimateSteps } from './estimates';
import { type Workout, type WorkoutKind } from './schema';

/** One bar of the diagram that the phone, the watch and the widget draw for a workout. */
export const profileBarSchema = z.object({
  durationS: z.number(),
  /** The bar's height, from 0 to 1. */
  intensity: z.number(),
  /** Run steps are drawn in the color of the workout's kind, and other steps in gray. */
  isRunStep: z.boolean(),
});

export type ProfileBar = z.infer<typeof profileBarSchema>;

const RUN_STEP_INTENSITY: Record<WorkoutKind, number> = {
  easy: 0.45,
  long: 0.55,
  tempo: 0.8,
  fartlek: 0.9,
  intervals: 1,
  trial: 1,
  race: 1,
};

const OTHER_STEP_INTENSITY = { warmup: 0.36, recover: 0.22, cooldown: 0.36 };

export function getIntensityProfile(workout: Workout, fiveKSeconds: number | null): ProfileBar[] {
  const estimates = estimateSteps(workout, fiveKSeconds);
  // A single bar has nothing to be compared with, and at full height it looks like a button.
  const runIntensity = RUN_STEP_INTENSITY[workout.steps.length === 1 ? 'easy' : workout.kind];
  return workout.steps.map((step, index) => ({
    durationS: Math.ceil(estimates[index].durationS),
    intensity: step.type === 'run' ? runIntensity : OTHER_STEP_INTENSITY[step.type],
    isRunStep: step.type === 'run',
  }));
}
