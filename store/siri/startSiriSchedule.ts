import { createScheduleSnapshot } from '@/core/watch/createScheduleSnapshot';
import { type Unsubscribe } from '@/services/Unsubscribe';
import { selectToday } from '@/store/calendar/calendarSlice';
import { createSerialTask } from '@/store/listeners/createSerialTask';
import { type ListenerContext } from '@/store/listeners/ListenerContext';
import { subscribeToSelector } from '@/store/listeners/subscribeToSelector';
import { selectTraining } from '@/store/training/trainingSlice';

/** Keeps Siri's answers in step with the plan and the date. */
export function startSiriSchedule({ store, services }: ListenerContext): Unsubscribe[] {
  function publishSchedule(): Promise<void> {
    const state = store.getState();
    const snapshot = createScheduleSnapshot(selectTraining(state), selectToday(state));
    return services.siri.publishSchedule(snapshot);
  }
  const requestPublish = createSerialTask(publishSchedule, services.system.logError);
  requestPublish();
  return [
    subscribeToSelector(store, selectTraining, requestPublish),
    subscribeToSelector(store, selectToday, requestPublish),
  ];
}
