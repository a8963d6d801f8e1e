import AsyncStorage from '@react-native-async-storage/async-storage';

import type { StoreTransaction } from '@/lib/billing/storeBillingModule';

const STORAGE_KEY = 'dev/fakeStore';

/** The store account. As with a real one, it outlives restarts and Morrow's accounts. */
interface FakeStoreRecords {
  owned: StoreTransaction[];
  unfinished: StoreTransaction[];
  failsNextPriceRequest: boolean;
}

export async function readRecords(): Promise<FakeStoreRecords> {
  const stored = JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '{}');
  return { owned: [], unfinished: [], failsNextPriceRequest: false, ...stored };
}

export async function updateRecords(
  getChanges: (records: FakeStoreRecords) => Partial<FakeStoreRecords>,
): Promise<void> {
  const records = await readRecords();
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ ...records, ...getChanges(records) }));
}
