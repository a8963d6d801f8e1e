import Move from 'lucide-react-native/icons/move';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { ActionColumn } from '@/components/ui/ActionColumn';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CenteredHeading } from '@/components/ui/CenteredHeading';
import { IconButton } from '@/components/ui/IconButton';
import { InlineError } from '@/components/ui/InlineError';
import { Notice } from '@/components/ui/Notice';
import { useBackHandler } from '@/hooks/useBackHandler';
import { usePhotoUpload } from '@/hooks/usePhotoUpload';
import { translate } from '@/i18n';
import type { TranslationKey } from '@/i18n';
import { isTransientError } from '@/lib/api/errors';
import { adjustCrop, createCenteredCrop } from '@/lib/photo/crop';
import type { LocalPhoto } from '@/lib/photo/localPhoto';
import { describeUploadError } from '@/lib/photo/uploadErrors';

import { ArchViewport } from './ArchViewport';
import { CropCanvas } from './CropCanvas';
import { CropControls } from './CropControls';

interface CropStepProps {
  photo: LocalPhoto;
  discardLabel: string;
  onUploaded: () => void;
  onDiscard: () => void;
}

function getSubmitKey(isPending: boolean, error: Error | null): TranslationKey {
  if (isPending) {
    return 'photo.crop.uploading';
  }
  return error && isTransientError(error) ? 'common.retry' : 'photo.crop.submit';
}

export function CropStep({
  photo,
  discardLabel,
  onUploaded,
  onDiscard,
}: CropStepProps): ReactElement {
  const crop = useSharedValue(createCenteredCrop(photo));
  const [areControlsShown, setAreControlsShown] = useState(false);
  const { mutate: upload, isPending, error } = usePhotoUpload(photo);
  useBackHandler(() => !isPending && onDiscard());

  return (
    <>
      <CenteredHeading
        title={translate('photo.crop.title')}
        message={translate('photo.crop.message')}
      />
      <ArchViewport
        cornerControl={
          <IconButton
            icon={Move}
            label={translate(`photo.crop.${areControlsShown ? 'hideControls' : 'showControls'}`)}
            fill={areControlsShown ? 'accent' : 'scrim'}
            color={areControlsShown ? 'onAccent' : 'onBackground'}
            onPress={() => setAreControlsShown(!areControlsShown)}
          />
        }
      >
        <CropCanvas photo={photo} crop={crop} isDisabled={isPending} />
      </ArchViewport>
      {areControlsShown && (
        <CropControls
          isDisabled={isPending}
          onAdjust={(adjustment) => crop.set(adjustCrop(crop.get(), photo, adjustment))}
        />
      )}
      {error && (
        <Card fill="panel">
          <InlineError color="onBackgroundError" message={describeUploadError(error)} />
        </Card>
      )}
      {!error && !areControlsShown && (
        <Notice icon={ShieldCheck} message={translate('photo.crop.privacy')} />
      )}
      <ActionColumn>
        <Button
          label={translate(getSubmitKey(isPending, error))}
          isLoading={isPending}
          onPress={() => upload(crop.get(), { onSuccess: () => onUploaded() })}
        />
        <Button
          variant="plain"
          isCompact
          label={discardLabel}
          isDisabled={isPending}
          onPress={onDiscard}
        />
      </ActionColumn>
    </>
  );
}
