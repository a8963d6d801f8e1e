import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Horizon, Week, WeekPortraits } from '@/lib/api/generated';
import { getFullImage } from '@/lib/files/images';
import { createPortraitsQuery } from '@/lib/portraits/queries';
import { HORIZONS, selectTriptych } from '@/lib/portraits/triptych';

import { useImageQueryFactory } from './useCachedImage';
import { useIsOnline } from './useIsOnline';
import { useIsPro } from './useIsPro';
import { useSession } from './useSession';

/**
 * Loads the triptychs of `weeks` at `horizon`, and every horizon of the last week, so that
 * scrubbing never waits for the network.
 */
export function usePortraitPreload(weeks: Week[], horizon: Horizon): void {
  const { client } = useSession();
  const queryClient = useQueryClient();
  const createImageQuery = useImageQueryFactory();
  const isPro = useIsPro();
  const isOnline = useIsOnline();

  useEffect(() => {
    let isCancelled = false;

    async function preloadImages(week: Week): Promise<void> {
      const { queryKey } = createPortraitsQuery(client, week.id);
      const response = queryClient.getQueryData<WeekPortraits>(queryKey);
      if (!response) {
        return;
      }
      const images = (week === weeks.at(-1) ? HORIZONS : [horizon])
        .flatMap((years) => selectTriptych(week, response, years, isPro).portraits)
        .map(getFullImage);
      await Promise.all(images.map((image) => queryClient.prefetchQuery(createImageQuery(image))));
    }

    // One week at a time leaves connections free for the portraits on screen.
    async function downloadWeeks(): Promise<void> {
      for (const week of [...weeks].reverse()) {
        if (isCancelled) {
          return;
        }
        await queryClient.prefetchQuery(createPortraitsQuery(client, week.id));
        await preloadImages(week);
      }
    }

    if (isOnline) {
      void downloadWeeks();
    } else {
      // An image that is not on disk waits for a connection, and must not block the others.
      weeks.forEach(preloadImages);
    }
    return () => {
      isCancelled = true;
    };
  }, [weeks, horizon, isPro, isOnline, client, queryClient, createImageQuery]);
}
