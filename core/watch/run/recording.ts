import round from 'lodash/round';
import { COORDINATE_DECIMAL_COUNT } from '@/core/tracking/geodesy';
import { type LoggedSample, type RunSeries } from '@/core/watch/storage/runLog';
import { getPosition } from '@/core/workout/odometer';
import { type StepUpdate } from '@/core/workout/stepProgress';
import { type ActiveRun, getHeartRateBpm } from './activeRun';
import { MAX_FIX_ACCURACY_M } from './sensorReadings';

const SAMPLE_INTERVAL_S = 3;
/** The longest interval that Health recommends between route points. */
const POSITION_INTERVAL_S = 3;
/**
 * A long run's route is coarser, to limit the memory that saving it takes. The interval stays short
 * enough that a dropout of up to `GPS_GAP_S` never reads as a gap in the route.
 */
const COARSE_POSITION_INTERVAL_S = 6;
const COARSE_ROUTE_START_S = 2 * 3600;

export function isSampleDue({ lastSampleS }: ActiveRun, elapsedS: number): boolean {
  return Math.round(elapsedS - lastSampleS) >= SAMPLE_INTERVAL_S;
}

export function isPositionDue({ lastPositionS }: ActiveRun, elapsedS: number): boolean {
  const intervalS =
    elapsedS < COARSE_ROUTE_START_S ? POSITION_INTERVAL_S : COARSE_POSITION_INTERVAL_S;
  return Math.round(elapsedS - lastPositionS) >= intervalS;
}

export function recordItems<Name extends keyof RunSeries>(
  run: ActiveRun,
  series: Name,
  items: RunSeries[Name],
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
export function recordPosition(run: ActiveRun): ActiveRun {
  const { measurement, lastFix } = run.odometer;
  const sampledRun = recordSample({ ...run, lastPositionS: measurement.elapsedS }, measurement);
  const position = getPosition(run.odometer);
  if (!position) return sampledRun;
  const lat = round(position.lat, COORDINATE_DECIMAL_COUNT);
  const lon = round(position.lon, COORDINATE_DECIMAL_COUNT);
  const horizontalAccuracyM = Math.ceil(lastFix?.horizontalAccuracyM ?? MAX_FIX_ACCURACY_M);
  const point = { lat, lon, t: measurement.elapsedS, horizontalAccuracyM };
  return recordItems(sampledRun, 'route', [point]);
}

export function recordStepUpdate(run: ActiveRun, { progress, results }: StepUpdate): ActiveRun {
  return results.length === 0 ? run : { ...recordItems(run, 'stepResults', results), progress };
}
