import * as Haptics from 'expo-haptics';
import * as Notifications from 'expo-notifications';

import type { NotificationsAdapter } from '@/platform/notifications';

const CHANNEL_ID = 'outing-alerts';
const VIBRATION_PATTERN_MS = [0, 500, 250, 500, 250, 500];

/** expo-notifications ignores channels on iOS, where a channel trigger means "at once". */
export function createNativeNotifications(): NotificationsAdapter {
  // In the foreground the app shows its own banner, so only the sound is needed.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: false,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    async hasPermission() {
      return (await Notifications.getPermissionsAsync()).granted;
    },

    async requestPermission(channelName) {
      // Android 13 and later show no prompt until a channel exists.
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: Notifications.AndroidImportance.HIGH,
        enableVibrate: true,
        vibrationPattern: VIBRATION_PATTERN_MS,
      });
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },

    async show({ id, title, body }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: { channelId: CHANNEL_ID },
      });
    },

    dismiss: Notifications.dismissNotificationAsync,

    playAlertHaptic: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
  };
}
