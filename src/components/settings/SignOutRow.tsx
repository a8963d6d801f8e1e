import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { Dialog } from '@/components/ui/Dialog';
import { useSession } from '@/hooks/useSession';
import { useWeekLogs } from '@/hooks/useWeekLogs';
import { translate } from '@/i18n';
import { deleteSession } from '@/lib/api/generated';

import { SettingsRow } from './SettingsRow';

export function SignOutRow(): ReactElement {
  const { client, end } = useSession();
  const { pendingCount, rejectedEntries } = useWeekLogs();
  const unsyncedCount = pendingCount + rejectedEntries.length;
  // Held while the dialog is open, so that a sync in the background cannot change its text.
  const [displayedCount, setDisplayedCount] = useState<number | null>(null);
  const signOut = useMutation({
    mutationFn: () => deleteSession({ client }),
    onSuccess: () => end('signedOut'),
  });

  function closeDialog(): void {
    setDisplayedCount(null);
    signOut.reset();
  }

  // One Dialog serves both questions, because iOS cannot present a modal while another is closing.
  const question = signOut.isError ? 'unreachable' : 'unsynced';
  return (
    <>
      <SettingsRow
        icon={LogOut}
        label={translate('settings.signOut.label')}
        isBusy={signOut.isPending}
        onPress={() => (unsyncedCount > 0 ? setDisplayedCount(unsyncedCount) : signOut.mutate())}
      />
      {(displayedCount !== null || signOut.isError) && (
        <Dialog
          title={translate(`settings.signOut.${question}Title`, { count: displayedCount ?? 0 })}
          message={translate(`settings.signOut.${question}Message`)}
          confirmLabel={translate(`settings.signOut.${question}Confirm`)}
          isPending={signOut.isPending}
          onConfirm={() => (signOut.isError ? end('signedOut') : signOut.mutate())}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
