import type { QueryClient } from '@tanstack/react-query';

import type { BaselinePhoto, User } from '@/lib/api/generated';
import { refreshUserAndWeeks, USER_KEY } from '@/lib/api/queryKeys';

/** Applies `photo` to every screen at once, and refetches what depends on it. */
export function cachePhoto(queryClient: QueryClient, photo: BaselinePhoto | null): void {
  queryClient.setQueryData<User>(USER_KEY, (user) => user && { ...user, photo });
  void refreshUserAndWeeks(queryClient);
}
