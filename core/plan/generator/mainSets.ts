import { type GoalType } from '@/core/plan/schema';
import { type StepDefinition } from '@/core/workout/schema';
import {
  createDistanceStep,
  createRepeats,
  createTimeStep,
  joinWithRecoveries,
} from '@/core/workout/steps';
import { type HardKind } from './hardKinds';
import { roundDown } from './roundDown';
import { type Runner } from './runner';

// The part of a hard session between its warm-up and cool-down. Each table of variants has five
// entries, so that a kind which recurs every two or four weeks still meets all of them.

export interface MainSetRequest {
  /** The limit on the fast running. */
  maxWorkS: number;
  /** The limit on the fast running and the recoveries together. */
  maxDistanceM: number;
  weekIndex: number;
}

const TEMPO_REPEAT_COUNTS = [1, 2, 1, 3, 2];
const TEMPO_RECOVERY_S = 90;
const MIN_TEMPO_REPEAT_S = 5 * 60;
const MIN_TEMPO_WORK_S = 8 * 60;

/** A repeat is the longest track distance that the runner covers within this duration. */
const INTERVAL_DURATIONS_S: Record<GoalType, number[]> = {
  habit: [90, 120, 180, 120, 150],
  '5k': [180, 120, 90, 240, 120],
  '10k': [240, 180, 120, 300, 180],
  half: [240, 300, 180, 300, 240],
  marathon: [240, 300, 180, 300, 240],
};
const TRACK_DISTANCES_M = [200, 300, 400, 600, 800, 1000, 1200, 1600];
const INTERVAL_RECOVERY_SHARE = 0.65;
const MIN_REPEAT_COUNT = 3;
const MAX_REPEAT_COUNT = 12;

/** `surgesS` repeats for as long as the session has room. */
const FARTLEK_PATTERNS = [
  { surgesS: [30], recoveryS: 60 },
  { surgesS: [60], recoveryS: 90 },
  { surgesS: [30, 60, 90], recoveryS: 90 },
  { surgesS: [45], recoveryS: 60 },
  { surgesS: [60, 120], recoveryS: 90 },
];

function selectVariant<Variant>(variants: Variant[], index: number): Variant {
  return variants[index % variants.length];
}

function createTempoSet({ speedsMps }: Runner, request: MainSetRequest): StepDefinition[] | null {
  const variantCount = selectVariant(TEMPO_REPEAT_COUNTS, request.weekIndex);
  const recoveriesM = (variantCount - 1) * TEMPO_RECOVERY_S * speedsMps.easy;
  const workS = Math.min(request.maxWorkS, (request.maxDistanceM - recoveriesM) / speedsMps.tempo);
  if (workS < MIN_TEMPO_WORK_S) return null;
  const repeatCount = Math.min(variantCount, Math.floor(workS / MIN_TEMPO_REPEAT_S));
  const repeat = createTimeStep('run', roundDown(workS / repeatCount, 60));
  return createRepeats(repeatCount, repeat, TEMPO_RECOVERY_S);
}

function createIntervalSet(
  { goal, speedsMps }: Runner,
  { maxWorkS, maxDistanceM, weekIndex }: MainSetRequest,
): StepDefinition[] | null {
  const variantS = selectVariant(INTERVAL_DURATIONS_S[goal.type], weekIndex);
  const availableS =
    maxDistanceM / (speedsMps.intervals + INTERVAL_RECOVERY_SHARE * speedsMps.easy);
  const maxRepeatS = Math.min(variantS, Math.min(maxWorkS, availableS) / (MIN_REPEAT_COUNT + 1));
  const repeatM =
    TRACK_DISTANCES_M.findLast((distanceM) => distanceM <= maxRepeatS * speedsMps.intervals) ??
    TRACK_DISTANCES_M[0];
  const repeatS = repeatM / speedsMps.intervals;
  const recoveryS = Math.ceil((repeatS * INTERVAL_RECOVERY_SHARE) / 30) * 30;
  const recoveryM = recoveryS * speedsMps.easy;
  const repeatCount = Math.floor(
    Math.min(
      maxWorkS / repeatS,
      (maxDistanceM + recoveryM) / (repeatM + recoveryM),
      MAX_REPEAT_COUNT,
    ),
  );
  if (repeatCount < MIN_REPEAT_COUNT) return null;
  return createRepeats(repeatCount, createDistanceStep('run', repeatM), recoveryS);
}

function createFartlekSet({ speedsMps }: Runner, request: MainSetRequest): StepDefinition[] | null {
  const { surgesS, recoveryS } = selectVariant(FARTLEK_PATTERNS, request.weekIndex);
  // Surges have no target, so the whole set is estimated at the easy pace.
  const maxDurationS = request.maxDistanceM / speedsMps.easy;
  const surges: StepDefinition[] = [];
  let workS = 0;
  while (surges.length < MAX_REPEAT_COUNT) {
    const surgeS = selectVariant(surgesS, surges.length);
    workS += surgeS;
    if (workS > request.maxWorkS || workS + surges.length * recoveryS > maxDurationS) break;
    surges.push(createTimeStep('run', surgeS));
  }
  return surges.length < MIN_REPEAT_COUNT ? null : joinWithRecoveries(surges, recoveryS);
}

const SET_FACTORIES = {
  tempo: createTempoSet,
  intervals: createIntervalSet,
  fartlek: createFartlekSet,
};

/** Returns null when the limits of `request` leave no room for a worthwhile set. */
export function createMainSet(
  runner: Runner,
  kind: HardKind,
  request: MainSetRequest,
): StepDefinition[] | null {
  return SET_FACTORIES[kind](runner, request);
}
