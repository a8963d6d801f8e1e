import { act, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { pressButton } from '@/testing/actions';
import { mockApi } from '@/testing/mockApi';
import { renderHookInApp } from '@/testing/renderHookInApp';

import { usePushEvents } from './usePushEvents';

const REVEAL_ROUTE = { pathname: '/reveal', params: { weekId: 'week-1' } };

async function receivePush({ isOpened }) {
  const { services } = await renderHookInApp(usePushEvents);
  await waitFor(() => expect(services.push.onReceive).toHaveBeenCalled());
  const [listener] = services.push.onReceive.mock.lastCall;
  mockApi.resetHistory();
  await act(async () => listener({ weekId: 'week-1', isOpened }));
}

test('a tap opens the reveal of its week', async () => {
  await receivePush({ isOpened: true });

  expect(router.navigate.mock.calls).toEqual([[REVEAL_ROUTE]]);
});

test('a tap closes the screens above the tabs', async () => {
  router.canDismiss.mockReturnValueOnce(true);

  await receivePush({ isOpened: true });

  expect(router.dismissAll).toHaveBeenCalled();
});

test('a foreground arrival navigates only through its toast', async () => {
  await receivePush({ isOpened: false });
  expect(router.navigate).not.toHaveBeenCalled();

  await pressButton('View');

  expect(router.navigate).toHaveBeenCalledWith(REVEAL_ROUTE);
});

test('a foreground arrival refetches the user', async () => {
  await receivePush({ isOpened: false });

  await waitFor(() => expect(mockApi.history.get.map(({ url }) => url)).toContain('/me'));
});
