import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { createContext } from 'react';

import { getMe } from '@/lib/api/generated';
import type { User } from '@/lib/api/generated';
import type { Client } from '@/lib/api/generated/client';
import { USER_KEY, WEEKS_KEY } from '@/lib/api/queryKeys';

import { useRequiredContext } from './useRequiredContext';
import { useSession } from './useSession';

export const UserContext = createContext<User | null>(null);

export function useUserQuery(): UseQueryResult<User> {
  const { client } = useSession();
  return useQuery({
    queryKey: USER_KEY,
    queryFn: async () => (await getMe({ client })).data,
    staleTime: 0,
  });
}

/** Signed-in screens render only once the user is known, from the cache or the server. */
export function useUser(): User {
  return useRequiredContext(UserContext, 'UserContext');
}

/** A mutation whose response is the updated user. */
export function useUserMutation<Body>(
  sendRequest: (options: { client: Client; body: Body }) => Promise<{ data: User }>,
): UseMutationResult<User, Error, Body> {
  const { client } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body: Body) => (await sendRequest({ client, body })).data,
    onSuccess: async (user) => {
      await queryClient.cancelQueries({ queryKey: USER_KEY });
      queryClient.setQueryData(USER_KEY, user);
      void queryClient.invalidateQueries({ queryKey: WEEKS_KEY });
    },
  });
}
