import { focusManager, onlineManager, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { refreshUserAndWeeks } from '@/lib/api/queryKeys';
import { addDaysToDate, DAYS_PER_WEEK } from '@/lib/weeks/calendar';

import { useLogEngine } from './useLogEngine';
import { useOpenWeek } from './useOpenWeek';
import { useUser } from './useUser';

/** The server scans for due weeks once a minute, so its close can trail the device's. */
const CLOSE_POLL_INTERVAL_MS = 30_000;

function useQueueFlush(): void {
  const engine = useLogEngine();
  useEffect(() => {
    const flushQueue = (): void => void engine.flush();
    flushQueue();
    const unsubscribers = [onlineManager.subscribe(flushQueue), focusManager.subscribe(flushQueue)];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [engine]);
}

/** Fetches the previous week for its sleep value, and the next for a traveller's Monday. */
function useLogFetch(startDate: string): void {
  const engine = useLogEngine();
  const range = {
    from: addDaysToDate(startDate, -DAYS_PER_WEEK),
    to: addDaysToDate(startDate, 2 * DAYS_PER_WEEK - 1),
  };
  // The query only schedules the fetch; the engine holds and stores the logs.
  useQuery({
    queryKey: ['logSync', range],
    queryFn: () => engine.fetchRange(range).then(() => null),
    staleTime: 0,
    meta: { isVolatile: true },
  });
}

function useRefetchAfterClose(startDate: string): void {
  const queryClient = useQueryClient();
  const isUserOutdated = useUser().currentWeek.startDate !== startDate;
  useEffect(() => {
    if (!isUserOutdated) {
      return;
    }
    const refresh = (): void => void refreshUserAndWeeks(queryClient);
    refresh();
    const interval = setInterval(refresh, CLOSE_POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isUserOutdated, queryClient]);
}

/** Sends and fetches logs at launch, on reconnect, on foreground and when the week rolls over. */
export function useLogSync(): void {
  const { startDate } = useOpenWeek();
  useQueueFlush();
  useLogFetch(startDate);
  useRefetchAfterClose(startDate);
}
