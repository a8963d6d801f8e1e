import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Week } from '@/lib/api/generated';

/** The start date of the newest reveal seen on this device, persisted with the query cache. */
const SEEN_REVEAL_KEY = ['seenRevealStartDate'];

interface SeenReveal {
  isUnseen: (week: Week) => boolean;
  markSeen: (week: Week) => void;
}

export function useSeenReveal(): SeenReveal {
  const queryClient = useQueryClient();
  const { data: seenStartDate = '' } = useQuery<string>({
    queryKey: SEEN_REVEAL_KEY,
    queryFn: skipToken,
  });

  const markSeen = useCallback(
    (week: Week) => {
      queryClient.setQueryData<string>(SEEN_REVEAL_KEY, (previous = '') =>
        week.startDate > previous ? week.startDate : previous,
      );
    },
    [queryClient],
  );

  return {
    isUnseen: (week) => week.status === 'ready' && week.startDate > seenStartDate,
    markSeen,
  };
}
