import * as Notifications from 'expo-notifications';
import { t } from '@/locales/i18n';
import type { Notifier } from './types';

const CHANNEL = 'ride';

export const notifier: Notifier = {
  async requestPermission() {
    // Android asks only once a channel exists. On iOS this call does nothing.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: t('ride.channel'),
      importance: Notifications.AndroidImportance.HIGH,
    });
    await Notifications.requestPermissionsAsync();
  },
  async post({ title, body }) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true },
      trigger: { channelId: CHANNEL },
    });
  },
  clear: () => Notifications.dismissAllNotificationsAsync(),
};
