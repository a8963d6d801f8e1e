import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';

import { deletePhoto } from '@/lib/api/generated';
import { cachePhoto } from '@/lib/photo/photoCache';

import { useSession } from './useSession';

export function useDeletePhoto(): UseMutationResult<unknown, Error, void> {
  const { client } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deletePhoto({ client }),
    onSuccess: () => cachePhoto(queryClient, null),
  });
}
