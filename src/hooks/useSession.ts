import { createContext } from 'react';
import { useStore } from 'zustand';
import type { StoreApi } from 'zustand';

import type { Session, SessionState } from '@/lib/auth/sessionStore';

import { useRequiredContext } from './useRequiredContext';

export const SessionStoreContext = createContext<StoreApi<SessionState> | null>(null);
export const SessionContext = createContext<Session | null>(null);

/** Available on every screen. */
export function useSessionState(): SessionState {
  return useStore(useRequiredContext(SessionStoreContext, 'SessionStoreContext'));
}

/** Available on signed-in screens. */
export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}
