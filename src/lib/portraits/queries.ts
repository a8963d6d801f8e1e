import type { FetchQueryOptions, InfiniteData, QueryClient } from '@tanstack/react-query';

import { listWeekPortraits } from '@/lib/api/generated';
import type { Week, WeekPage, WeekPortraits } from '@/lib/api/generated';
import type { Client } from '@/lib/api/generated/client';
import { WEEK_LIST_KEY, WEEKS_KEY } from '@/lib/api/queryKeys';

export const SINGLE_WEEK_KEY = [...WEEKS_KEY, 'single'];
const PORTRAITS_KEY = [...WEEKS_KEY, 'portraits'];

export function createPortraitsQuery(
  client: Client,
  weekId: string,
): FetchQueryOptions<WeekPortraits> {
  return {
    queryKey: [...PORTRAITS_KEY, weekId],
    queryFn: async () => (await listWeekPortraits({ client, path: { week_id: weekId } })).data,
  };
}

/** Returns the ID of every portrait that exists according to the cached responses. */
export function listCachedPortraitIds(queryClient: QueryClient): string[] {
  const list = queryClient.getQueryData<InfiniteData<WeekPage>>(WEEK_LIST_KEY);
  const weeks = list?.pages.flatMap((page) => page.items) ?? [];
  // The list is refetched more often than a week's portraits, so it reports a deletion first.
  const emptyWeekIds = weeks.filter((week) => week.predictionId === null).map((week) => week.id);
  const portraits = queryClient
    .getQueriesData<WeekPortraits>({ queryKey: PORTRAITS_KEY })
    .flatMap(([, response]) => response?.items ?? [])
    .filter((portrait) => !emptyWeekIds.includes(portrait.weekId));
  return [...weeks.flatMap((week) => week.predictionId ?? []), ...portraits.map(({ id }) => id)];
}

/** Applies a deletion to the cached responses of `weekId`, or of every week if it is omitted. */
export async function removeCachedPortraits(
  queryClient: QueryClient,
  weekId?: string,
): Promise<void> {
  const clearPrediction = (week: Week): Week =>
    weekId === undefined || week.id === weekId ? { ...week, predictionId: null } : week;

  // A response in flight may predate the deletion.
  await queryClient.cancelQueries({ queryKey: WEEKS_KEY });
  queryClient.setQueryData<InfiniteData<WeekPage>>(
    WEEK_LIST_KEY,
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page) => ({ ...page, items: page.items.map(clearPrediction) })),
      },
  );
  queryClient.setQueriesData<Week>(
    { queryKey: SINGLE_WEEK_KEY },
    (week) => week && clearPrediction(week),
  );
  queryClient.setQueriesData<WeekPortraits>(
    { queryKey: weekId === undefined ? PORTRAITS_KEY : [...PORTRAITS_KEY, weekId] },
    (response) => response && { ...response, items: [], isDeleted: true },
  );
  void queryClient.invalidateQueries({ queryKey: WEEKS_KEY });
}
