import { MESSAGE_VERSION, serializeMessage } from '@/core/watch/messages';
import { type Workout, workoutSchema } from '@/core/workout/schema';
import { type Services } from '@/services/Services';
import { withTimeout } from '@/services/withTimeout';
import { type AppThunk } from '@/store/createStore';
import { type RequestStatus, workoutRequestChanged } from './watchSlice';

async function deliverMessage(
  text: string,
  { system, watchLink }: Services,
): Promise<RequestStatus> {
  const [delivery, launch] = await Promise.allSettled([
    withTimeout(watchLink.sendMessage(text)),
    withTimeout(watchLink.launchWatchApp()),
  ]);
  if (delivery.status === 'rejected') {
    system.logError(delivery.reason);
    return 'failed';
  }
  // A queued message arrives as soon as the watch app opens.
  return launch.status === 'fulfilled' ? 'sent' : delivery.value;
}

/** Opens `workout` on the watch. `sessionId` is null for a workout outside the plan. */
export function sendWorkoutToWatch(
  workout: Workout,
  sessionId: string | null,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    const workoutKey = sessionId ?? workout.kind;
    services.haptics.playHaptic('impact');
    dispatch(workoutRequestChanged({ workoutKey, status: 'sending' }));
    const message = serializeMessage({
      version: MESSAGE_VERSION,
      type: 'workoutRequest',
      requestId: services.system.createId(),
      sentAt: services.clock.getNow(),
      sessionId,
      // Parsing drops the fields that a session adds to a workout.
      workout: workoutSchema.parse(workout),
    });
    dispatch(
      workoutRequestChanged({ workoutKey, status: await deliverMessage(message, services) }),
    );
  };
}
