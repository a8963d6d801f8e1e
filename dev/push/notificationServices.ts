import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';

import type { Reminders } from '@/lib/reminders/reminders';
import type { Services, TokenStore } from '@/lib/services';

import { createFakePush } from '../FakePush';
import { bannerNotifier } from './bannerNotifier';
import type { Notifier } from './notifier';
import { storedReminders } from './storedReminders';

/* eslint-disable @typescript-eslint/no-require-imports -- Importing expo-notifications throws in Expo Go on Android. */
function loadLocalNotifications(): { notifier: Notifier; reminders: Reminders } {
  if (Platform.OS === 'web' || (Platform.OS === 'android' && isRunningInExpoGo())) {
    return { notifier: bannerNotifier, reminders: storedReminders };
  }
  return {
    notifier: require('./systemNotifier').systemNotifier,
    reminders: require('@/lib/reminders/expoReminders').expoReminders,
  };
}
/* eslint-enable @typescript-eslint/no-require-imports */

/** Also defines `sendPush(weekId)` for the debugger's console. */
export function createNotificationServices(
  apiUrl: string,
  tokenStore: TokenStore,
): Pick<Services, 'push' | 'reminders'> {
  const { notifier, reminders } = loadLocalNotifications();
  const push = createFakePush(notifier, apiUrl, tokenStore);
  Object.assign(globalThis, { sendPush: push.sendPush });
  return { push, reminders };
}
