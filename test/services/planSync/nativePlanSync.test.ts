import {
  CloudKVChangeReason,
  CloudKVStorage,
  CloudStorage,
  CloudStorageError,
  CloudStorageErrorCode,
} from 'react-native-cloud-storage';
import { createNativePlanSync } from '@/services/planSync/nativePlanSync';

const getItem = jest.spyOn(CloudKVStorage, 'getItem');
const setItem = jest.spyOn(CloudKVStorage, 'setItem');
const syncStorage = jest.spyOn(CloudKVStorage, 'sync');
const subscribeToChanges = jest.spyOn(CloudKVStorage, 'subscribeToExternalChanges');
const isCloudAvailable = jest.spyOn(CloudStorage, 'isCloudAvailable');
const subscribeToAvailability = jest.fn();
const getDefaultInstance: jest.SpyInstance = jest.spyOn(CloudStorage, 'getDefaultInstance');

beforeEach(() => {
  subscribeToChanges.mockImplementation();
  getDefaultInstance.mockReturnValue({ subscribeToCloudAvailability: subscribeToAvailability });
  syncStorage.mockResolvedValue(true);
});

function emitChange(reason) {
  subscribeToChanges.mock.lastCall[0]({ reason, changedKeys: [] });
}

function recordEvents(planSync = createNativePlanSync()) {
  const events = [];
  planSync.subscribeToEvents((event) => events.push(event));
  return events;
}

it.each([
  ['available', true],
  ['signedOut', false],
])('has the status %s when isCloudAvailable is %s', async (status, isAvailable) => {
  isCloudAvailable.mockResolvedValue(isAvailable);
  expect(await createNativePlanSync().getStatus()).toBe(status);
});

it('reads the key trainingData', async () => {
  getItem.mockImplementation(async (key) => `value of ${key}`);
  expect(await createNativePlanSync().pullPlan()).toBe('value of trainingData');
});

it('returns null for a missing key', async () => {
  getItem.mockResolvedValue(undefined);
  expect(await createNativePlanSync().pullPlan()).toBeNull();
});

it('rejects a pull when the store cannot synchronize', async () => {
  syncStorage.mockResolvedValue(false);
  await expect(createNativePlanSync().pullPlan()).rejects.toThrow('returned false');
});

it('writes the key trainingData', async () => {
  setItem.mockResolvedValue();
  expect(await createNativePlanSync().pushPlan('{}')).toBe('accepted');
  expect(setItem).toHaveBeenLastCalledWith('trainingData', '{}');
});

it('returns a quota error as a result', async () => {
  setItem.mockRejectedValue(
    new CloudStorageError('Over quota', CloudStorageErrorCode.KV_QUOTA_EXCEEDED),
  );
  expect(await createNativePlanSync().pushPlan('{}')).toBe('quotaExceeded');
});

it('rejects a push with any other error', async () => {
  setItem.mockRejectedValue(new CloudStorageError('Write failed', CloudStorageErrorCode.UNKNOWN));
  await expect(createNativePlanSync().pushPlan('{}')).rejects.toThrow('Write failed');
});

it.each([
  [CloudKVChangeReason.ServerChange, 'changed'],
  [CloudKVChangeReason.InitialSync, 'changed'],
  [CloudKVChangeReason.QuotaViolation, 'quotaExceeded'],
  [CloudKVChangeReason.AccountChange, 'accountChanged'],
])('reports the reason %s as %s', (reason, expectedEvent) => {
  const events = recordEvents();
  emitChange(reason);
  expect(events).toEqual([expectedEvent]);
});

it('reports a sign-in as a change', () => {
  const events = recordEvents();
  subscribeToAvailability.mock.lastCall[0](true);
  expect(events).toEqual(['changed']);
});

it('keeps an account change until there is a subscriber', () => {
  const planSync = createNativePlanSync();
  emitChange(CloudKVChangeReason.AccountChange);
  expect(recordEvents(planSync)).toEqual(['accountChanged']);
});
