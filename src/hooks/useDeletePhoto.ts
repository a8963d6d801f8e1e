import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';

import { deletePhoto } from '@/lib/api/generated';
import type { User } from '@/lib/api/generated';
import { refreshUserAndWeeks, USER_KEY } from '@/lib/api/queryKeys';

import { useSession } from './useSession';

export function useDeletePhoto(): UseMutationResult<unknown, Error, void> {
  const { client } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deletePhoto({ client }),
    onSuccess: () => {
      queryClient.setQueryData<User>(USER_KEY, (user) => user && { ...user, photo: null });
      void refreshUserAndWeeks(queryClient);
    },
  });
}
