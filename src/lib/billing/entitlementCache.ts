import type { QueryClient } from '@tanstack/react-query';

import type { Entitlement, User } from '@/lib/api/generated';
import { USER_KEY, WEEKS_KEY } from '@/lib/api/queryKeys';

/** Applies `entitlement` to every screen at once, and refetches what it locks or unlocks. */
export async function cacheEntitlement(
  queryClient: QueryClient,
  entitlement: Entitlement,
): Promise<void> {
  // Returning from the store's sheet starts a refetch, whose answer may predate the purchase.
  await queryClient.cancelQueries({ queryKey: USER_KEY });
  queryClient.setQueryData<User>(USER_KEY, (user) => user && { ...user, entitlement });
  void queryClient.invalidateQueries({ queryKey: WEEKS_KEY });
}
