import { startWatchApp } from '@kingstinct/react-native-healthkit';
import { requireNativeModule } from 'expo';
import { nativeWatchLink } from '@/services/watchLink/nativeWatchLink';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  ...jest.requireActual('@kingstinct/react-native-healthkit/types'),
  startWatchApp: jest.fn(),
}));

jest.mock('expo', () => {
  const { NativeModule } = jest.requireActual('expo');
  const nativeModule = Object.assign(new NativeModule(), {
    getWatchState: jest.fn(),
    sendMessage: jest.fn(),
    queueMessage: jest.fn(),
  });
  return { requireNativeModule: () => nativeModule };
});

const nativeModule = requireNativeModule('WatchLink');

afterEach(() => jest.resetAllMocks());

it.each([
  ['unsupported', { isSupported: false, isPaired: false, isAppInstalled: false }],
  ['notPaired', { isSupported: true, isPaired: false, isAppInstalled: false }],
  ['notInstalled', { isSupported: true, isPaired: true, isAppInstalled: false }],
  ['installed', { isSupported: true, isPaired: true, isAppInstalled: true }],
])('reports the pairing %s', async (expectedPairing, watchState) => {
  nativeModule.getWatchState.mockResolvedValue(watchState);
  expect(await nativeWatchLink.getPairing()).toBe(expectedPairing);
});

it('does not queue a message that the watch has received', async () => {
  expect(await nativeWatchLink.sendMessage('text')).toBe('sent');
  expect(nativeModule.queueMessage).not.toHaveBeenCalled();
});

it('queues a message when the watch is not reachable', async () => {
  nativeModule.sendMessage.mockRejectedValue(new Error('notReachable'));
  expect(await nativeWatchLink.sendMessage('text')).toBe('queued');
  expect(nativeModule.queueMessage).toHaveBeenCalledWith('text');
});

it('rejects a message that can be neither sent nor queued', async () => {
  nativeModule.sendMessage.mockRejectedValue(new Error('notReachable'));
  nativeModule.queueMessage.mockRejectedValue(new Error('notActivated'));
  await expect(nativeWatchLink.sendMessage('text')).rejects.toThrow('notActivated');
});

it('launches the watch app with the HealthKit values of an outdoor run', async () => {
  jest.mocked(startWatchApp).mockResolvedValue(true);
  await nativeWatchLink.launchWatchApp();
  expect(startWatchApp).toHaveBeenCalledWith({ activityType: 37, locationType: 3 });
});

it('rejects a launch that HealthKit reports as unsuccessful', async () => {
  jest.mocked(startWatchApp).mockResolvedValue(false);
  await expect(nativeWatchLink.launchWatchApp()).rejects.toThrow('startWatchApp returned false');
});

it.each([
  ['onPairingChange', nativeWatchLink.subscribeToPairing],
  ['onInboxChange', nativeWatchLink.subscribeToInbox],
])('forwards %s until the listener unsubscribes', (eventName, subscribe) => {
  const listener = jest.fn();
  const unsubscribe = subscribe(listener);
  nativeModule.emit(eventName);
  unsubscribe();
  nativeModule.emit(eventName);
  expect(listener).toHaveBeenCalledTimes(1);
});
