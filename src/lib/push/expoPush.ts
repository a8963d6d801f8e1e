import * as Application from 'expo-application';
import * as Notifications from 'expo-notifications';

import type { DeviceInput } from '@/lib/api/generated';

import { createChannels } from './channels';
import type { PermissionStatus, Push } from './push';

/** On Android, `granted` stays true while the app's notifications are switched off. */
function toPermissionStatus({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PermissionStatus {
  if (status === Notifications.PermissionStatus.GRANTED) {
    return 'granted';
  }
  return canAskAgain && !granted ? 'undetermined' : 'blocked';
}

/** App Store builds and simulator builds have no provisioning profile, and so no environment. */
async function usesApnsSandbox(): Promise<boolean> {
  const environment = await Application.getIosPushNotificationServiceEnvironmentAsync();
  const releaseType = await Application.getIosApplicationReleaseTypeAsync();
  return (
    environment === 'development' || releaseType === Application.ApplicationReleaseType.SIMULATOR
  );
}

async function toDeviceInput({ type, data }: Notifications.DevicePushToken): Promise<DeviceInput> {
  if (type === 'ios') {
    return { token: data, platform: 'ios', isSandbox: await usesApnsSandbox() };
  }
  return { token: data, platform: 'android', isSandbox: false };
}

/** No notification handler is set, so the system presents nothing in the foreground. */
export const expoPush: Push = {
  async getPermission() {
    return toPermissionStatus(await Notifications.getPermissionsAsync());
  },

  async requestPermission() {
    await createChannels();
    return toPermissionStatus(await Notifications.requestPermissionsAsync());
  },

  async getToken() {
    await createChannels();
    return toDeviceInput(await Notifications.getDevicePushTokenAsync());
  },

  onTokenChange(listener) {
    const subscription = Notifications.addPushTokenListener(async (token) =>
      listener(await toDeviceInput(token)),
    );
    return () => subscription.remove();
  },

  onReceive(listener) {
    function reportNotification({ request }: Notifications.Notification, isOpened: boolean): void {
      const weekId = request.content.data?.weekId;
      if (typeof weekId === 'string') {
        listener({ weekId, isOpened });
      }
    }

    // A tap is stored before its event is emitted, so consuming the stored one reports it once.
    function consumeTap(): void {
      const response = Notifications.getLastNotificationResponse();
      if (response) {
        Notifications.clearLastNotificationResponse();
        reportNotification(response.notification, true);
      }
    }

    const subscriptions = [
      Notifications.addNotificationReceivedListener((notification) =>
        reportNotification(notification, false),
      ),
      Notifications.addNotificationResponseReceivedListener(consumeTap),
    ];
    consumeTap();
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
