import { bisector } from 'd3-array';
import { interpolateDistanceM } from '@/core/runs/interpolation';
import { type DistanceSample, RUN_START, type StepResult } from '@/core/runs/schema';

/** Samples and route points are stored about every 3 s. A longer interval than this is a gap. */
export const MAX_SAMPLE_INTERVAL_S = 15;

interface Timed {
  elapsedS: number;
}

export interface TimeRange {
  startS: number;
  endS: number;
}

export const timeBisector = bisector((item: Timed) => item.elapsedS);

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
