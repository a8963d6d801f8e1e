import type { Push } from '@/lib/push/push';

const PERMISSION_KEY = 'dev/notificationPermission';

export const browserPush: Push = {
  async getPermission() {
    const stored = localStorage.getItem(PERMISSION_KEY);
    return stored === 'granted' || stored === 'blocked' ? stored : 'undetermined';
  },

  async requestPermission() {
    localStorage.setItem(PERMISSION_KEY, 'granted');
    return 'granted';
  },

  getToken: async () => ({ token: 'browser', platform: 'android', isSandbox: false }),

  onReceive: () => () => undefined,
};
