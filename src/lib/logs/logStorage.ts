import AsyncStorage from '@react-native-async-storage/async-storage';

import { getCacheKey, getDurableKey } from '@/lib/auth/accountStorage';

import type { LogState } from './logState';

/**
 * Part of each key, so that no release reads or overwrites a format that it does not know.
 * A release that increments it must migrate the previous queue.
 */
const FORMAT_VERSION = 1;

export interface LogStorage {
  readState(): Promise<LogState>;
  writeState(state: LogState): Promise<void>;
}

/** The queue outlives a 401; the synced versions are a cache, which ends with the session. */
export function createLogStorage(accountId: string): LogStorage {
  const queueKey = getDurableKey(accountId, `logQueue/v${FORMAT_VERSION}`);
  const syncedKey = getCacheKey(accountId, `logs/v${FORMAT_VERSION}`);

  return {
    async readState() {
      const [queue, synced] = await Promise.all([
        AsyncStorage.getItem(queueKey),
        AsyncStorage.getItem(syncedKey),
      ]);
      const { pending = {}, rejected = {} }: Partial<LogState> = JSON.parse(queue ?? '{}');
      return { synced: JSON.parse(synced ?? '{}'), pending, rejected };
    },

    writeState: ({ synced, pending, rejected }) =>
      AsyncStorage.multiSet([
        [syncedKey, JSON.stringify(synced)],
        [queueKey, JSON.stringify({ pending, rejected })],
      ]),
  };
}
