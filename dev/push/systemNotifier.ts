import { scheduleNotificationAsync } from 'expo-notifications';

import { REVEAL_CHANNEL_ID } from '@/lib/push/channels';
import { expoPush } from '@/lib/push/expoPush';

import type { Notifier } from './notifier';

/** A local notification with a push's data, which the production listeners then receive. */
export const systemNotifier: Notifier = {
  getPermission: expoPush.getPermission,
  requestPermission: expoPush.requestPermission,
  onReceive: expoPush.onReceive,

  async showNotification({ weekId, title, body }) {
    await scheduleNotificationAsync({
      identifier: `week-${weekId}`,
      content: { title, body, data: { weekId } },
      trigger: { channelId: REVEAL_CHANNEL_ID },
    });
  },
};
