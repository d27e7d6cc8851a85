import { bisector, pairs, range, sum } from 'd3-array';
import clamp from 'lodash/clamp';
import { getAveragePace, type Segment } from '@/core/pace/averagePace';
import { RUN_START, type RunDetails } from '@/core/runs/schema';
import { getDistanceAtTimeM, getStepEndS, type TimeRange } from './timeline';

/** Long enough to average out GPS noise, and short enough to show a surge. */
export const SMOOTHING_WINDOW_S = 45;

/** The window is divided into equal intervals, and those near its center count most. */
const INTERVAL_WEIGHTS = [1, 2, 3, 4, 3, 2, 1];
const CENTER_INDEX = 3;

/** A shorter step, such as a skipped one, has too few samples for a pace of its own. */
const MIN_STEP_DURATION_S = 15;

const MAX_STANDING_SPEED_MPS = 0.5;

const stepEndBisector = bisector(getStepEndS);

function getWindowBounds({ stepResults, samples }: RunDetails, elapsedS: number): TimeRange {
  const result = stepResults.at(stepEndBisector.left(stepResults, elapsedS));
  return result && result.durationS >= MIN_STEP_DURATION_S
    ? { startS: result.startS, endS: getStepEndS(result) }
    : { startS: 0, endS: (samples.at(-1) ?? RUN_START).elapsedS };
}

function measureIntervals(run: RunDetails, timeS: number, windowS: number): Segment[] {
  const { startS, endS } = getWindowBounds(run, timeS);
  // A window centered on a bound would lose half of its samples, and spike there.
  const insetS = Math.min(windowS / 4, (endS - startS) / 2);
  const centerS = clamp(timeS, startS + insetS, endS - insetS);
  const boundaries = range(INTERVAL_WEIGHTS.length + 1).map((index) => {
    const offsetS = windowS * (index / INTERVAL_WEIGHTS.length - 0.5);
    const elapsedS = clamp(centerS + offsetS, startS, endS);
    return { elapsedS, distanceM: getDistanceAtTimeM(run.samples, elapsedS) };
  });
  return pairs(boundaries, (start, end) => ({
    distanceM: end.distanceM - start.distanceM,
    durationS: end.elapsedS - start.elapsedS,
  }));
}

function isMoving({ distanceM, durationS }: Segment): boolean {
  return distanceM > MAX_STANDING_SPEED_MPS * durationS;
}

/**
 * Returns the seconds per kilometer over `windowS` around `elapsedS`, or null while standing. The
 * window excludes stops and stays within one step, so that neither a stop nor a recovery counts
 * against the running next to it.
 */
export function getSmoothedPace(
  run: RunDetails,
  elapsedS: number,
  windowS = SMOOTHING_WINDOW_S,
): number | null {
  const intervals = measureIntervals(run, elapsedS, windowS);
  if (!isMoving(intervals[CENTER_INDEX])) return null;
  const weights = intervals.map((interval, index) =>
    isMoving(interval) ? INTERVAL_WEIGHTS[index] : 0,
  );
  return getAveragePace({
    distanceM: sum(intervals, ({ distanceM }, index) => distanceM * weights[index]),
    durationS: sum(intervals, ({ durationS }, index) => durationS * weights[index]),
  });
}
