import { type RunRecord } from '@/core/runs/schema';
import { createFakePermission, type FakePermission } from '@/dev/fakes/createFakePermission';
import { type HealthRun, type HealthStore } from '@/services/healthStore/HealthStore';
import { type Permission } from '@/services/Permission';

export interface FakeHealthStore extends HealthStore, FakePermission {
  /** The workouts that Pacenote saved. */
  workouts: (RunRecord & HealthRun)[];
  /** The runs that other apps saved. */
  otherRuns: HealthRun[];
}

export function createFakeHealthStore(initialPermission: Permission = 'granted'): FakeHealthStore {
  const permission = createFakePermission(initialPermission);
  const workouts: FakeHealthStore['workouts'] = [];
  const otherRuns: HealthRun[] = [];
  return {
    ...permission,
    async listRuns(minKm, maxKm) {
      if ((await permission.getPermission()) !== 'granted') return [];
      return [...workouts, ...otherRuns]
        .filter(({ distanceM }) => distanceM >= minKm * 1000 && distanceM <= maxKm * 1000)
        .sort((left, right) => Date.parse(right.start) - Date.parse(left.start));
    },
    async saveWorkout(run) {
      const status = await permission.getPermission();
      if (status !== 'granted') throw new Error(`saveWorkout failed: permission is ${status}`);
      const healthId = `health-${run.id}`;
      workouts.push({ ...run, healthId });
      return healthId;
    },
    workouts,
    otherRuns,
  };
}
