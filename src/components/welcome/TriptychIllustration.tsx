import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInLeft, FadeInRight } from 'react-native-reanimated';

import { PortraitFrame } from '@/components/ui/PortraitFrame';
import { Silhouette } from '@/components/ui/Silhouette';
import { DURATION_MS, SPACING } from '@/constants/layout';

interface TriptychIllustrationProps {
  height: number;
}

/** Worst, Prediction and Best as three silhouettes. */
export function TriptychIllustration({ height }: TriptychIllustrationProps): ReactElement {
  const sideArch = (
    <PortraitFrame width={height * 0.34} height={height * 0.6}>
      <Silhouette />
    </PortraitFrame>
  );
  return (
    <View aria-hidden style={styles.row}>
      <Animated.View entering={FadeInRight.duration(DURATION_MS.slow)}>
        <View style={[styles.side, styles.worst]}>{sideArch}</View>
      </Animated.View>
      <PortraitFrame isHighlighted width={height * 0.64} height={height}>
        <Silhouette />
      </PortraitFrame>
      <Animated.View entering={FadeInLeft.duration(DURATION_MS.slow)}>
        <View style={[styles.side, styles.best]}>{sideArch}</View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center', gap: SPACING.sm },
  side: { marginBottom: 6 },
  // iOS ignores the filter, so the opacity alone must tell the two sides apart.
  worst: { opacity: 0.4, filter: 'blur(3px) saturate(0.5)' },
  best: { opacity: 0.85 },
});
