import AsyncStorage from '@react-native-async-storage/async-storage';

import { getMe } from '@/lib/api/generated';
import { buildToken } from '@/testing/factories';
import { createFakeServices } from '@/testing/fakeServices';
import { mockApi } from '@/testing/mockApi';

import { getCacheKey, getDurableKey } from './accountStorage';
import { createSessionStore } from './sessionStore';

async function signIn() {
  const services = createFakeServices();
  const store = createSessionStore(services);
  await store.getState().startSession(buildToken('a'));
  await AsyncStorage.multiSet([
    [getCacheKey('a', 'queries'), '{}'],
    [getDurableKey('a', 'queue'), '[]'],
  ]);
  return { services, store, session: store.getState().session };
}

async function sendFailingRequest(session) {
  await expect(getMe({ client: session.client })).rejects.toThrow();
}

test('a network error keeps the session', async () => {
  const { session } = await signIn();
  mockApi.onGet('/me').networkError();

  await sendFailingRequest(session);

  expect(session.isActive()).toBe(true);
});

test('a 401 deletes the cache and keeps durable data', async () => {
  const { session } = await signIn();
  mockApi.onGet('/me').reply(401, { code: 'invalid_token' });

  await sendFailingRequest(session);

  expect(await AsyncStorage.getAllKeys()).toEqual([getDurableKey('a', 'queue')]);
});

test('a 401 with account_deleted deletes all data of the account', async () => {
  const { session } = await signIn();
  mockApi.onGet('/me').reply(401, { code: 'account_deleted' });

  await sendFailingRequest(session);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('ending a session deletes cached images', async () => {
  const { session, services } = await signIn();

  await session.end('signedOut');

  expect(services.fileCache.deleteAllFiles).toHaveBeenCalled();
});

test.each(['signedOut', 'expired', 'accountDeleted'])(
  'a session that ends as %s clears reminders and delivered notifications',
  async (reason) => {
    const { session, services } = await signIn();

    await session.end(reason);

    expect(services.reminders.clearAll).toHaveBeenCalled();
  },
);

test('a sign-out deletes durable data even if a 401 arrives first', async () => {
  const { session } = await signIn();
  mockApi.onGet('/me').reply(401, { code: 'invalid_token' });
  await sendFailingRequest(session);

  await session.end('signedOut');

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a 401 for an earlier session does not end the current one', async () => {
  const { session, store } = await signIn();
  await store.getState().startSession(buildToken('b'));
  mockApi.onGet('/me').reply(401, { code: 'invalid_token' });

  await sendFailingRequest(session);

  expect(store.getState().session.accountId).toBe('b');
});
