import { focusManager } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';

import { setOnline } from '@/testing/actions';
import { createFakeServices } from '@/testing/fakeServices';
import { mockApi } from '@/testing/mockApi';
import { renderHookInApp } from '@/testing/renderHookInApp';

import { useDeviceRegistration } from './useDeviceRegistration';

function listSentTokens() {
  return mockApi.history.post
    .filter(({ url }) => url === '/devices')
    .map(({ data }) => JSON.parse(data).token);
}

async function renderRegistration(permission = 'granted') {
  const { push } = createFakeServices();
  push.getPermission.mockResolvedValue(permission);
  await renderHookInApp(useDeviceRegistration, { services: { push } });
  await waitFor(() => expect(push.getPermission).toHaveBeenCalled());
  return push;
}

test('registers the token when permission is granted', async () => {
  mockApi.onPost('/devices').reply(204);

  await renderRegistration();

  await waitFor(() => expect(listSentTokens()).toEqual(['device']));
});

test('registers only once permission is granted in the system settings', async () => {
  mockApi.onPost('/devices').reply(204);
  const push = await renderRegistration('blocked');
  await act(async () => focusManager.setFocused(false));
  expect(push.getToken).not.toHaveBeenCalled();

  push.getPermission.mockResolvedValue('granted');
  await act(async () => focusManager.setFocused(true));

  await waitFor(() => expect(listSentTokens()).toEqual(['device']));
});

test('repeats a failed registration on reconnect', async () => {
  mockApi.onPost('/devices').replyOnce(404).onPost('/devices').reply(204);
  await renderRegistration();
  await waitFor(() => expect(listSentTokens()).toHaveLength(1));

  await setOnline(false);
  await setOnline(true);

  await waitFor(() => expect(listSentTokens()).toHaveLength(2));
});

test('registers a changed token, and does not repeat an unchanged one', async () => {
  mockApi.onPost('/devices').reply(204);
  const push = await renderRegistration();
  await waitFor(() => expect(listSentTokens()).toHaveLength(1));
  const [reportToken] = push.onTokenChange.mock.lastCall;

  await act(async () => reportToken({ token: 'device', platform: 'ios', isSandbox: false }));
  await act(async () => reportToken({ token: 'changed', platform: 'ios', isSandbox: false }));

  await waitFor(() => expect(listSentTokens()).toEqual(['device', 'changed']));
});
