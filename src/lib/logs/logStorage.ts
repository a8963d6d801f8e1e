import AsyncStorage from '@react-native-async-storage/async-storage';

import { getCacheKey, getDurableKey } from '@/lib/auth/accountStorage';
import { parseJson } from '@/lib/json';

import { EMPTY_LOG_STATE } from './logState';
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
export function createLogStorage(accountId: string, onMalformedQueue?: () => void): LogStorage {
  const queueKey = getDurableKey(accountId, `logQueue/v${FORMAT_VERSION}`);
  const syncedKey = getCacheKey(accountId, `logs/v${FORMAT_VERSION}`);

  /** Rejects on an I/O error, which a retry may overcome. No retry repairs malformed JSON. */
  async function readQueue(): Promise<Partial<LogState>> {
    const queue = parseJson<Partial<LogState>>((await AsyncStorage.getItem(queueKey)) ?? '{}');
    if (!queue) {
      await AsyncStorage.removeItem(queueKey);
      onMalformedQueue?.();
    }
    return queue ?? {};
  }

  async function readSynced(): Promise<LogState['synced']> {
    return parseJson((await AsyncStorage.getItem(syncedKey)) ?? '{}') ?? {};
  }

  return {
    async readState() {
      const [queue, synced] = await Promise.all([readQueue(), readSynced()]);
      return { ...EMPTY_LOG_STATE, ...queue, synced };
    },

    writeState: ({ synced, pending, rejected }) =>
      AsyncStorage.multiSet([
        [syncedKey, JSON.stringify(synced)],
        [queueKey, JSON.stringify({ pending, rejected })],
      ]),
  };
}
