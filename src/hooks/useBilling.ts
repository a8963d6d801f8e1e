import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Plan } from '@/lib/api/generated';
import type { Billing, BillingResult, Product } from '@/lib/billing/billing';
import { cacheEntitlement } from '@/lib/billing/entitlementCache';

import { useServices } from './useServices';
import { useSession } from './useSession';

type CheckoutAction = { type: 'purchase'; planId: Plan } | { type: 'restore' };

export function useBilling(): Billing {
  const { createBilling } = useServices();
  const session = useSession();
  return useMemo(() => createBilling(session), [createBilling, session]);
}

/** Prices are never cached, because the store may change them or the user's country. */
export function useProducts(): UseQueryResult<Product[]> {
  const billing = useBilling();
  return useQuery({
    queryKey: ['products'],
    queryFn: () => billing.getProducts(),
    gcTime: 0,
    retry: false,
    networkMode: 'always',
    meta: { isVolatile: true },
  });
}

export function useCheckout(): UseMutationResult<BillingResult, Error, CheckoutAction> {
  const billing = useBilling();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (action: CheckoutAction) =>
      action.type === 'purchase' ? billing.purchase(action.planId) : billing.restore(),
    onSuccess: async (result) => {
      if (result.status === 'unlocked') {
        await cacheEntitlement(queryClient, result.entitlement);
      }
    },
  });
}
