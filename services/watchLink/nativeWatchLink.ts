import {
  startWatchApp,
  WorkoutActivityType,
  WorkoutSessionLocationType,
} from '@kingstinct/react-native-healthkit';
import { watchLinkModule } from '@/modules/watch-link/watchLinkModule';
import { type WatchLink } from './WatchLink';

export const nativeWatchLink: WatchLink = {
  async getPairing() {
    const { isSupported, isPaired, isAppInstalled } = await watchLinkModule.getWatchState();
    if (!isSupported) return 'unsupported';
    if (!isPaired) return 'notPaired';
    return isAppInstalled ? 'installed' : 'notInstalled';
  },
  updateContext: (text) => watchLinkModule.updateContext(text),
  async sendMessage(text) {
    try {
      await watchLinkModule.sendMessage(text);
      return 'sent';
    } catch {
      // If only the reply was lost, the watch receives the message twice and ignores the second.
      await watchLinkModule.queueMessage(text);
      return 'queued';
    }
  },
  async launchWatchApp() {
    const isStarted = await startWatchApp({
      activityType: WorkoutActivityType.running,
      locationType: WorkoutSessionLocationType.outdoor,
    });
    if (!isStarted) throw new Error('startWatchApp returned false');
  },
  listInboxMessages: () => watchLinkModule.listInboxMessages(),
  deleteInboxMessage: (id) => watchLinkModule.deleteInboxMessage(id),
  subscribeToPairing(listener) {
    const subscription = watchLinkModule.addListener('onPairingChange', listener);
    return () => subscription.remove();
  },
  subscribeToInbox(listener) {
    const subscription = watchLinkModule.addListener('onInboxChange', listener);
    return () => subscription.remove();
  },
};
