import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement, ReactNode } from 'react';

import { ActionColumn } from '@/components/ui/ActionColumn';
import { Button } from '@/components/ui/Button';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { translate } from '@/i18n';
import type { LocalPhoto } from '@/lib/photo/localPhoto';

import { LibraryButton } from './LibraryButton';

interface CameraDeniedProps {
  isBlocked: boolean;
  onAllow: () => void;
  onPick: (photo: LocalPhoto) => void;
  /** The last button. */
  children: ReactNode;
}

export function CameraDenied({
  isBlocked,
  onAllow,
  onPick,
  children,
}: CameraDeniedProps): ReactElement {
  return (
    <>
      <StatusMessage
        icon={CameraOff}
        title={translate('photo.cameraDenied.title')}
        message={translate(`photo.cameraDenied.${isBlocked ? 'blockedMessage' : 'message'}`)}
      />

      <ActionColumn>
        <LibraryButton variant="accent" onPick={onPick} />
        <Button
          variant="panel"
          label={translate(isBlocked ? 'common.openSettings' : 'photo.cameraDenied.allow')}
          onPress={() => onAllow()}
        />
        {children}
      </ActionColumn>
    </>
  );
}
