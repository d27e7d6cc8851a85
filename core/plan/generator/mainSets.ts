import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import { type WeekSpan } from '@/core/plan/weekCalendar';
import { type StepDefinition } from '@/core/workout/schema';
import {
  createDistanceStep,
  createRepeats,
  createTimeStep,
  joinWithRecoveries,
} from '@/core/workout/steps';
import { type HardKind } from './hardKinds';
import {
  FARTLEK_PATTERNS,
  type FartlekPattern,
  REPEAT_DURATIONS_S,
  rotateVariants,
  TEMPO_REPEAT_COUNTS,
} from './mainSetVariants';
import { roundDown } from './roundDown';
import { type Runner } from './runner';

/** The steps of a hard session between its warm-up and cool-down. */
type MainSet = StepDefinition[];

interface MainSetRequest {
  /** The limit on the fast running. */
  maxWorkS: number;
  /** The limit on the fast running and the recoveries together. */
  maxDistanceM: number;
  week: WeekSpan;
  /** The previous week's set of the same kind. Empty when that week had none. */
  previousSet: MainSet;
}

const TEMPO_RECOVERY_S = 90;
const MIN_TEMPO_REPEAT_S = 5 * 60;
const MIN_TEMPO_WORK_S = 8 * 60;

const MAX_REPEAT_S = 5 * 60;
const TRACK_DISTANCES_M = [200, 300, 400, 600, 800, 1000, 1200, 1600];
const INTERVAL_RECOVERY_FRACTION = 0.6;
const MIN_REPEAT_COUNT = 3;
const MAX_REPEAT_COUNT = 10;

function createTempoSet(
  { speedsMps }: Runner,
  request: MainSetRequest,
  maxRepeatCount: number,
): MainSet | null {
  const recoveriesM = (maxRepeatCount - 1) * TEMPO_RECOVERY_S * speedsMps.easy;
  const workS = Math.min(request.maxWorkS, (request.maxDistanceM - recoveriesM) / speedsMps.tempo);
  if (workS < MIN_TEMPO_WORK_S) return null;
  const repeatCount = Math.min(maxRepeatCount, Math.floor(workS / MIN_TEMPO_REPEAT_S));
  const repeat = createTimeStep('run', roundDown(workS / repeatCount, 60));
  return createRepeats(repeatCount, repeat, TEMPO_RECOVERY_S);
}

/** Lists the track distances that allow enough repeats, nearest to the week's variant first. */
function listRepeatDistancesM({ goal, speedsMps }: Runner, request: MainSetRequest): number[] {
  const { maxWorkS, maxDistanceM, week } = request;
  const [variantS] = rotateVariants(REPEAT_DURATIONS_S[goal.type][week.phase], week);
  const distancePerWorkSecondM = speedsMps.intervals + INTERVAL_RECOVERY_FRACTION * speedsMps.easy;
  const workS = Math.min(maxWorkS, maxDistanceM / distancePerWorkSecondM);
  const maxRepeatM = Math.min(workS / MIN_REPEAT_COUNT, MAX_REPEAT_S) * speedsMps.intervals;
  const distancesM = sortBy(
    TRACK_DISTANCES_M.filter((distanceM) => distanceM <= maxRepeatM),
    (distanceM) => Math.abs(distanceM - variantS * speedsMps.intervals),
  );
  return distancesM.length > 0 ? distancesM : [TRACK_DISTANCES_M[0]];
}

function createIntervalSet(
  { speedsMps }: Runner,
  { maxWorkS, maxDistanceM }: MainSetRequest,
  repeatM: number,
): MainSet | null {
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

function createFartlekSet(
  { speedsMps }: Runner,
  request: MainSetRequest,
  { surgesS, recoveryS }: FartlekPattern,
): MainSet | null {
  // Surges have no target, so the whole set is estimated at the easy pace.
  const maxDurationS = request.maxDistanceM / speedsMps.easy;
  const surges: StepDefinition[] = [];
  let workS = 0;
  while (surges.length < MAX_REPEAT_COUNT) {
    const surgeS = surgesS[surges.length % surgesS.length];
    workS += surgeS;
    if (workS > request.maxWorkS || workS + surges.length * recoveryS > maxDurationS) break;
    surges.push(createTimeStep('run', surgeS));
  }
  return surges.length < MIN_REPEAT_COUNT ? null : joinWithRecoveries(surges, recoveryS);
}

/** Yields a set for each variant, the week's own first. Null is a variant that does not fit. */
function* generateMainSets(
  runner: Runner,
  kind: HardKind,
  request: MainSetRequest,
): Generator<MainSet | null> {
  if (kind === 'tempo') {
    for (const repeatCount of rotateVariants(TEMPO_REPEAT_COUNTS, request.week)) {
      yield createTempoSet(runner, request, repeatCount);
    }
  } else if (kind === 'intervals') {
    for (const repeatM of listRepeatDistancesM(runner, request)) {
      yield createIntervalSet(runner, request, repeatM);
    }
  } else {
    for (const pattern of rotateVariants(FARTLEK_PATTERNS, request.week)) {
      yield createFartlekSet(runner, request, pattern);
    }
  }
}

function areSetsEqual(left: MainSet, right: MainSet): boolean {
  return isEqual(
    left.map(({ amount }) => amount),
    right.map(({ amount }) => amount),
  );
}

/**
 * Returns the week's variant, or null when it exceeds the limits of `request`. A variant that
 * equals `request.previousSet` is replaced by the next one that differs, if any fits.
 */
export function createMainSet(
  runner: Runner,
  kind: HardKind,
  request: MainSetRequest,
): MainSet | null {
  const [weekSet] = generateMainSets(runner, kind, request);
  if (weekSet === null || !areSetsEqual(weekSet, request.previousSet)) return weekSet;
  const sets = [...generateMainSets(runner, kind, request)];
  return sets.find((set) => set !== null && !areSetsEqual(set, weekSet)) ?? weekSet;
}
