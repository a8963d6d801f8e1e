import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '@/lib/services';

const TOKEN_KEY = 'morrow.sessionToken';

export const secureTokenStore: TokenStore = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
