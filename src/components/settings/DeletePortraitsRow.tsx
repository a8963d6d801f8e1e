import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { Dialog } from '@/components/ui/Dialog';
import { useDeleteAllPortraits } from '@/hooks/useDeleteAllPortraits';
import { translate } from '@/i18n';
import { showToast } from '@/lib/toastStore';

import { SettingsRow } from './SettingsRow';

function DeletePortraitsDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { mutate, isPending, error } = useDeleteAllPortraits();

  function handleDeleted(): void {
    onClose();
    showToast({ message: translate('settings.portraits.deleted') });
  }

  return (
    <Dialog
      title={translate('settings.portraits.deleteTitle')}
      message={translate('settings.portraits.deleteMessage')}
      confirmLabel={translate('settings.portraits.deleteConfirm')}
      isPending={isPending}
      error={error}
      onConfirm={() => mutate(undefined, { onSuccess: handleDeleted })}
      onCancel={onClose}
    />
  );
}

export function DeletePortraitsRow(): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <SettingsRow
        icon={Images}
        label={translate('settings.portraits.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <DeletePortraitsDialog onClose={() => setIsConfirming(false)} />}
    </>
  );
}
