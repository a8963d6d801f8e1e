import { useCallback, useSyncExternalStore } from 'react';

import { subscribeToDeadline } from '@/lib/deadline';

import { useUser } from './useUser';

/** Also follows the clock, so that a cached entitlement lapses offline, on an open screen too. */
export function useIsPro(): boolean {
  const { isPro, expiresAt } = useUser().entitlement;
  const expiresAtMs = expiresAt === null ? Infinity : Date.parse(expiresAt);
  const subscribeToExpiry = useCallback(
    (onExpiry: () => void) => subscribeToDeadline(expiresAtMs, onExpiry),
    [expiresAtMs],
  );
  return useSyncExternalStore(subscribeToExpiry, () => isPro && Date.now() < expiresAtMs);
}
