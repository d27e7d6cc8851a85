import { createLocalTimestamp, MS_PER_MINUTE } from '@/core/calendar/timestamp';
import { type Clock } from './Clock';

export const nativeClock: Clock = {
  getNow: () => createLocalTimestamp(new Date()),

  subscribeToMinutes(listener) {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleNextMinute(): void {
      const delayMs = MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE);
      timer = setTimeout(() => {
        scheduleNextMinute();
        listener();
      }, delayMs);
    }
    scheduleNextMinute();
    return () => clearTimeout(timer);
  },
};
