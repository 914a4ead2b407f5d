import type * as Notifications from 'expo-notifications';
import type { Notifier } from '../ports/Notifier';
import { toPermissionStatus, toPromptResult } from './permissionStatus';

type NotificationsClient = Pick<
  typeof Notifications,
  | 'AndroidImportance'
  | 'cancelAllScheduledNotificationsAsync'
  | 'dismissAllNotificationsAsync'
  | 'getPermissionsAsync'
  | 'requestPermissionsAsync'
  | 'scheduleNotificationAsync'
  | 'setNotificationChannelAsync'
  | 'setNotificationHandler'
>;

interface NotificationChannel {
  id: string;
  /** Shown in the phone's notification settings. */
  name: string;
}

export const ANDROID_GOAL_CHANNEL: NotificationChannel = { id: 'daily-goal', name: 'Daily goal' };

/** `channel` is null on iOS, which has no notification channels. */
export function createNotifier(
  notifications: NotificationsClient,
  channel: NotificationChannel | null,
): Notifier {
  notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        // Android hides the banner when this is false.
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    getPermission: async () => toPermissionStatus(await notifications.getPermissionsAsync()),
    requestPermission: async () => toPromptResult(await notifications.requestPermissionsAsync()),

    async showNotification({ title, body }) {
      const { granted } = await notifications.getPermissionsAsync();
      if (!granted) return;
      if (channel) {
        // Without a sound, so that it never masks a cue.
        await notifications.setNotificationChannelAsync(channel.id, {
          name: channel.name,
          importance: notifications.AndroidImportance.HIGH,
          sound: null,
        });
      }
      await notifications.scheduleNotificationAsync({
        content: { title, body },
        trigger: channel && { channelId: channel.id },
      });
    },

    async clearNotifications() {
      await notifications.cancelAllScheduledNotificationsAsync();
      await notifications.dismissAllNotificationsAsync();
    },
  };
}
