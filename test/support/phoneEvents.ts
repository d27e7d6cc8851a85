import { serializeMessage } from '@/core/watch/messages';
import { SERVICE_TIMEOUT_MS } from '@/services/withTimeout';
import { waitUntilIdle } from './launchStore';

/** Advances the fake timers far enough for a few hung calls in a row to time out. */
export function elapseTimeouts() {
  return jest.advanceTimersByTimeAsync(3 * SERVICE_TIMEOUT_MS);
}

export function receiveRun({ watchLink }, run) {
  watchLink.receiveMessage(serializeMessage({ version: 1, type: 'run', run }));
}

/** Returns an array that collects each later message from the phone to the watch. */
export function recordPhoneMessages({ watchLink }) {
  const messages = [];
  watchLink.subscribeToDeliveries((text) => messages.push(JSON.parse(text)));
  return messages;
}

export async function enterForeground({ system }) {
  system.enterForeground();
  await waitUntilIdle();
}

/** Sets the clock to `now` and emits a minute tick, as while the app is open. */
export async function advanceClockTo({ clock }, now: string) {
  clock.setNow(now);
  clock.emitMinute();
  await waitUntilIdle();
}
