import { type Timestamp } from '@/core/calendar/timestamp';
import { type Unsubscribe } from '@/services/Unsubscribe';

export interface Clock {
  getNow(): Timestamp;
  /** Calls `listener` at the start of each minute while the app is running. */
  subscribeToMinutes(listener: () => void): Unsubscribe;
}
