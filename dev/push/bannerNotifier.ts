import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import type { PushEvent } from '@/lib/push/push';

import type { Notifier, PushMessage } from './notifier';

/** Set it to `blocked` to preview the app without notification permission. */
const PERMISSION_KEY = 'dev/notificationPermission';

export const useBannerStore = create<{ message: PushMessage | null }>(() => ({ message: null }));

const listeners = new Set<(event: PushEvent) => void>();

export function hideBanner(): void {
  useBannerStore.setState({ message: null });
}

export function openBanner({ weekId }: PushMessage): void {
  hideBanner();
  listeners.forEach((listener) => listener({ weekId, isOpened: true }));
}

/** Draws notifications inside the app, where expo-notifications is unavailable. */
export const bannerNotifier: Notifier = {
  async getPermission() {
    const stored = await AsyncStorage.getItem(PERMISSION_KEY);
    return stored === 'granted' || stored === 'blocked' ? stored : 'undetermined';
  },

  async requestPermission() {
    if ((await bannerNotifier.getPermission()) === 'blocked') {
      return 'blocked';
    }
    await AsyncStorage.setItem(PERMISSION_KEY, 'granted');
    return 'granted';
  },

  onReceive(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },

  async showNotification(message) {
    useBannerStore.setState({ message });
    listeners.forEach((listener) => listener({ weekId: message.weekId, isOpened: false }));
  },
};
