import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Horizon, Week, WeekPortraits } from '@/lib/api/generated';
import { getFullImage } from '@/lib/files/images';
import { createPortraitsQuery } from '@/lib/portraits/queries';
import { selectTriptych } from '@/lib/portraits/triptych';

import { useImageQueryFactory } from './useCachedImage';
import { useIsOnline } from './useIsOnline';
import { useIsPro } from './useIsPro';
import { useSession } from './useSession';

/** Downloads the triptychs of `weeks`, last first, so that scrubbing never waits for the network. */
export function usePortraitPreload(weeks: Week[], horizon: Horizon): void {
  const { client } = useSession();
  const queryClient = useQueryClient();
  const createImageQuery = useImageQueryFactory();
  const isPro = useIsPro();
  const isOnline = useIsOnline();

  useEffect(() => {
    let isCancelled = false;

    async function preloadWeek(week: Week): Promise<void> {
      const query = createPortraitsQuery(client, week.id);
      await queryClient.prefetchQuery(query);
      const response = queryClient.getQueryData<WeekPortraits>(query.queryKey);
      const portraits = response ? selectTriptych(week, response, horizon, isPro).portraits : [];
      await Promise.all(
        portraits.map((item) => queryClient.prefetchQuery(createImageQuery(getFullImage(item)))),
      );
    }

    // One week at a time leaves connections free for the portraits on screen.
    async function preloadWeeks(): Promise<void> {
      for (const week of [...weeks].reverse()) {
        if (!isCancelled) {
          await preloadWeek(week);
        }
      }
    }

    if (isOnline) {
      void preloadWeeks();
    }
    return () => {
      isCancelled = true;
    };
  }, [weeks, horizon, isPro, isOnline, client, queryClient, createImageQuery]);
}
