import { type Timestamp } from '@/core/calendar/timestamp';
import { type RunRecord } from '@/core/runs/schema';
import { type Permission } from '@/services/Permission';

/** A running workout in Health, recorded by any app. */
export interface HealthRun {
  healthId: string;
  start: Timestamp;
  durationS: number;
  distanceM: number;
}

export interface HealthStore {
  /** Returns the permission to save workouts. Health does not reveal the permission to read. */
  getPermission(): Promise<Permission>;
  requestPermission(): Promise<void>;
  /** Returns the runs from `minKm` to `maxKm` long, newest first. */
  listRuns(minKm: number, maxKm: number): Promise<HealthRun[]>;
  /** Saves `run` with its route and effort score, and returns its `healthId`. */
  saveWorkout(run: RunRecord): Promise<string>;
}
