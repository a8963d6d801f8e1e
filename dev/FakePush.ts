import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { connectSocket } from '@/lib/api/socket';
import type { Push } from '@/lib/push/push';
import type { TokenStore } from '@/lib/services';

import type { Notifier, PushMessage } from './push/notifier';

const PUSH_EVENT = 'dev:push';
const DEVICE_TOKEN_KEY = 'dev/pushToken';

interface FakePush extends Push {
  /** Fires a notification for the reveal of `weekId`. */
  sendPush(weekId: string): Promise<void>;
}

/** The server gives a token one owner, so each installation needs its own. */
async function getDeviceToken(): Promise<string> {
  const token = (await AsyncStorage.getItem(DEVICE_TOKEN_KEY)) ?? randomUUID();
  await AsyncStorage.setItem(DEVICE_TOKEN_KEY, token);
  return token;
}

/** Receives the dev server's pushes over a socket, and fires a local notification for each. */
export function createFakePush(
  notifier: Notifier,
  apiUrl: string,
  tokenStore: TokenStore,
): FakePush {
  async function deliverMessage(message: PushMessage): Promise<void> {
    if ((await notifier.getPermission()) === 'granted') {
      await notifier.showNotification(message);
    }
  }

  return {
    getPermission: notifier.getPermission,
    requestPermission: notifier.requestPermission,

    getToken: async () => ({
      token: await getDeviceToken(),
      platform: Platform.OS === 'ios' ? 'ios' : 'android',
      isSandbox: true,
    }),

    onTokenChange: () => () => undefined,

    onReceive(listener) {
      const unsubscribe = notifier.onReceive(listener);
      const pendingSocket = tokenStore
        .readToken()
        .then((token) =>
          token ? connectSocket(apiUrl, token).on(PUSH_EVENT, deliverMessage) : null,
        );
      return () => {
        unsubscribe();
        void pendingSocket.then((socket) => socket?.disconnect());
      };
    },

    sendPush: (weekId) =>
      deliverMessage({ weekId, title: 'Test push', body: 'Tap to open the reveal.' }),
  };
}
