import * as Application from 'expo-application';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notificationSystem } from '@/testing/fakeNotifications';

import { expoPush } from './expoPush';

jest.mock(
  'expo-notifications',
  () => jest.requireActual('@/testing/fakeNotifications').fakeNotificationsModule,
);
jest.mock('expo-application', () => ({
  ApplicationReleaseType: { SIMULATOR: 'simulator' },
  getIosApplicationReleaseTypeAsync: jest.fn(),
  getIosPushNotificationServiceEnvironmentAsync: jest.fn(),
}));

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'blocked'],
])('the system response %j is %s', async (response, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await expoPush.getPermission()).toBe(expected);
});

test('channels exist before the permission prompt, on Android only', async () => {
  let channelIds;
  Notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
    channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    return { status: 'granted' };
  });

  await expoPush.requestPermission();

  expect(channelIds).toEqual(Platform.select({ android: ['reveals', 'reminders'], ios: [] }));
});

test.each([
  ['development', 'development', true],
  ['adHoc', 'production', false],
  ['appStore', null, false],
  ['simulator', null, true],
])('an iOS %s build with environment %s has isSandbox %s', async (type, environment, isSandbox) => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'apns' });
  Application.getIosApplicationReleaseTypeAsync.mockResolvedValue(type);
  Application.getIosPushNotificationServiceEnvironmentAsync.mockResolvedValue(environment);

  expect(await expoPush.getToken()).toEqual({ token: 'apns', platform: 'ios', isSandbox });
});

test('reports a changed token', async () => {
  const listener = jest.fn();
  const unsubscribe = expoPush.onTokenChange(listener);

  await notificationSystem.changeToken({ type: 'android', data: 'fcm' });
  unsubscribe();

  expect(listener.mock.calls).toEqual([[{ token: 'fcm', platform: 'android', isSandbox: false }]]);
});

describe('onReceive', () => {
  async function collectEvents(action = async () => undefined) {
    const events = [];
    const unsubscribe = expoPush.onReceive((event) => events.push(event));
    await action();
    unsubscribe();
    return events;
  }

  test('reports a foreground arrival', async () => {
    const events = await collectEvents(() =>
      notificationSystem.deliverNotification({ weekId: 'week-1' }),
    );

    expect(events).toEqual([{ weekId: 'week-1', isOpened: false }]);
  });

  test('reports a tap', async () => {
    const events = await collectEvents(() =>
      notificationSystem.tapNotification({ weekId: 'week-1' }),
    );

    expect(events).toEqual([{ weekId: 'week-1', isOpened: true }]);
  });

  test('reports the tap that launched the app to the first subscriber only', async () => {
    await notificationSystem.tapNotification({ weekId: 'week-1' });

    expect(await collectEvents()).toEqual([{ weekId: 'week-1', isOpened: true }]);
    expect(await collectEvents()).toEqual([]);
  });

  test('does not repeat a reported tap to a later subscriber', async () => {
    await collectEvents(() => notificationSystem.tapNotification({ weekId: 'week-1' }));

    expect(await collectEvents()).toEqual([]);
  });

  test('ignores a tap on a reminder', async () => {
    expect(await collectEvents(() => notificationSystem.tapNotification({}))).toEqual([]);
  });
});
