import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { listLogs, requestRevision } from '@/lib/api/generated';
import type { HabitLog, Week } from '@/lib/api/generated';
import { refreshUserAndWeeks, WEEKS_KEY } from '@/lib/api/queryKeys';
import type { NewLog } from '@/lib/logs/logActions';
import { getWeekEndDate } from '@/lib/weeks/calendar';

import { useLogEngine } from './useLogEngine';
import { useSession } from './useSession';

/** The logs that a revision of `week` would count, late ones included. */
export function useClosedWeekLogs(week: Week): UseQueryResult<HabitLog[]> {
  const { client } = useSession();
  const logEngine = useLogEngine();
  return useQuery({
    queryKey: [...WEEKS_KEY, 'logs', week.id],
    queryFn: async () => {
      // A late log may still be pending on this device.
      await logEngine.flush();
      const query = { from: week.startDate, to: getWeekEndDate(week.startDate) };
      return (await listLogs({ client, query })).data.items;
    },
    gcTime: 0,
    meta: { isVolatile: true },
  });
}

export function useRequestRevision(weekId: string): UseMutationResult<unknown, Error, NewLog[]> {
  const { client } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (entries: NewLog[]) => {
      const updatedAt = new Date().toISOString();
      const logs = entries.map((entry) => ({ ...entry, id: randomUUID(), updatedAt }));
      return requestRevision({ client, path: { week_id: weekId }, body: { logs } });
    },
    // After a refusal or a lost response, the refetch shows which habit-days are still empty.
    onSettled: () => {
      void refreshUserAndWeeks(queryClient);
    },
  });
}
