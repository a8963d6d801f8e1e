import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { usePortraitSetup } from '@/components/consent/usePortraitSetup';
import { Dialog } from '@/components/ui/Dialog';
import { Sheet } from '@/components/ui/Sheet';
import { useDeletePhoto } from '@/hooks/useDeletePhoto';
import { useUser } from '@/hooks/useUser';
import { translate } from '@/i18n';
import { formatDate } from '@/lib/format';
import { showToast } from '@/lib/toastStore';

import { PhotoDetails } from './PhotoDetails';
import { SettingsRow } from './SettingsRow';

function DeletePhotoDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { mutate, isPending, error } = useDeletePhoto();

  function handleDeleted(): void {
    onClose();
    showToast({ message: translate('settings.photo.deleted') });
  }

  return (
    <Dialog
      title={translate('settings.photo.deleteTitle')}
      message={translate('settings.photo.deleteMessage')}
      confirmLabel={translate('settings.photo.deleteConfirm')}
      isPending={isPending}
      error={error}
      onConfirm={() => mutate(undefined, { onSuccess: handleDeleted })}
      onCancel={onClose}
    />
  );
}

export function PhotoRow(): ReactElement {
  const { photo } = useUser();
  const { startPhotoChange, consentSheet } = usePortraitSetup();
  const [overlay, setOverlay] = useState<'details' | 'delete' | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  function replacePhoto(): void {
    closeOverlay();
    startPhotoChange();
  }

  return (
    <>
      <SettingsRow
        icon={Camera}
        label={translate('settings.photo.title')}
        value={
          photo
            ? translate('settings.photo.added', {
                date: formatDate(photo.uploadedAt, 'shortMonthDay'),
              })
            : translate('settings.photo.missing')
        }
        onPress={photo ? () => setOverlay('details') : startPhotoChange}
      />
      {consentSheet}
      {overlay === 'details' && photo && (
        <Sheet onClose={closeOverlay}>
          <PhotoDetails
            photo={photo}
            onReplace={replacePhoto}
            onDelete={() => setOverlay('delete')}
            onClose={closeOverlay}
          />
        </Sheet>
      )}
      {overlay === 'delete' && <DeletePhotoDialog onClose={closeOverlay} />}
    </>
  );
}
