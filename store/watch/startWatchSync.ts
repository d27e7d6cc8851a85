import { createWatchDocument } from '@/core/sync/createWatchDocument';
import { MESSAGE_VERSION, serializeMessage } from '@/core/watch/messages';
import { type Unsubscribe } from '@/services/Unsubscribe';
import { selectToday } from '@/store/calendar/calendarSlice';
import { type AppThunk } from '@/store/createStore';
import { createSerialTask } from '@/store/listeners/createSerialTask';
import { type ListenerContext } from '@/store/listeners/ListenerContext';
import { subscribeToSelector } from '@/store/listeners/subscribeToSelector';
import { selectTraining } from '@/store/training/trainingSlice';
import { withTimeout } from '@/store/withTimeout';
import { processInbox } from './processInbox';
import { pairingRead } from './watchSlice';

function sendContext(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock, watchLink }) => {
    const pairing = await withTimeout(watchLink.getPairing());
    dispatch(pairingRead(pairing));
    const revision = getState().device.trainingRevision;
    if (pairing !== 'installed' || revision === null) return;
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
export function startWatchSync({ store, services }: ListenerContext): Unsubscribe[] {
  const { system, watchLink } = services;
  const requestSend = createSerialTask(() => store.dispatch(sendContext()), system.logError);
  const requestReceive = createSerialTask(() => store.dispatch(processInbox()), system.logError);
  requestSend();
  requestReceive();
  return [
    subscribeToSelector(store, selectTraining, requestSend),
    watchLink.subscribeToPairing(requestSend),
    system.subscribeToForeground(requestSend),
    watchLink.subscribeToInbox(requestReceive),
    system.subscribeToForeground(requestReceive),
  ];
}
