import { skipToken, useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';

import { getWeek } from '@/lib/api/generated';
import type { Week } from '@/lib/api/generated';
import { SINGLE_WEEK_KEY } from '@/lib/portraits/queries';

import { useSession } from './useSession';
import { useWeeks } from './useWeeks';

interface RevealWeek {
  week: Week | undefined;
  /** The query that says why `week` is undefined; if it has data, no week has closed yet. */
  query: Pick<UseQueryResult, 'data' | 'error' | 'isPaused' | 'refetch'>;
}

/** Returns the week with `weekId`, in the loaded pages or not, or else the latest closed week. */
export function useRevealWeek(weekId: string | undefined): RevealWeek {
  const { client } = useSession();
  const listQuery = useWeeks();
  const listedWeek = listQuery.data?.find((week) => week.id === weekId);
  const singleQuery = useQuery({
    queryKey: [...SINGLE_WEEK_KEY, weekId],
    queryFn:
      weekId && !listedWeek
        ? async () => (await getWeek({ client, path: { week_id: weekId } })).data
        : skipToken,
  });

  if (!weekId) {
    return { week: listQuery.data?.[0], query: listQuery };
  }
  return { week: listedWeek ?? singleQuery.data, query: singleQuery };
}
