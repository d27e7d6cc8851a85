import round from 'lodash/round';
import { type LoggedSample, type RunBatch } from '@/core/watch/storage/runLog';
import { hasGps } from '@/core/workout/odometer';
import { type StepUpdate } from '@/core/workout/stepProgress';
import { type ActiveRun, getHeartRateBpm } from './activeRun';
import { MAX_FIX_ACCURACY_M } from './sensorReadings';

/** About 0.1 m. */
const COORDINATE_DECIMAL_COUNT = 6;

type Series = Exclude<keyof RunBatch, 'index'>;

export function createBatch(index: number): RunBatch {
  return { index, samples: [], route: [], pauses: [], stepResults: [], cues: [] };
}

export function recordItems<Name extends Series>(
  run: ActiveRun,
  series: Name,
  items: RunBatch[Name],
): ActiveRun {
  return { ...run, batch: { ...run.batch, [series]: [...run.batch[series], ...items] } };
}

export function recordSample(
  run: ActiveRun,
  { elapsedS, distanceM }: Omit<LoggedSample, 'heartRateBpm'>,
): ActiveRun {
  const sample = { elapsedS, distanceM, heartRateBpm: getHeartRateBpm(run) };
  return { ...recordItems(run, 'samples', [sample]), lastSampleS: elapsedS };
}

/** Records the odometer's latest distance and, while there is GPS, its position. */
export function recordMeasurement(run: ActiveRun): ActiveRun {
  const { measurement, tracker, lastFix } = run.odometer;
  const sampledRun = recordSample(run, measurement);
  if (!tracker.position || !hasGps(run.odometer, measurement.elapsedS)) return sampledRun;
  const lat = round(tracker.position.lat, COORDINATE_DECIMAL_COUNT);
  const lon = round(tracker.position.lon, COORDINATE_DECIMAL_COUNT);
  const horizontalAccuracyM = lastFix?.horizontalAccuracyM ?? MAX_FIX_ACCURACY_M;
  const point = { lat, lon, t: measurement.elapsedS, horizontalAccuracyM };
  return recordItems(sampledRun, 'route', [point]);
}

export function recordStepUpdate(run: ActiveRun, { progress, results }: StepUpdate): ActiveRun {
  return results.length === 0 ? run : { ...recordItems(run, 'stepResults', results), progress };
}
