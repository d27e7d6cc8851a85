import {
  type LocationForSaving,
  saveWorkoutSample,
  WorkoutActivityType,
  type WorkoutProxyTyped,
} from '@kingstinct/react-native-healthkit';
import { getEpochMs, MS_PER_SECOND } from '@/core/calendar/timestamp';
import { createHealthMetadata } from '@/core/runs/healthMetadata';
import { type RunRecord } from '@/core/runs/schema';
import { workoutEffortModule } from '@/modules/workout-effort/workoutEffortModule';

/** Below the watch's version, so that its fuller workout replaces this one and never the reverse. */
const SYNC_VERSION = 1;
/** Core Location takes a negative course, speed or accuracy as not measured. */
const NOT_MEASURED = -1;
/** A stored route is filtered already and keeps no accuracies, but Health requires one. */
const ROUTE_ACCURACY_M = 10;

/** The library cannot save pauses. Omitting their time keeps the duration and the pace correct. */
function getDate(run: RunRecord, elapsedS: number): Date {
  return new Date(getEpochMs(run.start) + elapsedS * MS_PER_SECOND);
}

function createLocations(run: RunRecord): LocationForSaving[] {
  return run.route.map(({ lat, lon, t }) => ({
    date: getDate(run, t),
    latitude: lat,
    longitude: lon,
    horizontalAccuracy: ROUTE_ACCURACY_M,
    altitude: 0,
    verticalAccuracy: NOT_MEASURED,
    course: NOT_MEASURED,
    speed: NOT_MEASURED,
  }));
}

export async function writeWorkout(run: RunRecord): Promise<WorkoutProxyTyped> {
  const workout = await saveWorkoutSample(
    WorkoutActivityType.running,
    // The library would copy the sync identifier to each sample, so they would replace one another.
    [],
    getDate(run, 0),
    getDate(run, run.durationS),
    { distance: run.distanceM },
    {
      ...createHealthMetadata(run),
      HKMetadataKeySyncIdentifier: run.id,
      HKMetadataKeySyncVersion: SYNC_VERSION,
    },
  );
  // Each of these has its own permission, and a denial must not fail the saved workout.
  await Promise.allSettled([
    workoutEffortModule.relateEffortScore(workout.uuid, run.effort),
    run.route.length > 0 && workout.saveWorkoutRoute(createLocations(run)),
  ]);
  return workout;
}
