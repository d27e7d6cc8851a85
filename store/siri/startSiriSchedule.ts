import { createScheduleSnapshot } from '@/core/watch/createScheduleSnapshot';
import { type Unsubscribe } from '@/services/Unsubscribe';
import { withTimeout } from '@/services/withTimeout';
import { selectToday } from '@/store/calendar/calendarSlice';
import { type AppThunk } from '@/store/createStore';
import { type ListenerContext } from '@/store/listeners/ListenerContext';
import { startBackgroundTask } from '@/store/listeners/startBackgroundTask';
import { selectTraining } from '@/store/training/trainingSlice';

function publishSchedule(): AppThunk<Promise<void>> {
  return (_dispatch, getState, { siri }) => {
    const snapshot = createScheduleSnapshot(selectTraining(getState()), selectToday(getState()));
    return withTimeout(siri.publishSchedule(snapshot));
  };
}

/** Publishes Siri's schedule whenever the training data or the date changes. */
export function startSiriSchedule(context: ListenerContext): Unsubscribe[] {
  return startBackgroundTask(context, {
    thunk: publishSchedule(),
    selectors: [selectTraining, selectToday],
  });
}
