import * as Notifications from 'expo-notifications';

import type { PermissionStatus, Push } from './push';

function toPermissionStatus(
  response: Notifications.NotificationPermissionsStatus,
): PermissionStatus {
  if (response.granted) {
    return 'granted';
  }
  return response.canAskAgain ? 'undetermined' : 'blocked';
}

export const expoPush: Push = {
  async getPermission() {
    return toPermissionStatus(await Notifications.getPermissionsAsync());
  },

  async requestPermission() {
    return toPermissionStatus(await Notifications.requestPermissionsAsync());
  },

  async getToken() {
    const { type, data } = await Notifications.getDevicePushTokenAsync();
    return { token: data, platform: type === 'ios' ? 'ios' : 'android', isSandbox: false };
  },

  onReceive(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
      const weekId = response.notification.request.content.data?.weekId;
      if (typeof weekId === 'string') {
        listener({ weekId, isOpened: true });
      }
    });
    return () => subscription.remove();
  },
};
