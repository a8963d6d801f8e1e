import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { cacheEntitlement } from '@/lib/billing/entitlementCache';

import { useBilling } from './useBilling';

/** Within the server's limit of 60 submissions an hour, even if one is never accepted. */
const REPLAY_INTERVAL_MS = 120_000;

/** Delivers purchases that complete outside the Paywall, or whose submission failed. */
export function useTransactionSync(): void {
  const billing = useBilling();
  const queryClient = useQueryClient();
  const { mutate: refreshEntitlement } = useMutation({
    mutationFn: async () => cacheEntitlement(queryClient, await billing.getEntitlement()),
  });

  // Being always stale, the query also runs at launch, at sign-in, on foreground and on reconnect.
  useQuery({
    queryKey: ['transactionReplay'],
    queryFn: async () => {
      const wasAnyAccepted = await billing.replayTransactions();
      if (wasAnyAccepted) {
        refreshEntitlement();
      }
      return wasAnyAccepted;
    },
    staleTime: 0,
    refetchInterval: REPLAY_INTERVAL_MS,
    retry: false,
    meta: { isVolatile: true },
  });

  useEffect(() => billing.watchTransactions(refreshEntitlement), [billing, refreshEntitlement]);
}
