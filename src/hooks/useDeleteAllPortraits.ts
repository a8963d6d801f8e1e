import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';

import { deleteAllPortraits } from '@/lib/api/generated';
import { IMAGES_KEY } from '@/lib/api/queryKeys';
import { removeCachedPortraits } from '@/lib/portraits/queries';

import { useServices } from './useServices';
import { useSession } from './useSession';

export function useDeleteAllPortraits(): UseMutationResult<void, Error, void> {
  const { client } = useSession();
  const { fileCache } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => {
      await deleteAllPortraits({ client });
      await removeCachedPortraits(queryClient);
      // This also covers files that no cached response names. The photo is downloaded again.
      await fileCache.deleteAllFiles();
      void queryClient.resetQueries({ queryKey: IMAGES_KEY });
    },
  });
}
