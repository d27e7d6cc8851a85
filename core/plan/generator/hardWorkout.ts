import { MIN_SESSION_DURATION_S } from '@/core/plan/runLimits';
import { estimateWorkout } from '@/core/workout/estimates';
import { createTimeStep } from '@/core/workout/steps';
import { MIN_LEVELS } from './experience';
import { type HardKind } from './hardKinds';
import { createMainSet } from './mainSets';
import { type Runner } from './runner';
import { createSizedWorkout, type SizedWorkout } from './sizedWorkout';
import { type WeekOutline } from './weekOutline';

/**
 * The fast running of a full-size session: `durationS`, or `weekShare` of the week if that is more.
 * The shares are a point below the limits of 10% and 8%, because rounding shortens the week.
 */
const FULL_WORK: Record<HardKind, { durationS: number; weekShare: number }> = {
  tempo: { durationS: 20 * 60, weekShare: 0.09 },
  intervals: { durationS: 16 * 60, weekShare: 0.07 },
  fartlek: { durationS: 10 * 60, weekShare: 0.05 },
};
const STARTING_WORK_SHARE = 0.5;

/** A runner who is new to a kind of session reaches its full size after this many levels. */
const LEVEL_COUNT_TO_FULL_WORK = 4;

/** A session takes the longest pair that its distance allows. */
const WARMUP_OPTIONS = [
  { warmupS: 5 * 60, cooldownS: 5 * 60 },
  { warmupS: 10 * 60, cooldownS: 5 * 60 },
  { warmupS: 10 * 60, cooldownS: 10 * 60 },
  { warmupS: 15 * 60, cooldownS: 10 * 60 },
  { warmupS: 15 * 60, cooldownS: 15 * 60 },
  { warmupS: 20 * 60, cooldownS: 15 * 60 },
  { warmupS: 20 * 60, cooldownS: 20 * 60 },
];

interface HardWorkoutRequest {
  kind: HardKind;
  week: WeekOutline;
  weekDistanceM: number;
  maxDistanceM: number;
}

function getMaxWorkS(runner: Runner, { kind, week, weekDistanceM }: HardWorkoutRequest): number {
  const { durationS, weekShare } = FULL_WORK[kind];
  const speedMps = runner.speedsMps[kind === 'tempo' ? 'tempo' : 'intervals'];
  const fullWorkS = Math.max(durationS, (weekDistanceM * weekShare) / speedMps);
  const readiness = (week.experienceLevel - MIN_LEVELS[kind]) / LEVEL_COUNT_TO_FULL_WORK;
  const progress = week.load.type === 'loading' ? Math.min(week.workProgress, readiness) : 0;
  const taperShare = week.load.type === 'taper' && readiness >= 1 ? week.load.share : 0;
  return (
    fullWorkS * Math.max(STARTING_WORK_SHARE + (1 - STARTING_WORK_SHARE) * progress, taperShare)
  );
}

/** Returns null when no session of this kind fits within `maxDistanceM`. */
export function createHardWorkout(
  runner: Runner,
  request: HardWorkoutRequest,
): SizedWorkout | null {
  const { kind, week, maxDistanceM } = request;
  function getRemainingM({ warmupS, cooldownS }: (typeof WARMUP_OPTIONS)[number]): number {
    return maxDistanceM - (warmupS + cooldownS) * runner.speedsMps.easy;
  }
  const mainSet = createMainSet(runner, kind, {
    maxWorkS: getMaxWorkS(runner, request),
    maxDistanceM: getRemainingM(WARMUP_OPTIONS[0]),
    weekIndex: week.weekIndex,
  });
  if (!mainSet) return null;

  const mainSetM = createSizedWorkout(runner, { kind, steps: mainSet }).distanceM;
  const { warmupS, cooldownS } =
    WARMUP_OPTIONS.findLast((option) => getRemainingM(option) >= mainSetM) ?? WARMUP_OPTIONS[0];
  const workout = createSizedWorkout(runner, {
    kind,
    steps: [createTimeStep('warmup', warmupS), ...mainSet, createTimeStep('cooldown', cooldownS)],
  });
  const { durationS } = estimateWorkout(workout, runner.fiveKSeconds);
  return durationS >= MIN_SESSION_DURATION_S ? workout : null;
}
