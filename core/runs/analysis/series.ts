import { bisector, min, quantile, range } from 'd3-array';
import { getAverageHeartRateBpm } from '@/core/runs/createRunRecord';
import { RUN_START, type RunDetails, type RunSample } from '@/core/runs/schema';
import { getSmoothedPace, SMOOTHING_WINDOW_S } from './smoothedPace';
import { getDistanceAtTimeM, sliceByTime } from './timeline';

/** Samples at only the start and the finish are totals, with nothing to plot between them. */
const MIN_SAMPLE_COUNT = 3;

/** About the width of a chart on a phone. */
const MAX_POINT_COUNT = 300;

/** The pace window of a long run spans this many points, so that its line is no rougher. */
const SMOOTHING_POINT_COUNT = 8;

const distanceBisector = bisector((point: SeriesPoint) => point.distanceM);

export interface SeriesPoint extends RunSample {
  /** Null while the runner stands. */
  paceSecondsPerKm: number | null;
}

/** Resamples `run` at equal intervals of time. Both charts and the cursor use these points. */
export function createSeries(run: RunDetails): SeriesPoint[] {
  const { samples } = run;
  if (samples.length < MIN_SAMPLE_COUNT) return [];
  const pointCount = Math.min(samples.length, MAX_POINT_COUNT);
  const durationS = samples[samples.length - 1].elapsedS;
  const intervalS = durationS / (pointCount - 1);
  const paceWindowS = Math.max(SMOOTHING_WINDOW_S, SMOOTHING_POINT_COUNT * intervalS);
  return range(pointCount).map((index) => {
    const elapsedS = durationS * (index / (pointCount - 1));
    const heartRateWindow = { startS: elapsedS - intervalS, endS: elapsedS + intervalS };
    return {
      elapsedS,
      distanceM: getDistanceAtTimeM(samples, elapsedS),
      paceSecondsPerKm: getSmoothedPace(run, elapsedS, paceWindowS),
      heartRateBpm: getAverageHeartRateBpm(sliceByTime(samples, heartRateWindow)),
    };
  });
}

export function getBestPace(series: SeriesPoint[]): number | null {
  return min(series, (point) => point.paceSecondsPerKm) ?? null;
}

/**
 * Returns the pace that the runner beat for `fraction` of the distance, or null without any pace.
 * A stop covers no distance, so it has no weight however long it lasts.
 */
export function getPaceQuantile(series: SeriesPoint[], fraction: number): number | null {
  const { distanceM } = series.at(-1) ?? RUN_START;
  const paces = range(series.length).map((index) => {
    const pointIndex = distanceBisector.center(series, (distanceM * index) / series.length);
    return series[pointIndex].paceSecondsPerKm;
  });
  return quantile(paces, fraction) ?? null;
}
