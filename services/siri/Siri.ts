import { type ScheduleSnapshot } from '@/core/watch/protocol/snapshot';

export interface Siri {
  /** Stores the schedule from which Siri answers while the app is not running. */
  publishSchedule(snapshot: ScheduleSnapshot): Promise<void>;
}
