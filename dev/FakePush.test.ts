import { waitFor } from '@testing-library/react-native';

import { connectSocket } from '@/lib/api/socket';

import { createFakePush } from './FakePush';
import { bannerNotifier, hideBanner, openBanner, useBannerStore } from './push/bannerNotifier';
import { createNotificationServices } from './push/notificationServices';

jest.mock('@/lib/api/socket');
jest.mock('expo', () => ({ isRunningInExpoGo: () => true }));
jest.mock('expo-notifications', () => {
  if (jest.requireActual('react-native').Platform.OS === 'android') {
    throw new Error('Importing expo-notifications throws in Expo Go on Android.');
  }
  return jest.requireActual('@/testing/fakeNotifications').fakeNotificationsModule;
});

const MESSAGE = { weekId: 'week-1', title: 'Title', body: 'Body' };
const tokenStore = { readToken: async () => 'session-token' };
const push = createFakePush(bannerNotifier, '', tokenStore);

beforeEach(hideBanner);

test('a dev:push event arrives as a notification, and its tap is reported', async () => {
  const socket = { on: jest.fn().mockReturnThis(), disconnect: jest.fn() };
  connectSocket.mockReturnValue(socket);
  await push.requestPermission();
  const events = [];
  const unsubscribe = push.onReceive((event) => events.push(event));
  await waitFor(() => expect(socket.on).toHaveBeenCalledWith('dev:push', expect.any(Function)));

  await socket.on.mock.lastCall[1](MESSAGE);
  openBanner(useBannerStore.getState().message);
  unsubscribe();

  expect(events).toEqual([
    { weekId: 'week-1', isOpened: false },
    { weekId: 'week-1', isOpened: true },
  ]);
});

test('sendPush fires a notification on demand', async () => {
  await push.requestPermission();

  await push.sendPush('week-1');

  expect(useBannerStore.getState().message).toMatchObject({ weekId: 'week-1' });
});

test('fires nothing without permission', async () => {
  await push.sendPush('week-1');

  expect(useBannerStore.getState().message).toBeNull();
});

test('the dev services provide a stable token in Expo Go', async () => {
  const services = createNotificationServices('', tokenStore);

  expect(await services.push.getToken()).toEqual(await services.push.getToken());
});
