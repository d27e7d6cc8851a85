import {
  AuthorizationStatus,
  authorizationStatusFor,
  isHealthDataAvailable,
  queryWorkoutSamples,
  queryWorkoutSamplesWithAnchor,
  requestAuthorization,
  WorkoutActivityType,
  type WorkoutProxyTyped,
} from '@kingstinct/react-native-healthkit';
import orderBy from 'lodash/orderBy';
import { createLocalTimestamp } from '@/core/calendar/timestamp';
import { METERS_PER_UNIT } from '@/core/format/units';
import { HEALTH_METADATA_KEYS, parseHealthMetadata } from '@/core/runs/healthMetadata';
import { type Permission } from '@/services/Permission';
import { type HealthRun, type HealthStore } from './HealthStore';
import { NO_LIMIT, readWorkoutRun } from './nativeWorkoutReader';
import { writeWorkout } from './nativeWorkoutWriter';

// The watch requests the same types. With different ones, an answer on one device resets the other.
const HEALTH_TYPES = [
  'HKWorkoutTypeIdentifier',
  'HKWorkoutRouteTypeIdentifier',
  'HKQuantityTypeIdentifierDistanceWalkingRunning',
  'HKQuantityTypeIdentifierHeartRate',
  'HKQuantityTypeIdentifierActiveEnergyBurned',
  'HKQuantityTypeIdentifierWorkoutEffortScore',
] as const;

const PERMISSIONS: Record<AuthorizationStatus, Permission> = {
  [AuthorizationStatus.notDetermined]: 'undetermined',
  [AuthorizationStatus.sharingDenied]: 'denied',
  [AuthorizationStatus.sharingAuthorized]: 'granted',
};

function getWorkoutPermission(): Permission {
  if (!isHealthDataAvailable()) return 'denied';
  return PERMISSIONS[authorizationStatusFor('HKWorkoutTypeIdentifier')];
}

/** A query fails while the permission is undetermined. A denial to save may allow reading. */
function canQueryHealth(): boolean {
  return isHealthDataAvailable() && getWorkoutPermission() !== 'undetermined';
}

async function findWorkout(runId: string): Promise<WorkoutProxyTyped | undefined> {
  const workouts = await queryWorkoutSamples({
    limit: 1,
    filter: { metadata: { withMetadataKey: HEALTH_METADATA_KEYS.runId, value: runId } },
  });
  return workouts.at(0);
}

function createHealthRun(workout: WorkoutProxyTyped): HealthRun {
  const { uuid, startDate, duration, totalDistance } = workout;
  return {
    healthId: uuid,
    start: createLocalTimestamp(startDate),
    durationS: duration.quantity,
    distanceM: totalDistance?.quantity ?? 0,
  };
}

export const nativeHealthStore: HealthStore = {
  getPermission: async () => getWorkoutPermission(),

  async requestPermission() {
    await requestAuthorization({ toShare: HEALTH_TYPES, toRead: HEALTH_TYPES });
  },

  async listRuns(minKm, maxKm) {
    if (!canQueryHealth()) return [];
    const workouts = await queryWorkoutSamples({
      limit: NO_LIMIT,
      ascending: false,
      filter: { workoutActivityType: WorkoutActivityType.running },
    });
    return workouts.map(createHealthRun).filter((run) => {
      const distanceKm = run.distanceM / METERS_PER_UNIT.km;
      return distanceKm >= minKm && distanceKm <= maxKm;
    });
  },

  async saveWorkout(run) {
    const permission = getWorkoutPermission();
    if (permission !== 'granted') {
      throw new Error(`saveWorkout requires the permission granted, found ${permission}`);
    }
    const workout = (await findWorkout(run.id)) ?? (await writeWorkout(run));
    return workout.uuid;
  },

  async listAddedRuns(anchor) {
    if (!canQueryHealth()) return { runIds: [], anchor };
    const { workouts, newAnchor } = await queryWorkoutSamplesWithAnchor({
      limit: NO_LIMIT,
      anchor: anchor ?? undefined,
      filter: { metadata: { withMetadataKey: HEALTH_METADATA_KEYS.runId } },
    });
    const runIds = orderBy(workouts, (workout) => workout.startDate, 'desc').flatMap(
      (workout) => parseHealthMetadata(workout.metadata)?.id ?? [],
    );
    return { runIds, anchor: newAnchor };
  },

  async readRun(runId) {
    const workout = await findWorkout(runId);
    return workout ? readWorkoutRun(workout) : null;
  },
};
