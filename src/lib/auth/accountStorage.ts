import AsyncStorage from '@react-native-async-storage/async-storage';

/** Returns the AsyncStorage key of data that outlives a 401, such as pending entries. */
export function getDurableKey(accountId: string, name: string): string {
  return `morrow/${accountId}/${name}`;
}

/** Returns the AsyncStorage key of data that is deleted whenever the session ends. */
export function getCacheKey(accountId: string, name: string): string {
  return getDurableKey(accountId, `cache/${name}`);
}

async function deleteKeysWithPrefix(prefix: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(prefix)));
}

export function deleteCachedData(accountId: string): Promise<void> {
  return deleteKeysWithPrefix(getCacheKey(accountId, ''));
}

export function deleteAllAccountData(accountId: string): Promise<void> {
  return deleteKeysWithPrefix(getDurableKey(accountId, ''));
}
