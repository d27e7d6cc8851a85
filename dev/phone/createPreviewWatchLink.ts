import * as z from 'zod/mini';
import { createFakeWatchLink, type FakeWatchLink } from '@/dev/fakes/createFakeWatchLink';
import { type Scenario } from '@/dev/state/scenario';
import { createStoredObservable } from '@/dev/state/storage';

/** Returns a link that follows `scenario`, and whose queued messages survive a reload. */
export function createPreviewWatchLink({ watch: pairing, flightMode }: Scenario): FakeWatchLink {
  const watchLink = createFakeWatchLink(pairing.getValue());
  const queuedMessages = createStoredObservable('queuedMessages', z.array(z.string()), []);

  function updateReachability(): void {
    const isReachable = !flightMode.getValue();
    if (isReachable) queuedMessages.setValue([]);
    watchLink.setReachable(isReachable);
  }

  watchLink.setReachable(false);
  queuedMessages.getValue().forEach(watchLink.sendMessage);
  pairing.addListener(watchLink.setPairing);
  flightMode.addListener(updateReachability);

  return {
    ...watchLink,
    async sendMessage(text) {
      const status = await watchLink.sendMessage(text);
      if (status === 'queued') queuedMessages.setValue([...queuedMessages.getValue(), text]);
      return status;
    },
    subscribeToDeliveries(listener) {
      const unsubscribe = watchLink.subscribeToDeliveries(listener);
      // The watch is out of reach until it listens.
      updateReachability();
      return unsubscribe;
    },
  };
}
