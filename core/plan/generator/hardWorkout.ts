import { createTimeStep } from '@/core/workout/steps';
import { MIN_EXPERIENCE_LEVELS } from './experience';
import { type HardKind } from './hardKinds';
import { createMainSet } from './mainSets';
import { type Runner } from './runner';
import { createSizedWorkout, type SizedWorkout } from './sizedWorkout';
import { type WeekOutline } from './weekOutline';

/**
 * The fast running of a full-size session: the larger of `durationS` and `weekFraction` of a week.
 * Tempo and intervals stay below their limits of 10% and 8%, because rounding shortens a week.
 */
const FULL_WORK: Record<HardKind, { durationS: number; weekFraction: number }> = {
  tempo: { durationS: 20 * 60, weekFraction: 0.09 },
  intervals: { durationS: 16 * 60, weekFraction: 0.07 },
  fartlek: { durationS: 16 * 60, weekFraction: 0.07 },
};
const STARTING_WORK_FRACTION = 0.5;
const CUTBACK_WORK_FRACTION = 0.375;

/** A runner who is new to a kind of session reaches its full size after this many levels. */
const LEVEL_COUNT_TO_FULL_WORK = 4;

interface WarmupOption {
  warmupS: number;
  cooldownS: number;
}

const SHORTEST_WARMUP = { warmupS: 10 * 60, cooldownS: 5 * 60 };
const STANDARD_WARMUP = { warmupS: 10 * 60, cooldownS: 10 * 60 };
const WARMUP_OPTIONS: WarmupOption[] = [
  STANDARD_WARMUP,
  { warmupS: 15 * 60, cooldownS: 10 * 60 },
  { warmupS: 15 * 60, cooldownS: 15 * 60 },
  { warmupS: 20 * 60, cooldownS: 15 * 60 },
];

interface HardWorkoutRequest {
  kind: HardKind;
  week: WeekOutline;
  weekDistanceM: number;
  /** A longer warm-up and cool-down bring a short session up to this distance. */
  typicalDistanceM: number;
  maxDistanceM: number;
  /** The previous week's workout of the same kind. */
  previousWorkout: SizedWorkout | undefined;
}

function getWorkFraction(kind: HardKind, week: WeekOutline): number {
  const { load, experienceLevel, workProgress } = week;
  if (load.type === 'cutback') return CUTBACK_WORK_FRACTION;
  const readiness = (experienceLevel - MIN_EXPERIENCE_LEVELS[kind]) / LEVEL_COUNT_TO_FULL_WORK;
  const fraction =
    STARTING_WORK_FRACTION + (1 - STARTING_WORK_FRACTION) * Math.min(workProgress, readiness);
  return load.type === 'taper'
    ? Math.max(fraction * load.fraction, STARTING_WORK_FRACTION)
    : fraction;
}

function getMaxWorkS(runner: Runner, { kind, week, weekDistanceM }: HardWorkoutRequest): number {
  const { durationS, weekFraction } = FULL_WORK[kind];
  const speedMps = runner.speedsMps[kind === 'tempo' ? 'tempo' : 'intervals'];
  return (
    Math.max(durationS, (weekDistanceM * weekFraction) / speedMps) * getWorkFraction(kind, week)
  );
}

/** Returns null when no session of this kind fits within `maxDistanceM`. */
export function createHardWorkout(
  runner: Runner,
  request: HardWorkoutRequest,
): SizedWorkout | null {
  const { kind, week, typicalDistanceM, maxDistanceM } = request;
  function getWarmupM({ warmupS, cooldownS }: WarmupOption): number {
    return (warmupS + cooldownS) * runner.speedsMps.easy;
  }
  const mainSet = createMainSet(runner, kind, {
    maxWorkS: getMaxWorkS(runner, request),
    maxDistanceM: maxDistanceM - getWarmupM(SHORTEST_WARMUP),
    week,
    previousSet: request.previousWorkout?.steps.slice(1, -1) ?? [],
  });
  if (!mainSet) return null;

  const mainSetM = createSizedWorkout(runner, { kind, steps: mainSet }).distanceM;
  const maxWarmupM = Math.min(
    Math.max(typicalDistanceM - mainSetM, getWarmupM(STANDARD_WARMUP)),
    maxDistanceM - mainSetM,
  );
  const { warmupS, cooldownS } =
    WARMUP_OPTIONS.findLast((option) => getWarmupM(option) <= maxWarmupM) ?? SHORTEST_WARMUP;
  return createSizedWorkout(runner, {
    kind,
    steps: [createTimeStep('warmup', warmupS), ...mainSet, createTimeStep('cooldown', cooldownS)],
  });
}
