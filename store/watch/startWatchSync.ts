import { createWatchDocument } from '@/core/sync/createWatchDocument';
import { MESSAGE_VERSION, serializeMessage } from '@/core/watch/messages';
import { type Unsubscribe } from '@/services/Unsubscribe';
import { withTimeout } from '@/services/withTimeout';
import { selectToday } from '@/store/calendar/calendarSlice';
import { type AppThunk } from '@/store/createStore';
import { type ListenerContext } from '@/store/listeners/ListenerContext';
import { startBackgroundTask } from '@/store/listeners/startBackgroundTask';
import { createFailureReporter } from '@/store/toast/createFailureReporter';
import { selectTraining } from '@/store/training/trainingSlice';
import { processInbox } from './processInbox';
import { saveWatchRevision } from './saveWatchRevision';
import { pairingRead } from './watchSlice';

function sendContext(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock, watchLink }) => {
    const pairing = await withTimeout(watchLink.getPairing());
    dispatch(pairingRead(pairing));
    // A watch app that is installed later starts without the plan.
    if (pairing !== 'installed') return dispatch(saveWatchRevision(null));
    const revision = getState().device.trainingRevision;
    if (revision === null) return;
    const context = serializeMessage({
      version: MESSAGE_VERSION,
      type: 'context',
      revision,
      sentAt: clock.getNow(),
      document: createWatchDocument(selectTraining(getState()), selectToday(getState())),
    });
    await withTimeout(watchLink.updateContext(context));
  };
}

/** Sends the training data to the watch, and stores what the watch sends back. */
export function startWatchSync(context: ListenerContext): Unsubscribe[] {
  const { subscribeToInbox, subscribeToPairing } = context.services.watchLink;
  return [
    ...startBackgroundTask(context, {
      thunk: sendContext(),
      selectors: [selectTraining],
      eventSources: [subscribeToPairing],
    }),
    ...startBackgroundTask(context, {
      thunk: processInbox(),
      eventSources: [subscribeToInbox, subscribeToPairing],
      onSettled: createFailureReporter(context.store, 'watchLink.receiveFailed'),
    }),
  ];
}
