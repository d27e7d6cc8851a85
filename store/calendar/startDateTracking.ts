import { getLocalDate } from '@/core/calendar/timestamp';
import { type Unsubscribe } from '@/services/Unsubscribe';
import { type ListenerContext } from '@/store/listeners/ListenerContext';
import { clockRead } from './calendarSlice';

/** Keeps `today` current at midnight, after a change of time zone and after a suspension. */
export function startDateTracking({ store, services }: ListenerContext): Unsubscribe[] {
  const { clock, system } = services;
  function readClock(): void {
    store.dispatch(clockRead(getLocalDate(clock.getNow())));
  }
  readClock();
  return [clock.subscribeToMinutes(readClock), system.subscribeToForeground(readClock)];
}
