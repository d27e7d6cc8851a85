import { type Unsubscribe } from '@/services/Unsubscribe';
import { selectToday } from '@/store/calendar/calendarSlice';
import { type AppThunk } from '@/store/createStore';
import { type ListenerContext } from '@/store/listeners/ListenerContext';
import { startBackgroundTask } from '@/store/listeners/startBackgroundTask';
import { selectTraining } from '@/store/training/trainingSlice';
import { completeSessionsOfRuns, removeRuns } from './runStorage';

function refreshRuns(): AppThunk<Promise<void>> {
  return (dispatch, getState, { database }) =>
    database.runTransaction(async (transaction) => {
      await dispatch(removeRuns(transaction, selectTraining(getState()).deletedRunIds));
      await dispatch(completeSessionsOfRuns(transaction));
    });
}

/**
 * A sync can bring tombstones, links to runs and the plan that a stored run belongs to. A new day
 * changes the weekly statistics.
 */
export function startRunRefresh(context: ListenerContext): Unsubscribe[] {
  return startBackgroundTask(context, {
    thunk: refreshRuns(),
    selectors: [selectTraining, selectToday],
  });
}
