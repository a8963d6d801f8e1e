import { BlurTargetView, BlurView } from 'expo-blur';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useRef } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FaceImage } from '@/components/ui/FaceImage';
import { Icon } from '@/components/ui/Icon';
import { PortraitFrame } from '@/components/ui/PortraitFrame';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useColors';
import { translate } from '@/i18n';
import type { Portrait, Variant } from '@/lib/api/generated';
import { getFullImage } from '@/lib/files/images';

import type { TileSize } from './triptychLayout';

const BLUR_INTENSITY = 45;

interface LockedTileProps {
  variant: Variant;
  prediction: Portrait;
  size: TileSize;
}

export function LockedTile({ variant, prediction, size }: LockedTileProps): ReactElement {
  const styles = useStyles();
  const blurTargetRef = useRef<View>(null);
  return (
    <Touchable
      aria-label={translate('reveal.lockedLabel', { name: translate(`variants.${variant}`) })}
      onPress={() => router.push('/paywall')}
    >
      <PortraitFrame {...size}>
        <BlurTargetView ref={blurTargetRef} style={StyleSheet.absoluteFill}>
          {/* Before Android 12 a BlurView only tints, so the image is fully blurred itself. */}
          <FaceImage image={getFullImage(prediction)} width={size.height} completeness={0} />
        </BlurTargetView>
        <BlurView
          blurTarget={blurTargetRef}
          blurMethod="dimezisBlurViewSdk31Plus"
          intensity={BLUR_INTENSITY}
          tint="dark"
          style={styles.cover}
        >
          <View style={styles.lock}>
            <Icon icon={Lock} />
          </View>
        </BlurView>
      </PortraitFrame>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  cover: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  lock: { padding: SPACING.md, borderRadius: RADIUS.pill, backgroundColor: colors.shadow },
}));
