import { createTimestamp } from '@/core/calendar/timestamp';
import { type Clock } from './Clock';

const MINUTE_MS = 60_000;

export const nativeClock: Clock = {
  getNow() {
    const now = new Date();
    return createTimestamp(now.getTime(), -now.getTimezoneOffset());
  },

  subscribeToMinutes(listener) {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleNextMinute(): void {
      const delayMs = MINUTE_MS - (Date.now() % MINUTE_MS);
      timer = setTimeout(() => {
        scheduleNextMinute();
        listener();
      }, delayMs);
    }
    scheduleNextMinute();
    return () => clearTimeout(timer);
  },
};
