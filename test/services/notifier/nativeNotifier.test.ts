import * as Notifications from 'expo-notifications';
import { createNativeNotifier } from '@/services/notifier/nativeNotifier';

jest.mock('expo-notifications', () => ({
  IosAuthorizationStatus: { NOT_DETERMINED: 0, DENIED: 1, AUTHORIZED: 2, PROVISIONAL: 3 },
  SchedulableTriggerInputTypes: { CALENDAR: 'calendar' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);

function setAuthorization(statusName) {
  library.getPermissionsAsync.mockResolvedValue({
    ios: { status: library.IosAuthorizationStatus[statusName] },
  });
}

function scheduleReminder() {
  return createNativeNotifier().scheduleReminder(
    'session-1',
    '2027-03-14',
    '07:05',
    'Today: Easy run',
  );
}

it.each([
  ['NOT_DETERMINED', 'undetermined'],
  ['DENIED', 'denied'],
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
])('maps the authorization status %s to %s', async (statusName, expected) => {
  setAuthorization(statusName);
  expect(await createNativeNotifier().getPermission()).toBe(expected);
});

it('schedules a calendar trigger in local time under the session id', async () => {
  setAuthorization('AUTHORIZED');
  await scheduleReminder();
  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'session-1',
    content: { title: 'Today: Easy run', sound: true },
    trigger: { type: 'calendar', year: 2027, month: 3, day: 14, hour: 7, minute: 5 },
  });
});

it('returns denied when notifications are denied', async () => {
  setAuthorization('DENIED');
  expect(await scheduleReminder()).toBe('denied');
});

it('lists the session id of each pending reminder', async () => {
  library.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'session-1' }]);
  expect(await createNativeNotifier().listReminderIds()).toEqual(['session-1']);
});

it('reports the tap that launched the app', () => {
  library.getLastNotificationResponse.mockReturnValue({
    notification: { request: { identifier: 'session-1' } },
  });
  const listener = jest.fn();
  createNativeNotifier().subscribeToTaps(listener);
  expect(listener).toHaveBeenCalledWith('session-1');
});
