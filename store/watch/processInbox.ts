import {
  MESSAGE_VERSION,
  parseWatchMessage,
  serializeMessage,
  type WatchMessage,
} from '@/core/watch/messages';
import { type InboxMessage, type WatchLink } from '@/services/watchLink/WatchLink';
import { withTimeout } from '@/services/withTimeout';
import { type AppThunk } from '@/store/createStore';
import { processEachItem } from '@/store/listeners/processEachItem';
import { saveRun } from '@/store/runs/runThunks';
import { saveWatchRevision } from './saveWatchRevision';

function storeMessage(message: WatchMessage): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (message.type === 'run') {
      await dispatch(saveRun(message.run));
    } else if (message.revision === getState().device.trainingRevision) {
      await dispatch(saveWatchRevision(message.revision));
    }
  };
}

async function acknowledgeMessage(watchLink: WatchLink, message: WatchMessage): Promise<void> {
  if (message.type !== 'run') return;
  const runId = message.run.id;
  const text = serializeMessage({ version: MESSAGE_VERSION, type: 'runAcknowledged', runId });
  await withTimeout(watchLink.sendMessage(text));
}

/** Deletes the message only after its effect is committed, so a crash repeats it at worst. */
function processMessage({ id, text }: InboxMessage): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { system, watchLink }) => {
    const result = parseWatchMessage(text);
    // A message from a newer release stays in the inbox until this app is updated.
    if (!result.success && result.error === 'newerVersion') return;

    // A damaged message is deleted without an acknowledgement, so the watch resends its run.
    if (result.success) await dispatch(storeMessage(result.data));
    try {
      if (result.success) await acknowledgeMessage(watchLink, result.data);
      await withTimeout(watchLink.deleteInboxMessage(id));
    } catch (error) {
      // No data is lost, and the next pass over the inbox repeats both calls.
      system.logError(error);
    }
  };
}

/** Rejects when the inbox cannot be read or one of its messages cannot be stored. */
export function processInbox(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { watchLink }) => {
    const messages = await withTimeout(watchLink.listInboxMessages());
    await processEachItem(messages, (message) => dispatch(processMessage(message)));
  };
}
