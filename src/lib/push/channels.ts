import { AndroidImportance, setNotificationChannelAsync } from 'expo-notifications';
import { Platform } from 'react-native';

import { translate } from '@/i18n';

/** The server's FCM sender addresses this channel. */
export const REVEAL_CHANNEL_ID = 'reveals';
export const REMINDER_CHANNEL_ID = 'reminders';

/** Idempotent. Android 13 shows the permission prompt only once a channel exists. */
export async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') {
    return;
  }
  await setNotificationChannelAsync(REVEAL_CHANNEL_ID, {
    name: translate('notifications.revealChannel'),
    importance: AndroidImportance.HIGH,
  });
  await setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
    name: translate('notifications.reminderChannel'),
    importance: AndroidImportance.DEFAULT,
  });
}
