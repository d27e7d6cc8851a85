import { createRunRecord } from '@/core/runs/createRunRecord';
import { interpolateDistanceM } from '@/core/runs/interpolation';
import { type DistanceSample, RUN_START, type RunRecord, type RunSample } from '@/core/runs/schema';
import { type LoggedRoutePoint, type LoggedSample, type RunHeader, type RunSeries } from './runLog';

/** A run whose route has the accuracies that Health needs. */
export interface AssembledRun extends RunRecord {
  route: LoggedRoutePoint[];
}

/**
 * Sorts `items` and keeps the last one of each instant. A split boundary inside a GPS gap is logged
 * after later samples, and a pause can repeat the instant of the previous sample.
 */
function sortByTime<Item>(items: Item[], getTimeS: (item: Item) => number): Item[] {
  const sorted = [...items].sort((left, right) => getTimeS(left) - getTimeS(right));
  return sorted.filter(
    (item, index) => index === sorted.length - 1 || getTimeS(item) < getTimeS(sorted[index + 1]),
  );
}

function isMeasured(sample: LoggedSample): sample is RunSample {
  return sample.distanceM !== null;
}

/** Interpolates each unknown distance between the measured samples around it. */
function fillDistances(samples: LoggedSample[]): RunSample[] {
  const measured: DistanceSample[] = [RUN_START, ...samples.filter(isMeasured)];
  let measuredIndex = 0;
  return samples.map((sample) => {
    if (isMeasured(sample)) {
      measuredIndex += 1;
      return sample;
    }
    const before = measured[measuredIndex];
    const after = measured.at(measuredIndex + 1) ?? before;
    return { ...sample, distanceM: interpolateDistanceM(before, after, sample.elapsedS) };
  });
}

/** Returns `series` with a last sample at `totals`, unless the log reaches that far by itself. */
export function extendToTotals(series: RunSeries, totals: DistanceSample): RunSeries {
  const isComplete = series.samples.some(({ elapsedS }) => totals.elapsedS - elapsedS < 1);
  if (isComplete) return series;
  return { ...series, samples: [...series.samples, { ...totals, heartRateBpm: null }] };
}

export function assembleRun(header: RunHeader, series: RunSeries): AssembledRun {
  const route = sortByTime(series.route, (point) => point.t);
  const samples = fillDistances(sortByTime(series.samples, (sample) => sample.elapsedS));
  return { ...createRunRecord({ ...header, ...series, samples }), route };
}
