import { type Unsubscribe } from '@/services/Unsubscribe';
import { type WatchLink, type WatchPairing } from '@/services/watchLink/WatchLink';
import { createEmitter } from './createEmitter';

/** The phone's end of the link, with the methods that the watch's end needs. */
export interface FakeWatchLink extends WatchLink {
  setPairing(pairing: WatchPairing): void;
  /** While the watch is unreachable, the phone's messages wait and a launch fails. */
  setReachable(isReachable: boolean): void;
  /** Calls `listener` with each context and message that reaches the watch. */
  subscribeToDeliveries(listener: (text: string) => void): Unsubscribe;
  /** Puts a message from the watch in the phone's inbox. */
  receiveMessage(text: string): void;
}

export function createFakeWatchLink(initialPairing: WatchPairing = 'installed'): FakeWatchLink {
  const pairingChanges = createEmitter();
  const inboxChanges = createEmitter();
  const deliveries = createEmitter<string>();
  const inbox = new Map<string, string>();
  const queuedMessages: string[] = [];
  let queuedContext: string | null = null;
  let receivedCount = 0;
  let pairing = initialPairing;
  let isReachable = true;

  function flushQueue(): void {
    if (!isReachable) return;
    const texts = [queuedContext, ...queuedMessages.splice(0)].filter((text) => text !== null);
    queuedContext = null;
    texts.forEach(deliveries.notifyListeners);
  }

  return {
    getPairing: async () => pairing,
    async updateContext(text) {
      queuedContext = text;
      flushQueue();
    },
    async sendMessage(text) {
      queuedMessages.push(text);
      flushQueue();
      return isReachable ? 'sent' : 'queued';
    },
    async launchWatchApp() {
      if (!isReachable) throw new Error('launchWatchApp failed: isReachable is false');
    },
    listInboxMessages: async () => [...inbox].map(([id, text]) => ({ id, text })),
    async deleteInboxMessage(id) {
      inbox.delete(id);
    },
    subscribeToPairing: pairingChanges.addListener,
    subscribeToInbox: inboxChanges.addListener,

    setPairing(nextPairing) {
      pairing = nextPairing;
      pairingChanges.notifyListeners();
    },
    setReachable(nextIsReachable) {
      isReachable = nextIsReachable;
      flushQueue();
    },
    subscribeToDeliveries: deliveries.addListener,
    receiveMessage(text) {
      receivedCount += 1;
      inbox.set(String(receivedCount), text);
      inboxChanges.notifyListeners();
    },
  };
}
