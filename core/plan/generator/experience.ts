import sortedIndex from 'lodash/sortedIndex';
import { type Workout } from '@/core/workout/schema';
import { isRunWalk, isSteadyKind } from '@/core/workout/steps';
import { isEasyZoneNearWalking } from '@/core/workout/targets';

// The experience level rises by one with each loading week. It decides how long a runner goes
// between walking breaks, and then which hard sessions the runner is ready for.

/** The duration of each running step of a run and walk, by level. */
const RUN_WALK_STEP_DURATIONS_S = [60, 120, 180, 300, 420, 540];

/** The first level without walking breaks. */
const CONTINUOUS_LEVEL = RUN_WALK_STEP_DURATIONS_S.length;

/** The level from which each kind of hard session is planned. */
export const MIN_EXPERIENCE_LEVELS = {
  fartlek: CONTINUOUS_LEVEL + 1,
  tempo: CONTINUOUS_LEVEL + 3,
  intervals: CONTINUOUS_LEVEL + 6,
};

/** `slowLevel` applies from a 5K time of 40:00. */
const INITIAL_LEVELS = [
  { minLongestRunM: 5000, level: MIN_EXPERIENCE_LEVELS.intervals, slowLevel: 3 },
  { minLongestRunM: 3000, level: CONTINUOUS_LEVEL, slowLevel: 2 },
  { minLongestRunM: 2000, level: 1, slowLevel: 1 },
];

/** A 5K at this time or faster was run without walking breaks. */
const MAX_CONTINUOUS_FIVE_K_SECONDS = 30 * 60;

/** A runner with such a time and no recent distance is returning, and needs two weeks of walks. */
const RETURNING_LEVEL = CONTINUOUS_LEVEL - 2;

export function isContinuousFiveK(fiveKSeconds: number | null): boolean {
  return fiveKSeconds !== null && fiveKSeconds <= MAX_CONTINUOUS_FIVE_K_SECONDS;
}

export function getInitialLevel(longestRecentRunM: number, fiveKSeconds: number | null): number {
  const row = INITIAL_LEVELS.find(({ minLongestRunM }) => longestRecentRunM >= minLongestRunM);
  const level = (isEasyZoneNearWalking(fiveKSeconds) ? row?.slowLevel : row?.level) ?? 0;
  return isContinuousFiveK(fiveKSeconds) ? Math.max(level, RETURNING_LEVEL) : level;
}

/** Returns the lowest level at which `workout` is planned. */
export function getWorkoutLevel(workout: Workout): number {
  const { kind, steps } = workout;
  if (kind === 'trial' || kind === 'race') return 0;
  if (!isSteadyKind(kind)) return MIN_EXPERIENCE_LEVELS[kind];
  if (!isRunWalk(workout)) return CONTINUOUS_LEVEL;
  const runStep = steps.find(({ type, measure }) => type === 'run' && measure === 'time');
  return sortedIndex(RUN_WALK_STEP_DURATIONS_S, runStep?.amount ?? 0);
}

/** Returns null for a runner who needs no walking breaks. */
export function getRunWalkStepDurationS(level: number, fiveKSeconds: number | null): number | null {
  if (level < CONTINUOUS_LEVEL) return RUN_WALK_STEP_DURATIONS_S[level];
  return isEasyZoneNearWalking(fiveKSeconds)
    ? RUN_WALK_STEP_DURATIONS_S[CONTINUOUS_LEVEL - 1]
    : null;
}
