import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { deleteWeekPortraits, reportPortrait, requestRender } from '@/lib/api/generated';
import type { Horizon, ReportReason, WeekPortraits } from '@/lib/api/generated';
import { refreshUserAndWeeks } from '@/lib/api/queryKeys';
import { describeRenderError } from '@/lib/portraits/errors';
import { createPortraitsQuery, removeCachedPortraits } from '@/lib/portraits/queries';
import { showToast } from '@/lib/toastStore';

import { useSession } from './useSession';

export function useWeekPortraits(weekId: string): UseQueryResult<WeekPortraits> {
  return useQuery(createPortraitsQuery(useSession().client, weekId));
}

/** Retries a delayed horizon, or asks for a missing one. */
export function useRequestRender(weekId: string): UseMutationResult<unknown, Error, Horizon> {
  const { client } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (horizon: Horizon) =>
      requestRender({ client, path: { week_id: weekId }, body: { horizon } }),
    onSuccess: () => refreshUserAndWeeks(queryClient),
    onError: (error) => showToast({ message: describeRenderError(error) }),
  });
}

/** `usePortraitFileCleanup` deletes the files once the cached responses stop naming them. */
export function useDeleteWeekPortraits(weekId: string): UseMutationResult<unknown, Error, void> {
  const { client } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteWeekPortraits({ client, path: { week_id: weekId } }),
    onSuccess: () => removeCachedPortraits(queryClient, weekId),
  });
}

export function useReportPortrait(
  portraitId: string,
): UseMutationResult<unknown, Error, ReportReason> {
  const { client } = useSession();
  return useMutation({
    mutationFn: (reason: ReportReason) =>
      reportPortrait({ client, path: { portrait_id: portraitId }, body: { reason } }),
  });
}
