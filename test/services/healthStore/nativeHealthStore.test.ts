import * as healthKit from '@kingstinct/react-native-healthkit';
import { requireNativeModule } from 'expo';
import { createHealthMetadata } from '@/core/runs/healthMetadata';
import { nativeHealthStore } from '@/services/healthStore/nativeHealthStore';
import { createRun } from '@/test/support/runs';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  ...jest.requireActual('@kingstinct/react-native-healthkit/types'),
  authorizationStatusFor: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  queryQuantitySamples: jest.fn(),
  queryWorkoutSamples: jest.fn(),
  queryWorkoutSamplesWithAnchor: jest.fn(),
  requestAuthorization: jest.fn(),
  saveWorkoutSample: jest.fn(),
}));
jest.mock('expo', () => {
  const nativeModule = { relateEffortScore: jest.fn() };
  return { requireNativeModule: () => nativeModule };
});

const { AuthorizationStatus, WorkoutActivityType, WorkoutEventType } = healthKit;
const library = jest.mocked(healthKit);
const effortModule = requireNativeModule('WorkoutEffort');
const run = createRun({ kind: 'tempo', effort: 7 });

function getDate(offsetS) {
  return new Date(Date.parse(run.start) + offsetS * 1000);
}

function createWorkout(overrides = {}) {
  return {
    uuid: 'workout-1',
    startDate: getDate(0),
    endDate: getDate(1800),
    duration: { unit: 's', quantity: 1800 },
    totalDistance: { unit: 'meters', quantity: 5000 },
    metadata: createHealthMetadata(run),
    getWorkoutRoutes: async () => [],
    saveWorkoutRoute: jest.fn(),
    ...overrides,
  };
}

beforeEach(() => {
  jest.resetAllMocks();
  library.isHealthDataAvailable.mockReturnValue(true);
  library.authorizationStatusFor.mockReturnValue(AuthorizationStatus.sharingAuthorized);
  library.queryWorkoutSamples.mockResolvedValue([]);
  library.queryQuantitySamples.mockResolvedValue([]);
});

describe('permission', () => {
  it.each([
    ['notDetermined', 'undetermined'],
    ['sharingDenied', 'denied'],
    ['sharingAuthorized', 'granted'],
  ])('maps the workout status %s to %s', async (status, expected) => {
    library.authorizationStatusFor.mockReturnValue(AuthorizationStatus[status]);
    expect(await nativeHealthStore.getPermission()).toBe(expected);
  });

  it('is denied on a device without Health', async () => {
    library.isHealthDataAvailable.mockReturnValue(false);
    expect(await nativeHealthStore.getPermission()).toBe('denied');
  });

  it('is requested for routes', async () => {
    await nativeHealthStore.requestPermission();
    const [{ toShare }] = library.requestAuthorization.mock.lastCall;
    expect(toShare).toContain('HKWorkoutRouteTypeIdentifier');
  });

  it('is requested for the same types to read and to share', async () => {
    await nativeHealthStore.requestPermission();
    const [{ toRead, toShare }] = library.requestAuthorization.mock.lastCall;
    expect(toRead).toEqual(toShare);
  });

  it('must have been requested before any query', async () => {
    library.authorizationStatusFor.mockReturnValue(AuthorizationStatus.notDetermined);
    await nativeHealthStore.listRuns(0, Infinity);
    await nativeHealthStore.listAddedRuns(null);
    expect(library.queryWorkoutSamples).not.toHaveBeenCalled();
    expect(library.queryWorkoutSamplesWithAnchor).not.toHaveBeenCalled();
  });
});

describe('listRuns', () => {
  it('includes both ends of the distance range', async () => {
    library.queryWorkoutSamples.mockResolvedValue(
      [4899, 4900, 5300, 5301].map((quantity) => createWorkout({ totalDistance: { quantity } })),
    );
    const fields = { healthId: 'workout-1', start: run.start, durationS: 1800 };
    expect(await nativeHealthStore.listRuns(4.9, 5.3)).toEqual([
      { ...fields, distanceM: 4900 },
      { ...fields, distanceM: 5300 },
    ]);
  });
});

describe('saveWorkout', () => {
  const workout = createWorkout();
  beforeEach(() => library.saveWorkoutSample.mockResolvedValue(workout));

  it('saves the totals with the run id as the sync identifier', async () => {
    await nativeHealthStore.saveWorkout(run);
    expect(library.saveWorkoutSample).toHaveBeenCalledWith(
      WorkoutActivityType.running,
      [],
      getDate(0),
      getDate(1800),
      { distance: 5000 },
      { ...workout.metadata, HKMetadataKeySyncIdentifier: run.id, HKMetadataKeySyncVersion: 1 },
    );
  });

  it('adds the route', async () => {
    await nativeHealthStore.saveWorkout({ ...run, route: [{ lat: 40.5, lon: -73.5, t: 3 }] });
    expect(workout.saveWorkoutRoute).toHaveBeenCalledWith([
      expect.objectContaining({ latitude: 40.5, longitude: -73.5, date: getDate(3) }),
    ]);
  });

  it('adds no route to an indoor run', async () => {
    await nativeHealthStore.saveWorkout({ ...run, route: [] });
    expect(workout.saveWorkoutRoute).not.toHaveBeenCalled();
  });

  it('adds the effort score', async () => {
    await nativeHealthStore.saveWorkout(run);
    expect(effortModule.relateEffortScore).toHaveBeenCalledWith('workout-1', 7);
  });

  it('succeeds when only the route is refused', async () => {
    workout.saveWorkoutRoute.mockRejectedValue(new Error('Not authorized'));
    expect(await nativeHealthStore.saveWorkout(run)).toBe('workout-1');
  });

  it('succeeds when only the effort score is refused', async () => {
    effortModule.relateEffortScore.mockRejectedValue(new Error('Not authorized'));
    expect(await nativeHealthStore.saveWorkout(run)).toBe('workout-1');
  });

  it('returns the workout that Health has of the run, and saves no second one', async () => {
    library.queryWorkoutSamples.mockResolvedValue([createWorkout({ uuid: 'from-watch' })]);
    expect(await nativeHealthStore.saveWorkout(run)).toBe('from-watch');
    expect(library.saveWorkoutSample).not.toHaveBeenCalled();
  });

  it('rejects without permission', async () => {
    library.authorizationStatusFor.mockReturnValue(AuthorizationStatus.sharingDenied);
    await expect(nativeHealthStore.saveWorkout(run)).rejects.toThrow('denied');
  });
});

describe('listAddedRuns', () => {
  it('continues from the anchor and skips workouts with invalid metadata', async () => {
    const workouts = [createWorkout(), createWorkout({ metadata: { PacenoteRunId: 'invalid' } })];
    library.queryWorkoutSamplesWithAnchor.mockResolvedValue({ workouts, newAnchor: 'second' });
    expect(await nativeHealthStore.listAddedRuns('first')).toEqual({
      runIds: [run.id],
      anchor: 'second',
    });
    expect(library.queryWorkoutSamplesWithAnchor).toHaveBeenCalledWith({
      limit: 0,
      anchor: 'first',
      filter: { metadata: { withMetadataKey: 'PacenoteRunId' } },
    });
  });
});

describe('readRun', () => {
  function readWorkout(overrides = {}) {
    library.queryWorkoutSamples.mockResolvedValue([createWorkout(overrides)]);
    return nativeHealthStore.readRun(run.id);
  }

  it('returns null for a workout that was deleted from Health', async () => {
    expect(await nativeHealthStore.readRun(run.id)).toBeNull();
  });

  it('joins the routes of a workout in time order', async () => {
    const routes = [60, 3].map((offsetS) => ({
      locations: [{ latitude: 40.5, longitude: -73.5, date: getDate(offsetS) }],
    }));
    expect(await readWorkout({ getWorkoutRoutes: async () => routes })).toMatchObject({
      route: [3, 60].map((t) => ({ lat: 40.5, lon: -73.5, t })),
    });
  });

  it('builds the samples from the distance and heart rate of the workout', async () => {
    const samplesByUnit = {
      m: [
        { startDate: getDate(0), endDate: getDate(300), quantity: 1000 },
        { startDate: getDate(300), endDate: getDate(1800), quantity: 4000 },
      ],
      'count/min': [{ startDate: getDate(298), endDate: getDate(298), quantity: 152 }],
    };
    library.queryQuantitySamples.mockImplementation(async (_type, { unit }) => samplesByUnit[unit]);
    expect((await readWorkout())?.samples).toEqual([
      { elapsedS: 0, distanceM: 0, heartRateBpm: null },
      { elapsedS: 300, distanceM: 1000, heartRateBpm: 152 },
      { elapsedS: 1800, distanceM: 5000, heartRateBpm: null },
    ]);
  });

  it('excludes pauses from the duration, also a last one with no resume', async () => {
    const events = [
      { type: WorkoutEventType.pause, startDate: getDate(600) },
      { type: WorkoutEventType.resume, startDate: getDate(700) },
      { type: WorkoutEventType.pause, startDate: getDate(1750) },
    ];
    expect(await readWorkout({ events })).toMatchObject({
      durationS: 1650,
      pauses: [{ elapsedS: 600, durationS: 100 }],
    });
  });
});
