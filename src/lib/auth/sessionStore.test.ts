import AsyncStorage from '@react-native-async-storage/async-storage';

import { exportLogs, getMe, getPhoto } from '@/lib/api/generated';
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

describe('a 401 with account_deleted', () => {
  const body = JSON.stringify({ code: 'account_deleted' });

  test.each([
    ['arraybuffer', getPhoto, Uint8Array.from(Buffer.from(body)).buffer],
    ['text', exportLogs, body],
  ])('is recognised with responseType %s', async (responseType, sendRequest, data) => {
    const { session, store } = await signIn();
    mockApi.onGet().reply(401, data);

    await expect(sendRequest({ client: session.client, responseType })).rejects.toThrow();

    expect(store.getState().endReason).toBe('accountDeleted');
  });

  test('deletes durable data even if another 401 arrives first', async () => {
    const { session } = await signIn();
    await session.end('expired');
    mockApi.onGet('/me').reply(401, body);

    await sendFailingRequest(session);

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});

describe('at launch', () => {
  async function restoreSession(readToken) {
    const { tokenStore } = createFakeServices();
    const services = createFakeServices({ tokenStore: { ...tokenStore, readToken } });
    const store = createSessionStore(services);
    await store.getState().restoreSession();
    return store.getState();
  }

  test('a stored token restores its session', async () => {
    const { session } = await restoreSession(async () => buildToken('a'));

    expect(session.accountId).toBe('a');
  });

  test.each([
    ['unreadable', () => Promise.reject(new Error('The keystore could not decrypt the value.'))],
    ['malformed', async () => 'not-a-jwt'],
  ])('a token that is %s leads to sign-in', async (_fault, readToken) => {
    expect(await restoreSession(readToken)).toMatchObject({ isRestored: true, session: null });
  });
});
