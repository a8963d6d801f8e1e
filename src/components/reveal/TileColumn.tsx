import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { translate } from '@/i18n';
import type { Variant } from '@/lib/api/generated';

import { TILE_GAP } from './triptychLayout';

/** A tile's width is fixed, and its label must fit in it. */
const MAX_LABEL_SCALE = 1.5;

interface TileColumnProps {
  variant: Variant;
  children: ReactNode;
}

/** A tile above its label, which the tile itself gives to screen readers. */
export function TileColumn({ variant, children }: TileColumnProps): ReactElement {
  const isPrediction = variant === 'prediction';
  return (
    <View style={isPrediction ? styles.prediction : styles.side}>
      {children}
      <Text
        aria-hidden
        variant="captionStrong"
        color={isPrediction ? 'accent' : 'onBackgroundMuted'}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        isCentered
      >
        {translate(`variants.${variant}`)}
      </Text>
    </View>
  );
}

// The larger gap aligns a side image with the Prediction's, which sits inside its ring.
const styles = StyleSheet.create({ prediction: { gap: TILE_GAP }, side: { gap: 2 * TILE_GAP } });
