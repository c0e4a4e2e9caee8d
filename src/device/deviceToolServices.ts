import { t } from '@lingui/core/macro';
import { openURL } from 'expo-linking';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  PermissionStatus,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationPermissionsStatus,
} from 'expo-notifications';
import type { Notifications, ToolServices } from '@/src/shared/services/toolServices';

const CHANNEL_ID = 'reminders';

/** Android 13 shows no permission prompt before a channel exists. iOS has no channels, and ignores the call. */
async function createChannel(): Promise<void> {
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: t`Reminders`,
    importance: AndroidImportance.DEFAULT,
  });
}

/** From Android 13, `granted` stays true while the app's notifications are switched off. `status` does not. */
function isGranted({ status }: NotificationPermissionsStatus): boolean {
  return status === PermissionStatus.GRANTED;
}

const deviceNotifications: Notifications = {
  hasPermission: async () => isGranted(await getPermissionsAsync()),
  async requestPermission() {
    await createChannel();
    return isGranted(await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }));
  },
  async clearNotifications() {
    await cancelAllScheduledNotificationsAsync();
    await dismissAllNotificationsAsync();
  },
  async scheduleNotification({ id, deliverAt, title, body }) {
    await scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: { type: SchedulableTriggerInputTypes.DATE, date: deliverAt, channelId: CHANNEL_ID },
    });
  },
  getTappedId: () => getLastNotificationResponse()?.notification.request.identifier ?? null,
  clearTappedId: clearLastNotificationResponse,
  subscribeToTaps(listener) {
    const subscription = addNotificationResponseReceivedListener(listener);
    return () => subscription.remove();
  },
};

// Without a handler, a notification that is due while the app is open is dropped.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const deviceToolServices: ToolServices = {
  dialer: {
    async dialNumber(phoneNumber) {
      await openURL(`tel:${phoneNumber}`);
    },
  },
  notifications: deviceNotifications,
};
