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

interface AddedRuns {
  /** Newest first. */
  runIds: string[];
  /** Marks the end of this list for the next call. */
  anchor: string | null;
}

export interface HealthStore {
  /** Returns the permission to save workouts. Health does not reveal the permission to read. */
  getPermission(): Promise<Permission>;
  requestPermission(): Promise<void>;
  /** Returns the runs from `minKm` to `maxKm` long, newest first. */
  listRuns(minKm: number, maxKm: number): Promise<HealthRun[]>;
  /**
   * Saves `run` unless Health has it already, and returns its `healthId`. The route and the effort
   * score are added as far as they are allowed.
   */
  saveWorkout(run: RunRecord): Promise<string>;
  /** Lists the Pacenote runs that reached Health after `anchor`, or all of them when it is null. */
  listAddedRuns(anchor: string | null): Promise<AddedRuns>;
  /** Rebuilds a Pacenote run from its workout. Returns null when Health no longer has it. */
  readRun(runId: string): Promise<RunRecord | null>;
}
