import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { refreshUserAndWeeks } from '@/lib/api/queryKeys';
import { subscribeToDeadline } from '@/lib/deadline';

import { useUser } from './useUser';

/** Allows for a device clock that is slightly ahead of the server's. */
const CLOCK_MARGIN_MS = 1000;

/** Refetches when a subscription's period ends, to learn whether it renewed. */
export function useEntitlementExpiry(): void {
  const { isPro, expiresAt } = useUser().entitlement;
  const queryClient = useQueryClient();

  useEffect(() => {
    if (!isPro || expiresAt === null) {
      return;
    }
    const deadlineMs = Date.parse(expiresAt) + CLOCK_MARGIN_MS;
    return subscribeToDeadline(deadlineMs, () => refreshUserAndWeeks(queryClient));
  }, [isPro, expiresAt, queryClient]);
}
