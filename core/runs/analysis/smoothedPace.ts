import { bisector, sum } from 'd3-array';
import clamp from 'lodash/clamp';
import { getAveragePace } from '@/core/pace/averagePace';
import { RUN_START, type Split } from '@/core/runs/computeSplits';
import { type RunDetails } from '@/core/runs/schema';
import { getDistanceAtTimeM, getStepEndS, type TimeRange } from './timeline';

/** Long enough to average out GPS noise, and short enough to show a surge. */
export const PACE_WINDOW_S = 45;

/** Nested windows weight their center most, which gives a smoother line than a single window. */
const WINDOW_FRACTIONS = [0.25, 0.5, 0.75, 1];

/** A shorter step, such as a skipped one, has too few samples for a pace of its own. */
const MIN_STEP_DURATION_S = 15;

/** A slower pace than 30:00 /km is standing. */
const MAX_PACE_SECONDS_PER_KM = 1800;

const stepEndBisector = bisector(getStepEndS);

function getWindowBounds({ stepResults, samples }: RunDetails, elapsedS: number): TimeRange {
  const result = stepResults.at(stepEndBisector.left(stepResults, elapsedS));
  return result && result.durationS >= MIN_STEP_DURATION_S
    ? { startS: result.startS, endS: getStepEndS(result) }
    : { startS: 0, endS: (samples.at(-1) ?? RUN_START).elapsedS };
}

function measureWindow(run: RunDetails, centerS: number, windowS: number): Split {
  const bounds = getWindowBounds(run, centerS);
  const durationS = Math.min(windowS, bounds.endS - bounds.startS);
  const startS = clamp(centerS - durationS / 2, bounds.startS, bounds.endS - durationS);
  const startM = getDistanceAtTimeM(run.samples, startS);
  return { durationS, distanceM: getDistanceAtTimeM(run.samples, startS + durationS) - startM };
}

/**
 * Returns the seconds per kilometer over `windowS` around `elapsedS`, or null while standing. The
 * window stays within one step, so that a recovery does not count against the next repeat.
 */
export function getSmoothedPace(
  run: RunDetails,
  elapsedS: number,
  windowS = PACE_WINDOW_S,
): number | null {
  const windows = WINDOW_FRACTIONS.map((fraction) =>
    measureWindow(run, elapsedS, fraction * windowS),
  );
  const pace = getAveragePace({
    distanceM: sum(windows, ({ distanceM }) => distanceM),
    durationS: sum(windows, ({ durationS }) => durationS),
  });
  return pace !== null && pace <= MAX_PACE_SECONDS_PER_KM ? pace : null;
}
