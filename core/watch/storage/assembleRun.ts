import { RUN_START } from '@/core/runs/computeSplits';
import { createRunRecord } from '@/core/runs/createRunRecord';
import { interpolateDistanceM } from '@/core/runs/interpolation';
import { type DistanceSample, type RunRecord, type RunSample } from '@/core/runs/schema';
import { type LoggedRoutePoint, type LoggedSample, type RunBatch, type RunHeader } from './runLog';

export interface AssembledRun {
  record: RunRecord;
  /** The route with the accuracies that Health needs. */
  route: LoggedRoutePoint[];
}

/**
 * Sorts `items` and keeps the last one of each instant. A split boundary inside a GPS gap is logged
 * after later samples, and a pause can repeat the instant of the previous sample.
 */
function sortByTime<Item>(items: Item[], getTimeS: (item: Item) => number): Item[] {
  const itemsByTime = new Map(items.map((item) => [getTimeS(item), item]));
  return [...itemsByTime.values()].sort((left, right) => getTimeS(left) - getTimeS(right));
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

export function assembleRun(header: RunHeader, batches: RunBatch[]): AssembledRun {
  const route = sortByTime(
    batches.flatMap((batch) => batch.route),
    (point) => point.t,
  );
  const samples = sortByTime(
    batches.flatMap((batch) => batch.samples),
    (sample) => sample.elapsedS,
  );
  const record = createRunRecord({
    ...header,
    samples: fillDistances(samples),
    route: route.map(({ lat, lon, t }) => ({ lat, lon, t })),
    pauses: batches.flatMap((batch) => batch.pauses),
    stepResults: batches.flatMap((batch) => batch.stepResults),
    cues: batches.flatMap((batch) => batch.cues),
  });
  return { record, route };
}
