import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { refreshUserAndWeeks } from '@/lib/api/queryKeys';
import { connectSocket } from '@/lib/api/socket';

import { useServices } from './useServices';
import { useSession } from './useSession';

/** Events sent while disconnected are lost, so `connect` refetches too. */
const REFRESH_EVENTS = ['connect', 'week:ready', 'week:failed', 'week:updated'];

export function useWeekEvents(): void {
  const { apiUrl } = useServices();
  const { token } = useSession();
  const queryClient = useQueryClient();

  useEffect(() => {
    const socket = connectSocket(apiUrl, token);
    const refresh = (): Promise<void> => refreshUserAndWeeks(queryClient);
    for (const event of REFRESH_EVENTS) {
      socket.on(event, refresh);
    }
    socket.on('disconnect', (reason) => {
      // The server closes a revoked session's sockets; the refetch gets the 401 that says why.
      if (reason === 'io server disconnect') {
        void refresh();
      }
    });
    return () => {
      socket.disconnect();
    };
  }, [apiUrl, token, queryClient]);
}
