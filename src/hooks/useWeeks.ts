import { useInfiniteQuery } from '@tanstack/react-query';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';

import { listWeeks } from '@/lib/api/generated';
import type { Week, WeekPage } from '@/lib/api/generated';
import { WEEK_LIST_KEY } from '@/lib/api/queryKeys';

import { useSession } from './useSession';

function flattenPages(data: InfiniteData<WeekPage>): Week[] {
  return data.pages.flatMap((page) => page.items);
}

/** The closed weeks loaded so far, newest first. */
export function useWeeks(): UseInfiniteQueryResult<Week[]> {
  const { client } = useSession();
  return useInfiniteQuery({
    queryKey: WEEK_LIST_KEY,
    queryFn: async ({ pageParam }: { pageParam: string | null }) =>
      (await listWeeks({ client, query: { cursor: pageParam } })).data,
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
  });
}
