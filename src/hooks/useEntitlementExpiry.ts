import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { refreshUserAndWeeks } from '@/lib/api/queryKeys';

import { useUser } from './useUser';

/** `setTimeout` fires at once for a longer delay. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;
/** Allows for a device clock that is slightly ahead of the server's. */
const CLOCK_MARGIN_MS = 1000;

/** Refetches when a subscription's period ends, so that an open screen locks or renews. */
export function useEntitlementExpiry(): void {
  const { isPro, expiresAt } = useUser().entitlement;
  const queryClient = useQueryClient();

  useEffect(() => {
    if (!isPro || expiresAt === null) {
      return;
    }
    const delayMs = new Date(expiresAt).getTime() - Date.now() + CLOCK_MARGIN_MS;
    const timeout = setTimeout(
      () => refreshUserAndWeeks(queryClient),
      Math.min(delayMs, MAX_TIMEOUT_MS),
    );
    return () => clearTimeout(timeout);
  }, [isPro, expiresAt, queryClient]);
}
