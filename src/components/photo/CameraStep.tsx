import { useMutation } from '@tanstack/react-query';
import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ActionColumn } from '@/components/ui/ActionColumn';
import { Button } from '@/components/ui/Button';
import { CenteredHeading } from '@/components/ui/CenteredHeading';
import { InlineError } from '@/components/ui/InlineError';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useCameraPermission } from '@/hooks/useCameraPermission';
import { createStyleHook, useColors } from '@/hooks/useColors';
import { translate } from '@/i18n';
import { playTapHaptic } from '@/lib/haptics';
import { importPhoto } from '@/lib/photo/localPhoto';
import type { LocalPhoto } from '@/lib/photo/localPhoto';

import { ArchViewport } from './ArchViewport';
import { CameraDenied } from './CameraDenied';

interface CameraStepProps {
  onCapture: (photo: LocalPhoto) => void;
  onPick: (photo: LocalPhoto) => void;
  onBack: () => void;
}

async function takePhoto(camera: CameraView | null): Promise<LocalPhoto> {
  if (!camera) {
    throw new Error('camera must be mounted to take a photo.');
  }
  playTapHaptic();
  const { uri } = await camera.takePictureAsync();
  return importPhoto(uri);
}

export function CameraStep({ onCapture, onPick, onBack }: CameraStepProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const cameraRef = useRef<CameraView>(null);
  const [cameraState, setCameraState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const { status, requestPermission } = useCameraPermission();
  const capture = useMutation({ mutationFn: takePhoto });
  useBackHandler(onBack);

  const backButton = (
    <Button variant="plain" isCompact label={translate('common.back')} onPress={onBack} />
  );
  if (status === 'denied' || status === 'blocked') {
    return (
      <CameraDenied isBlocked={status === 'blocked'} onAllow={requestPermission} onPick={onPick}>
        {backButton}
      </CameraDenied>
    );
  }
  return (
    <>
      <CenteredHeading
        title={translate('photo.camera.title')}
        message={translate('photo.camera.message')}
      />
      <ArchViewport>
        {status === 'granted' && (
          <CameraView
            ref={cameraRef}
            facing="front"
            mirror
            style={StyleSheet.absoluteFill}
            onCameraReady={() => setCameraState('ready')}
            onMountError={() => setCameraState('failed')}
          />
        )}
      </ArchViewport>
      <ActionColumn>
        {(cameraState === 'failed' || capture.isError) && (
          <InlineError color="onBackgroundError" message={translate('photo.errors.cameraFailed')} />
        )}
        <Touchable
          aria-label={translate('photo.camera.shutter')}
          disabled={cameraState !== 'ready' || capture.isPending}
          style={styles.shutterRing}
          onPress={() => capture.mutate(cameraRef.current, { onSuccess: onCapture })}
        >
          <View style={styles.shutter}>
            {capture.isPending && <ActivityIndicator aria-hidden color={colors.onAccent} />}
          </View>
        </Touchable>
        {backButton}
      </ActionColumn>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  shutterRing: {
    alignSelf: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colors.accent,
  },
  shutter: {
    width: 64,
    height: 64,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
