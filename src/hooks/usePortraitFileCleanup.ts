import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { IMAGES_KEY } from '@/lib/api/queryKeys';
import { getPortraitFileName } from '@/lib/files/images';
import { listCachedPortraitIds } from '@/lib/portraits/queries';
import { SHARE_CARD_FILE_NAME } from '@/lib/portraits/shareCard';

import { useServices } from './useServices';

/** Deletes a portrait's files once it is deleted on any device, replaced or locked. */
export function usePortraitFileCleanup(): void {
  const queryClient = useQueryClient();
  const { fileCache } = useServices();

  useEffect(() => {
    function deletePortraitFiles(portraitId: string): void {
      for (const size of ['full', 'thumbnail'] as const) {
        const fileName = getPortraitFileName(portraitId, size);
        queryClient.removeQueries({ queryKey: [...IMAGES_KEY, fileName] });
        void fileCache.deleteFile(fileName);
      }
    }

    let knownIds = new Set(listCachedPortraitIds(queryClient));
    return queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated' || event.action.type !== 'success') {
        return;
      }
      const currentIds = new Set(listCachedPortraitIds(queryClient));
      const removedIds = [...knownIds].filter((id) => !currentIds.has(id));
      knownIds = currentIds;
      if (removedIds.length > 0) {
        removedIds.forEach(deletePortraitFiles);
        void fileCache.deleteFile(SHARE_CARD_FILE_NAME);
      }
    });
  }, [queryClient, fileCache]);
}
