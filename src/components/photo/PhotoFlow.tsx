import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';

import { useServices } from '@/hooks/useServices';
import { translate } from '@/i18n';
import type { LocalPhoto } from '@/lib/photo/localPhoto';

import { CameraStep } from './CameraStep';
import { CropStep } from './CropStep';
import { SourceStep } from './SourceStep';

interface PhotoFlowProps {
  cancelLabel: string;
  /** Either callback must unmount the flow, which deletes the local copies of the selfie. */
  onUploaded: () => void;
  onCancel: () => void;
}

/** Choose, crop and upload the baseline photo. Render it inside a `Screen`. */
export function PhotoFlow({ cancelLabel, onUploaded, onCancel }: PhotoFlowProps): ReactElement {
  const { selfieFiles } = useServices();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [photo, setPhoto] = useState<LocalPhoto | null>(null);

  useEffect(() => () => void selfieFiles.deleteAllFiles(), [selfieFiles]);

  function handlePick(pickedPhoto: LocalPhoto): void {
    setIsCameraOpen(false);
    setPhoto(pickedPhoto);
  }

  if (photo) {
    return (
      <CropStep
        photo={photo}
        discardLabel={translate(isCameraOpen ? 'photo.crop.retake' : 'photo.crop.chooseAnother')}
        onUploaded={onUploaded}
        onDiscard={() => setPhoto(null)}
      />
    );
  }
  if (isCameraOpen) {
    return (
      <CameraStep onCapture={setPhoto} onPick={handlePick} onBack={() => setIsCameraOpen(false)} />
    );
  }
  return (
    <SourceStep
      cancelLabel={cancelLabel}
      onOpenCamera={() => setIsCameraOpen(true)}
      onPick={handlePick}
      onCancel={onCancel}
    />
  );
}
