import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { translate } from '@/i18n';
import { refreshUserAndWeeks } from '@/lib/api/queryKeys';
import { hideToast, showToast } from '@/lib/toastStore';

import { useServices } from './useServices';

function openReveal(weekId: string): void {
  hideToast();
  // From a screen above the tabs, `navigate` alone would push a second tab navigator.
  if (router.canDismiss()) {
    router.dismissAll();
  }
  router.navigate({ pathname: '/reveal', params: { weekId } });
}

/** Opens the reveal of a tapped push, and offers the reveal of one that arrives in the foreground. */
export function usePushEvents(): void {
  const { push } = useServices();
  const queryClient = useQueryClient();

  useEffect(
    () =>
      push.onReceive(({ weekId, isOpened }) => {
        void refreshUserAndWeeks(queryClient);
        if (isOpened) {
          openReveal(weekId);
          return;
        }
        showToast({
          message: translate('notifications.revealArrived'),
          action: {
            label: translate('notifications.viewReveal'),
            onPress: () => openReveal(weekId),
          },
        });
      }),
    [push, queryClient],
  );
}
