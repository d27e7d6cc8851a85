import { type GoalType, type Phase } from '@/core/plan/schema';
import { type WeekSpan } from '@/core/plan/weekCalendar';

// Each table has an odd length, so a kind that recurs every two or four weeks still varies.

export const TEMPO_REPEAT_COUNTS = [1, 2, 1, 3, 2];

/** Repeats lengthen toward the race, and more so for a longer race. */
const SHORT_RACE_REPEATS_S = {
  base: [90],
  build: [120, 180, 90],
  peak: [180, 120, 240],
  taper: [90],
};
const TEN_K_REPEATS_S = {
  base: [120],
  build: [180, 120, 240],
  peak: [300, 180, 240],
  taper: [120],
};
const LONG_RACE_REPEATS_S = {
  base: [120],
  build: [240, 120, 180],
  peak: [240, 300, 180],
  taper: [120],
};
export const REPEAT_DURATIONS_S: Record<GoalType, Record<Phase, number[]>> = {
  habit: SHORT_RACE_REPEATS_S,
  '5k': SHORT_RACE_REPEATS_S,
  '10k': TEN_K_REPEATS_S,
  half: LONG_RACE_REPEATS_S,
  marathon: LONG_RACE_REPEATS_S,
};

export interface FartlekPattern {
  /** Repeats up to the limits of the session. */
  surgesS: number[];
  recoveryS: number;
}

export const FARTLEK_PATTERNS: FartlekPattern[] = [
  { surgesS: [30], recoveryS: 60 },
  { surgesS: [60], recoveryS: 90 },
  { surgesS: [30, 60, 90], recoveryS: 90 },
  { surgesS: [45], recoveryS: 60 },
  { surgesS: [60, 120], recoveryS: 90 },
];

/** Rotates `variants` so that the one for `weekIndex` is first. */
export function rotateVariants<Variant>(variants: Variant[], { weekIndex }: WeekSpan): Variant[] {
  return variants.map((_variant, index) => variants[(weekIndex + index) % variants.length]);
}
