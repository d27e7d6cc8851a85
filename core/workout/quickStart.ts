import { type StepDefinition, type Workout } from './schema';
import { createDistanceStep, createRepeats, createTimeStep, joinWithRecoveries } from './steps';
import { applyTargets } from './targets';

export const QUICK_START_KINDS = ['easy', 'long', 'tempo', 'intervals', 'fartlek'] as const;

export type QuickStartKind = (typeof QUICK_START_KINDS)[number];

const WARMUP = createTimeStep('warmup', 600);
const COOLDOWN = createTimeStep('cooldown', 600);
const SURGES = [60, 180, 120, 60].map((durationS) => createTimeStep('run', durationS));

const QUICK_START_STEPS: Record<QuickStartKind, StepDefinition[]> = {
  easy: [createTimeStep('run', 30 * 60)],
  long: [createTimeStep('run', 70 * 60)],
  tempo: [WARMUP, createTimeStep('run', 20 * 60), COOLDOWN],
  intervals: [WARMUP, ...createRepeats(4, createDistanceStep('run', 800), 120), COOLDOWN],
  fartlek: [WARMUP, ...joinWithRecoveries(SURGES, 120), COOLDOWN],
};

export function createQuickStartWorkout(
  kind: QuickStartKind,
  fiveKSeconds: number | null,
): Workout {
  return { kind, steps: applyTargets({ kind, steps: QUICK_START_STEPS[kind] }, fiveKSeconds) };
}
