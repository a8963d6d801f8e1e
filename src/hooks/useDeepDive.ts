import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';

import { getDeepDive } from '@/lib/api/generated';
import type { DeepDive } from '@/lib/api/generated';
import { WEEKS_KEY } from '@/lib/api/queryKeys';

import { useIsPro } from './useIsPro';
import { useSession } from './useSession';

export function useDeepDive(weekId: string): UseQueryResult<DeepDive> {
  const { client } = useSession();
  return useQuery({
    queryKey: [...WEEKS_KEY, weekId, 'deepDive'],
    queryFn: async () => (await getDeepDive({ client, path: { week_id: weekId } })).data,
    enabled: useIsPro(),
  });
}
