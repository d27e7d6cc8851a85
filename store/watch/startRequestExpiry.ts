import { type Unsubscribe } from '@/services/Unsubscribe';
import { selectToday } from '@/store/calendar/calendarSlice';
import { type ListenerContext } from '@/store/listeners/ListenerContext';
import { subscribeToSelector } from '@/store/listeners/subscribeToSelector';
import { selectLoadedRuns } from '@/store/runs/runsSlice';
import { workoutRequestChanged } from './watchSlice';

/** Clears the last workout request on foreground, on a new day and after a new run. */
export function startRequestExpiry({ store, services }: ListenerContext): Unsubscribe[] {
  function clearRequest(): void {
    store.dispatch(workoutRequestChanged(null));
  }
  return [
    services.system.subscribeToForeground(clearRequest),
    subscribeToSelector(store, selectToday, clearRequest),
    subscribeToSelector(store, (state) => selectLoadedRuns(state).at(0)?.id, clearRequest),
  ];
}
