import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { updateMe } from '@/lib/api/generated';
import type { UserPatch } from '@/lib/api/generated';
import { getDeviceTimezone } from '@/lib/timezone';

import { useUser, useUserMutation } from './useUser';

/** Reports the device's timezone at launch and on foreground, when the server's differs. */
export function useTimezoneSync(): void {
  const storedTimezone = useUser().timezone;
  const { mutate: updateUser } = useUserMutation<UserPatch>(updateMe);

  useEffect(() => {
    function reportTimezone(): void {
      const timezone = getDeviceTimezone();
      if (focusManager.isFocused() && timezone !== storedTimezone) {
        updateUser({ timezone });
      }
    }
    reportTimezone();
    return focusManager.subscribe(reportTimezone);
  }, [storedTimezone, updateUser]);
}
