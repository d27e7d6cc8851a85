import { type Unsubscribe } from '@/services/Unsubscribe';

/** `unsupported` is a device that cannot pair with a watch, such as an iPad. */
export type WatchPairing = 'unsupported' | 'notPaired' | 'notInstalled' | 'installed';

export interface InboxMessage {
  id: string;
  text: string;
}

/** Carries the messages of `core/watch/messages.ts` as opaque text. */
export interface WatchLink {
  getPairing(): Promise<WatchPairing>;
  /** Sends `text` in the background. It replaces any context that is not delivered yet. */
  updateContext(text: string): Promise<void>;
  /** Sends `text` now if the watch app is reachable, and queues it otherwise. */
  sendMessage(text: string): Promise<'sent' | 'queued'>;
  /** Opens the watch app, and rejects when the watch cannot be reached. */
  launchWatchApp(): Promise<void>;
  /** Returns the received messages, oldest first. Each stays on disk until it is deleted. */
  listInboxMessages(): Promise<InboxMessage[]>;
  deleteInboxMessage(id: string): Promise<void>;
  /** Calls `listener` when the link becomes usable or the pairing changes, also to another watch. */
  subscribeToPairing(listener: () => void): Unsubscribe;
  subscribeToInbox(listener: () => void): Unsubscribe;
}
