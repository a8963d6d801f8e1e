import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { registerDevice } from '@/lib/api/generated';

import { useNotificationPermission } from './useNotificationPermission';
import { useServices } from './useServices';
import { useSession } from './useSession';

const DEVICE_KEY = ['pushDevice'];

/** Such a query succeeds once per launch; until then it reruns on reconnect and on foreground. */
const UNTIL_SUCCESS = { staleTime: Infinity, meta: { isVolatile: true } };

/** Sends the push token to the server once permission is granted, and whenever it changes. */
export function useDeviceRegistration(): void {
  const { push } = useServices();
  const { client } = useSession();
  const queryClient = useQueryClient();
  const isGranted = useNotificationPermission().status === 'granted';

  const { data: device } = useQuery({
    ...UNTIL_SUCCESS,
    queryKey: DEVICE_KEY,
    queryFn: () => push.getToken(),
    enabled: isGranted,
  });

  useQuery({
    ...UNTIL_SUCCESS,
    queryKey: ['deviceRegistration', device],
    queryFn:
      device && isGranted
        ? async () => (await registerDevice({ client, body: device })).status
        : skipToken,
  });

  useEffect(
    () => push.onTokenChange((newDevice) => queryClient.setQueryData(DEVICE_KEY, newDevice)),
    [push, queryClient],
  );
}
