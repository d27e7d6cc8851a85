import * as Notifications from 'expo-notifications';
import { type Permission } from '@/services/Permission';
import { type Notifier } from './Notifier';

async function getPermission(): Promise<Permission> {
  // The cross-platform `status` reports a provisional or ephemeral grant as undetermined.
  const { ios } = await Notifications.getPermissionsAsync();
  switch (ios?.status) {
    case Notifications.IosAuthorizationStatus.NOT_DETERMINED:
      return 'undetermined';
    case Notifications.IosAuthorizationStatus.DENIED:
      return 'denied';
    default:
      return 'granted';
  }
}

export function createNativeNotifier(): Notifier {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission,

    async requestPermission() {
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },

    async scheduleReminder(sessionId, date, time, title) {
      if ((await getPermission()) !== 'granted') return 'denied';
      const [year, month, day] = date.split('-').map(Number);
      const [hour, minute] = time.split(':').map(Number);
      // A calendar trigger without a time zone follows local time when the runner travels.
      const type = Notifications.SchedulableTriggerInputTypes.CALENDAR;
      await Notifications.scheduleNotificationAsync({
        identifier: sessionId,
        content: { title, sound: true },
        trigger: { type, year, month, day, hour, minute },
      });
      return 'scheduled';
    },

    async listReminderIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },

    cancelReminder: Notifications.cancelScheduledNotificationAsync,
    cancelAllReminders: Notifications.cancelAllScheduledNotificationsAsync,

    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        if (response === null) return;
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.identifier);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
