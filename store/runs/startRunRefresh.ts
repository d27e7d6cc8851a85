import { type Unsubscribe } from '@/services/Unsubscribe';
import { selectToday } from '@/store/calendar/calendarSlice';
import { type AppThunk } from '@/store/createStore';
import { createSerialTask } from '@/store/listeners/createSerialTask';
import { type ListenerContext } from '@/store/listeners/ListenerContext';
import { subscribeToSelector } from '@/store/listeners/subscribeToSelector';
import { selectTraining } from '@/store/training/trainingSlice';
import { removeRuns } from './runThunks';

function refreshRuns(): AppThunk<Promise<void>> {
  return (dispatch, getState, { database }) =>
    database.runTransaction((transaction) =>
      dispatch(removeRuns(transaction, selectTraining(getState()).deletedRunIds)),
    );
}

/** A sync can bring tombstones and links to runs, and a new day changes the weekly statistics. */
export function startRunRefresh({ store, services }: ListenerContext): Unsubscribe[] {
  const requestRefresh = createSerialTask(
    () => store.dispatch(refreshRuns()),
    services.system.logError,
  );
  requestRefresh();
  return [
    subscribeToSelector(store, selectTraining, requestRefresh),
    subscribeToSelector(store, selectToday, requestRefresh),
  ];
}
