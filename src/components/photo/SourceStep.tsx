import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionColumn } from '@/components/ui/ActionColumn';
import { Button } from '@/components/ui/Button';
import { CenteredHeading } from '@/components/ui/CenteredHeading';
import { PortraitFrame } from '@/components/ui/PortraitFrame';
import { Silhouette } from '@/components/ui/Silhouette';
import { translate } from '@/i18n';
import type { LocalPhoto } from '@/lib/photo/localPhoto';

import { useViewportSide } from './ArchViewport';
import { LibraryButton } from './LibraryButton';

interface SourceStepProps {
  cancelLabel: string;
  onOpenCamera: () => void;
  onPick: (photo: LocalPhoto) => void;
  onCancel: () => void;
}

export function SourceStep({
  cancelLabel,
  onOpenCamera,
  onPick,
  onCancel,
}: SourceStepProps): ReactElement {
  return (
    <>
      <CenteredHeading
        title={translate('photo.source.title')}
        message={translate('photo.source.message')}
      />
      <View style={styles.illustration}>
        <PortraitFrame isHighlighted width={0.64 * useViewportSide()}>
          <Silhouette />
        </PortraitFrame>
      </View>
      <ActionColumn>
        <Button icon={Camera} label={translate('photo.takeSelfie')} onPress={onOpenCamera} />
        <LibraryButton variant="panel" onPick={onPick} />
        <Button variant="plain" isCompact label={cancelLabel} onPress={onCancel} />
      </ActionColumn>
    </>
  );
}

const styles = StyleSheet.create({
  illustration: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
