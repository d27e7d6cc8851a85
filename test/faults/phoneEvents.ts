import { serializeMessage } from '@/core/watch/messages';
import { SERVICE_TIMEOUT_MS } from '@/services/withTimeout';

/** Advances the fake timers far enough for a few hung calls in a row to time out. */
export function elapseTimeouts() {
  return jest.advanceTimersByTimeAsync(3 * SERVICE_TIMEOUT_MS);
}

export function receiveRun({ watchLink }, run) {
  watchLink.receiveMessage(serializeMessage({ version: 1, type: 'run', run }));
}
