import { useQuery, useQueryClient } from '@tanstack/react-query';
import { Linking } from 'react-native';

import type { PermissionStatus } from '@/lib/push/push';

import { useServices } from './useServices';

const PERMISSION_KEY = ['notificationPermission'];

interface NotificationPermission {
  /** Undefined until the system has answered. */
  status: PermissionStatus | undefined;
  /** Shows the system prompt, or opens the system settings once the prompt is blocked. */
  requestPermission: () => Promise<PermissionStatus>;
}

export function useNotificationPermission(): NotificationPermission {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const { data: status } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => push.getPermission(),
    staleTime: 0,
    networkMode: 'always',
    meta: { isVolatile: true },
  });

  async function requestPermission(): Promise<PermissionStatus> {
    if (status === 'blocked') {
      await Linking.openSettings();
      return status;
    }
    const newStatus = await push.requestPermission();
    queryClient.setQueryData(PERMISSION_KEY, newStatus);
    return newStatus;
  }

  return { status, requestPermission };
}
