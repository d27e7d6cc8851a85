import { bisector } from 'd3-array';
import clamp from 'lodash/clamp';
import { getAveragePace } from '@/core/pace/averagePace';
import { RUN_START } from '@/core/runs/computeSplits';
import { interpolateDistanceM } from '@/core/runs/interpolation';
import { type DistanceSample, type RunDetails, type StepResult } from '@/core/runs/schema';

/** Samples and route points are stored about every 3 s. A longer interval than this is a gap. */
export const MAX_SAMPLE_INTERVAL_S = 15;

/** Long enough to average out GPS noise, and short enough to show a 200 m repeat. */
export const PACE_WINDOW_S = 30;

/** A slower pace than 30:00 /km is standing. */
const MAX_PACE_SECONDS_PER_KM = 1800;

interface Timed {
  elapsedS: number;
}

export interface TimeRange {
  startS: number;
  endS: number;
}

export const timeBisector = bisector((item: Timed) => item.elapsedS);

const stepEndBisector = bisector(getStepEndS);

export function getStepEndS({ startS, durationS }: StepResult): number {
  return startS + durationS;
}

/** Returns the sorted `items` within the range, both ends included. */
export function sliceByTime<Item extends Timed>(items: Item[], range: TimeRange): Item[] {
  return items.slice(timeBisector.left(items, range.startS), timeBisector.right(items, range.endS));
}

/** Returns the item of the sorted `items` nearest to `elapsedS`, or null inside a gap. */
export function findNearestInTime<Item extends Timed>(
  items: Item[],
  elapsedS: number,
): Item | null {
  const item = items.at(timeBisector.center(items, elapsedS));
  return item && Math.abs(item.elapsedS - elapsedS) <= MAX_SAMPLE_INTERVAL_S ? item : null;
}

export function getDistanceAtTimeM(samples: DistanceSample[], elapsedS: number): number {
  const index = timeBisector.left(samples, elapsedS);
  const before = samples[index - 1] ?? RUN_START;
  return interpolateDistanceM(before, samples[index] ?? before, elapsedS);
}

/** Returns the step that contains `elapsedS`, or the rest of the run after the last step. */
function getStepRange({ stepResults, samples }: RunDetails, elapsedS: number): TimeRange {
  const result = stepResults.at(stepEndBisector.left(stepResults, elapsedS));
  if (result) return { startS: result.startS, endS: getStepEndS(result) };
  const lastResult = stepResults.at(-1);
  return {
    startS: lastResult ? getStepEndS(lastResult) : 0,
    endS: (samples.at(-1) ?? RUN_START).elapsedS,
  };
}

/**
 * Returns the seconds per kilometer over `windowS` around `elapsedS`, or null while standing. The
 * window stays within one step, so that a recovery does not count against the next repeat.
 */
export function getPaceAtTime(
  run: RunDetails,
  elapsedS: number,
  windowS = PACE_WINDOW_S,
): number | null {
  const step = getStepRange(run, elapsedS);
  const durationS = Math.min(windowS, step.endS - step.startS);
  const startS = clamp(elapsedS - durationS / 2, step.startS, step.endS - durationS);
  const distanceM =
    getDistanceAtTimeM(run.samples, startS + durationS) - getDistanceAtTimeM(run.samples, startS);
  const pace = getAveragePace({ distanceM, durationS });
  return pace !== null && pace <= MAX_PACE_SECONDS_PER_KM ? pace : null;
}
