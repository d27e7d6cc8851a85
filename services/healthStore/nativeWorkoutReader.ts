import {
  queryQuantitySamples,
  WorkoutEventType,
  type WorkoutProxyTyped,
} from '@kingstinct/react-native-healthkit';
import sortBy from 'lodash/sortBy';
import { parseHealthMetadata } from '@/core/runs/healthMetadata';
import { type EpochInterval, type HealthRecording, restoreRun } from '@/core/runs/restoreRun';
import { type RunRecord } from '@/core/runs/schema';

export const NO_LIMIT = 0;

function getInterval({ startDate, endDate }: { startDate: Date; endDate: Date }): EpochInterval {
  return { startEpochMs: startDate.getTime(), endEpochMs: endDate.getTime() };
}

/** A run is paused before it is ended, so a pause that is never resumed marks its end. */
function readTimeline(workout: WorkoutProxyTyped): EpochInterval & { pauses: EpochInterval[] } {
  const pauses: EpochInterval[] = [];
  let pauseDate: Date | null = null;
  for (const event of workout.events ?? []) {
    if (event.type === WorkoutEventType.pause) {
      pauseDate ??= event.startDate;
    } else if (event.type === WorkoutEventType.resume && pauseDate) {
      pauses.push(getInterval({ startDate: pauseDate, endDate: event.startDate }));
      pauseDate = null;
    }
  }
  const endDate = pauseDate ?? workout.endDate;
  return { ...getInterval({ startDate: workout.startDate, endDate }), pauses };
}

async function readRoute(workout: WorkoutProxyTyped): Promise<HealthRecording['route']> {
  const routes = await workout.getWorkoutRoutes();
  const points = routes
    .flatMap((route) => route.locations)
    .map(({ date, latitude, longitude }) => ({
      epochMs: date.getTime(),
      lat: latitude,
      lon: longitude,
    }));
  return sortBy(points, (point) => point.epochMs);
}

/** Returns null when the metadata of `workout` does not describe a Pacenote run. */
export async function readWorkoutRun(workout: WorkoutProxyTyped): Promise<RunRecord | null> {
  const metadata = parseHealthMetadata(workout.metadata);
  if (metadata === null) return null;
  const query = { limit: NO_LIMIT, ascending: true, filter: { workout } };
  const [route, distances, heartRates] = await Promise.all([
    readRoute(workout),
    queryQuantitySamples('HKQuantityTypeIdentifierDistanceWalkingRunning', { ...query, unit: 'm' }),
    queryQuantitySamples('HKQuantityTypeIdentifierHeartRate', { ...query, unit: 'count/min' }),
  ]);
  return restoreRun({
    ...readTimeline(workout),
    healthId: workout.uuid,
    metadata,
    distanceM: workout.totalDistance?.quantity ?? 0,
    route,
    distanceSamples: distances.map((sample) => ({
      ...getInterval(sample),
      distanceM: sample.quantity,
    })),
    heartRates: heartRates.map(({ startDate, quantity }) => ({
      epochMs: startDate.getTime(),
      heartRateBpm: quantity,
    })),
  });
}
