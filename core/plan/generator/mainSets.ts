import minBy from 'lodash/minBy';
import { type GoalType, type Phase } from '@/core/plan/schema';
import { type WeekSpan } from '@/core/plan/weekCalendar';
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

// The part of a hard session between its warm-up and cool-down. The week index selects a variant.
// Each table has an odd length, so a kind that recurs every two or four weeks still varies.

interface MainSetRequest {
  /** The limit on the fast running. */
  maxWorkS: number;
  /** The limit on the fast running and the recoveries together. */
  maxDistanceM: number;
  week: WeekSpan;
}

const TEMPO_REPEAT_COUNTS = [1, 2, 1, 3, 2];
const TEMPO_RECOVERY_S = 90;
const MIN_TEMPO_REPEAT_S = 5 * 60;
const MIN_TEMPO_WORK_S = 8 * 60;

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
const REPEAT_DURATIONS_S: Record<GoalType, Record<Phase, number[]>> = {
  habit: SHORT_RACE_REPEATS_S,
  '5k': SHORT_RACE_REPEATS_S,
  '10k': TEN_K_REPEATS_S,
  half: LONG_RACE_REPEATS_S,
  marathon: LONG_RACE_REPEATS_S,
};
const MAX_REPEAT_S = 5 * 60;
const TRACK_DISTANCES_M = [200, 300, 400, 600, 800, 1000, 1200, 1600];
const INTERVAL_RECOVERY_FRACTION = 0.6;
const MIN_REPEAT_COUNT = 3;
const MAX_REPEAT_COUNT = 10;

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
  const variantCount = selectVariant(TEMPO_REPEAT_COUNTS, request.week.weekIndex);
  const recoveriesM = (variantCount - 1) * TEMPO_RECOVERY_S * speedsMps.easy;
  const workS = Math.min(request.maxWorkS, (request.maxDistanceM - recoveriesM) / speedsMps.tempo);
  if (workS < MIN_TEMPO_WORK_S) return null;
  const repeatCount = Math.min(variantCount, Math.floor(workS / MIN_TEMPO_REPEAT_S));
  const repeat = createTimeStep('run', roundDown(workS / repeatCount, 60));
  return createRepeats(repeatCount, repeat, TEMPO_RECOVERY_S);
}

/** Returns the track distance nearest the week's variant, of those that allow enough repeats. */
function selectRepeatM({ goal, speedsMps }: Runner, request: MainSetRequest): number {
  const { maxWorkS, maxDistanceM, week } = request;
  const variantS = selectVariant(REPEAT_DURATIONS_S[goal.type][week.phase], week.weekIndex);
  const distancePerWorkSecondM = speedsMps.intervals + INTERVAL_RECOVERY_FRACTION * speedsMps.easy;
  const workS = Math.min(maxWorkS, maxDistanceM / distancePerWorkSecondM);
  const maxRepeatM = Math.min(workS / MIN_REPEAT_COUNT, MAX_REPEAT_S) * speedsMps.intervals;
  const nearestM = minBy(
    TRACK_DISTANCES_M.filter((distanceM) => distanceM <= maxRepeatM),
    (distanceM) => Math.abs(distanceM - variantS * speedsMps.intervals),
  );
  return nearestM ?? TRACK_DISTANCES_M[0];
}

function createIntervalSet(runner: Runner, request: MainSetRequest): StepDefinition[] | null {
  const { speedsMps } = runner;
  const { maxWorkS, maxDistanceM } = request;
  const repeatM = selectRepeatM(runner, request);
  const repeatS = repeatM / speedsMps.intervals;
  const recoveryS = Math.ceil((repeatS * INTERVAL_RECOVERY_FRACTION) / 30) * 30;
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
  const { surgesS, recoveryS } = selectVariant(FARTLEK_PATTERNS, request.week.weekIndex);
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
