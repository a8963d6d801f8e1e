import { jwtDecode } from 'jwt-decode';
import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';

import { createApiClient } from '@/lib/api/client';
import type { Client } from '@/lib/api/generated/client';
import type { Services } from '@/lib/services';
import { hideToast } from '@/lib/toastStore';

import { deleteAllAccountData, deleteCachedData } from './accountStorage';

/** `expired` keeps pending entries for the account's next sign-in; the others delete them. */
export type SessionEndReason = 'signedOut' | 'expired' | 'accountDeleted';

export interface Session {
  accountId: string;
  token: string;
  client: Client;
  /** False once the session has ended; nothing of the account may be stored after that. */
  isActive: () => boolean;
  end: (reason: SessionEndReason) => Promise<void>;
}

export interface SessionState {
  isRestored: boolean;
  session: Session | null;
  endReason: SessionEndReason | null;
  restoreSession: () => Promise<void>;
  startSession: (token: string) => Promise<void>;
}

/** Only a 401 or the user ends a session; a network error never does. */
export function createSessionStore(services: Services): StoreApi<SessionState> {
  const { apiUrl, tokenStore, fileCache, reminders } = services;

  return createStore<SessionState>((set, get) => {
    function createSession(token: string): Session {
      const accountId = jwtDecode<{ sub: string }>(token).sub;
      const isActive = (): boolean => get().session?.token === token;

      async function end(reason: SessionEndReason): Promise<void> {
        // A concurrent request's 401 may arrive before a sign-out's or a deletion's response.
        const supersedesExpiry = reason !== 'expired' && get().endReason === 'expired';
        if (!isActive() && !supersedesExpiry) {
          return;
        }
        set({ session: null, endReason: reason });
        hideToast();
        await Promise.all([
          tokenStore.deleteToken(),
          fileCache.deleteAllFiles(),
          reminders.clearAll(),
          reason === 'expired' ? deleteCachedData(accountId) : deleteAllAccountData(accountId),
        ]);
      }

      const client = createApiClient(apiUrl, {
        token,
        onUnauthorized: (code) => end(code === 'account_deleted' ? 'accountDeleted' : 'expired'),
      });
      return { accountId, token, client, isActive, end };
    }

    return {
      isRestored: false,
      session: null,
      endReason: null,

      async restoreSession() {
        try {
          const token = await tokenStore.readToken();
          set({ isRestored: true, session: token ? createSession(token) : null });
        } catch {
          // The token is not deleted, because a locked keychain is readable at the next launch.
          set({ isRestored: true, endReason: 'expired' });
        }
      },

      async startSession(token) {
        await tokenStore.writeToken(token);
        set({ session: createSession(token), endReason: null });
      },
    };
  });
}
