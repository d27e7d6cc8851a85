/** A runner and the receiver both take a few seconds to reach a new speed. */
const TRANSITION_SAMPLE_COUNT = 4;
const MIN_SETTLED_SAMPLE_COUNT = 2;

/** A score is the difference between the means on both sides of a change, in standard errors. */
export interface ChangeThresholds {
  /** A change with a lower score is ignored. */
  minScore: number;
  /** A change with a higher score is followed in full. */
  fullScore: number;
}

interface ChangePoint {
  /** The number of speeds after the change. */
  recentCount: number;
  /** The part of the sum of squared deviations that the change accounts for. */
  explainedSquares: number;
}

// The sums are plain loops because this runs every second in the watch's interpreter.

function averageLastSpeeds(speedsMps: number[], count: number): number {
  let sumMps = 0;
  for (let index = speedsMps.length - count; index < speedsMps.length; index += 1) {
    sumMps += speedsMps[index];
  }
  return sumMps / count;
}

/** Returns the split of `speedsMps` into two constant speeds with the least squared error. */
function findChangePoint(speedsMps: number[], meanMps: number): ChangePoint {
  const count = speedsMps.length;
  let strongest = { recentCount: count, explainedSquares: 0 };
  let deviationSumMps = 0;
  for (let recentCount = 1; recentCount < count; recentCount += 1) {
    deviationSumMps += speedsMps[count - recentCount] - meanMps;
    const explainedSquares = (deviationSumMps ** 2 * count) / (recentCount * (count - recentCount));
    if (explainedSquares > strongest.explainedSquares) {
      strongest = { recentCount, explainedSquares };
    }
  }
  return strongest;
}

/** Averages the speeds after a change, without the transition once enough speeds follow it. */
function getSettledSpeedMps(speedsMps: number[], { recentCount }: ChangePoint): number {
  const settledCount = Math.max(recentCount - TRANSITION_SAMPLE_COUNT, MIN_SETTLED_SAMPLE_COUNT);
  return averageLastSpeeds(speedsMps, Math.min(settledCount, recentCount));
}

/**
 * Returns the mean of `speedsMps` (oldest first, not empty) or, after a clear change, the mean of
 * the newer ones. A less clear change blends the two, so that the result does not flicker.
 * `noiseFloorMps` is the slowly varying error that the scatter of a short window does not reveal.
 */
export function smoothSpeeds(
  speedsMps: number[],
  noiseFloorMps: number,
  thresholds: ChangeThresholds,
): number {
  const { minScore, fullScore } = thresholds;
  const meanMps = averageLastSpeeds(speedsMps, speedsMps.length);
  const changePoint = findChangePoint(speedsMps, meanMps);
  const totalSquares = speedsMps.reduce((sum, speedMps) => sum + (speedMps - meanMps) ** 2, 0);
  const noiseVariance = (totalSquares - changePoint.explainedSquares) / speedsMps.length;
  const score = Math.sqrt(changePoint.explainedSquares / (noiseVariance + noiseFloorMps ** 2));
  if (score <= minScore) return meanMps;
  const weight = Math.min((score - minScore) / (fullScore - minScore), 1);
  return meanMps + weight * (getSettledSpeedMps(speedsMps, changePoint) - meanMps);
}
