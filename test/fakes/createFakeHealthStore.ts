import sortBy from 'lodash/sortBy';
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

function sortNewestFirst<Run extends HealthRun>(runs: Run[]): Run[] {
  return sortBy(runs, (run) => -Date.parse(run.start));
}

export function createFakeHealthStore(initialPermission: Permission = 'granted'): FakeHealthStore {
  const permission = createFakePermission(initialPermission);
  const workouts: FakeHealthStore['workouts'] = [];
  const otherRuns: HealthRun[] = [];

  function findWorkout(runId: string): FakeHealthStore['workouts'][number] | undefined {
    return workouts.find(({ id }) => id === runId);
  }

  return {
    ...permission,
    async listRuns(minKm, maxKm) {
      if ((await permission.getPermission()) !== 'granted') return [];
      return sortNewestFirst([...workouts, ...otherRuns]).filter(
        ({ distanceM }) => distanceM >= minKm * 1000 && distanceM <= maxKm * 1000,
      );
    },
    async saveWorkout(run) {
      const status = await permission.getPermission();
      if (status !== 'granted') throw new Error(`saveWorkout failed: permission is ${status}`);
      const savedWorkout = findWorkout(run.id);
      if (savedWorkout) return savedWorkout.healthId;
      const healthId = `health-${run.id}`;
      workouts.push({ ...run, healthId });
      return healthId;
    },
    async listAddedRuns(anchor) {
      if ((await permission.getPermission()) !== 'granted') return { runIds: [], anchor };
      const anchorIndex = workouts.findLastIndex(({ healthId }) => healthId === anchor);
      return {
        runIds: sortNewestFirst(workouts.slice(anchorIndex + 1)).map(({ id }) => id),
        anchor: workouts.at(-1)?.healthId ?? null,
      };
    },
    async readRun(runId) {
      const workout = findWorkout(runId);
      return workout ? { ...workout, stepResults: [], cues: [] } : null;
    },
    workouts,
    otherRuns,
  };
}
