import { type Timestamp } from '@/core/calendar/timestamp';
import { type Clock } from '@/services/clock/Clock';
import { createEmitter } from './createEmitter';

export interface FakeClock extends Clock {
  /** Moves the clock without a tick, as when time passes while the app is suspended. */
  setNow(now: Timestamp): void;
  emitMinute(): void;
}

export function createFakeClock(initialNow: Timestamp): FakeClock {
  const minutes = createEmitter();
  let now = initialNow;
  return {
    getNow: () => now,
    subscribeToMinutes: minutes.addListener,
    setNow(nextNow) {
      now = nextNow;
    },
    emitMinute: minutes.notifyListeners,
  };
}
