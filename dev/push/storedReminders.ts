import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Reminders } from '@/lib/reminders/reminders';

import { hideBanner } from './bannerNotifier';

const REMINDERS_KEY = 'dev/reminders';

/** Stores the schedule for inspection, and never fires it. */
export const storedReminders: Reminders = {
  replaceAll: (reminders) => AsyncStorage.setItem(REMINDERS_KEY, JSON.stringify(reminders)),

  async clearAll() {
    hideBanner();
    await AsyncStorage.removeItem(REMINDERS_KEY);
  },
};
