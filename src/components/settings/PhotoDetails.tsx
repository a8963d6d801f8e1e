import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FaceImage } from '@/components/ui/FaceImage';
import { PortraitFrame } from '@/components/ui/PortraitFrame';
import { SheetBody } from '@/components/ui/SheetBody';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useUser } from '@/hooks/useUser';
import { translate } from '@/i18n';
import type { BaselinePhoto } from '@/lib/api/generated';
import { getPhotoImage } from '@/lib/files/images';

const PREVIEW_WIDTH = 148;

interface PhotoDetailsProps {
  photo: BaselinePhoto;
  onReplace: () => void;
  onDelete: () => void;
  onClose: () => void;
}

export function PhotoDetails({
  photo,
  onReplace,
  onDelete,
  onClose,
}: PhotoDetailsProps): ReactElement {
  const hasConsent = useUser().consent.aiPortraitGranted;
  return (
    <SheetBody
      title={translate('settings.photo.title')}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="primary"
            icon={Camera}
            label={translate('settings.photo.replace')}
            onPress={onReplace}
          />
          <Button
            variant="secondary"
            icon={Trash}
            label={translate('settings.photo.delete')}
            onPress={onDelete}
          />
        </>
      }
    >
      <View style={styles.preview}>
        <PortraitFrame width={PREVIEW_WIDTH}>
          <FaceImage
            image={getPhotoImage(photo)}
            width={PREVIEW_WIDTH}
            label={translate('settings.photo.preview')}
          />
        </PortraitFrame>
        <Text color="onCardMuted" isCentered>
          {translate(
            hasConsent ? 'settings.photo.explanation' : 'settings.photo.explanationWithoutConsent',
          )}
        </Text>
      </View>
    </SheetBody>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', gap: SPACING.md, paddingBottom: SPACING.xs },
});
