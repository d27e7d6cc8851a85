import {
  MESSAGE_VERSION,
  parseWatchMessage,
  serializeMessage,
  type WatchMessage,
} from '@/core/watch/messages';
import { type AppThunk } from '@/store/createStore';
import { commitDeviceState } from '@/store/device/deviceStorage';
import { saveRun } from '@/store/runs/runThunks';
import { withTimeout } from '@/store/withTimeout';

/** Returns whether the message is handled and can be deleted. */
function handleMessage(message: WatchMessage): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { watchLink }) => {
    switch (message.type) {
      case 'contextAcknowledged': {
        const isStale = message.revision !== getState().device.trainingRevision;
        return isStale || dispatch(commitDeviceState({ watchRevision: message.revision }));
      }
      case 'run': {
        const isStored = await dispatch(saveRun(message.run));
        if (!isStored) return false;
        const acknowledgement = serializeMessage({
          version: MESSAGE_VERSION,
          type: 'runAcknowledged',
          runId: message.run.id,
        });
        await withTimeout(watchLink.sendMessage(acknowledgement));
        return true;
      }
    }
  };
}

/** Deletes each message only after its effect is committed, so a crash repeats it at worst. */
export function processInbox(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { watchLink }) => {
    for (const { id, text } of await withTimeout(watchLink.listInboxMessages())) {
      const result = parseWatchMessage(text);
      // The watch resends a run whose message was damaged. A newer message waits for an update.
      const isFinished = result.success
        ? await dispatch(handleMessage(result.data))
        : result.error === 'unreadable';
      if (isFinished) await withTimeout(watchLink.deleteInboxMessage(id));
    }
  };
}
