import type { TokenStore } from '@/lib/services';

const TOKEN_KEY = 'dev/sessionToken';

export const browserTokenStore: TokenStore = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};
