import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Adjustable } from '@/components/ui/Adjustable';
import { FaceImage } from '@/components/ui/FaceImage';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useColors';
import { translate } from '@/i18n';
import type { RemoteImage } from '@/lib/files/images';

import { MAX_MODAL_FONT_SCALE } from './FullScreenModal';
import type { TileSize } from './triptychLayout';

const INITIAL_PERCENT = 50;
const ACTION_STEP_PERCENT = 10;
const DIVIDER_WIDTH = 2;

interface PhotoComparisonProps {
  photo: RemoteImage;
  portraitLabel: string;
  size: TileSize;
}

/** Covers the portrait behind it with today's photo, from the left edge up to a divider. */
export function PhotoComparison({
  photo,
  portraitLabel,
  size,
}: PhotoComparisonProps): ReactElement {
  const styles = useStyles();
  const { width, height } = size;
  const dividerPercent = useSharedValue(INITIAL_PERCENT);
  // Screen readers get the value at rest; a drag runs on the UI thread alone.
  const [restingPercent, setRestingPercent] = useState(INITIAL_PERCENT);

  const drag = Gesture.Pan()
    .minDistance(0)
    .onUpdate(({ x }) => dividerPercent.set(clamp((100 * x) / width, 0, 100)))
    .onEnd(() => scheduleOnRN(setRestingPercent, Math.round(dividerPercent.get())));

  function stepDivider(direction: 1 | -1): void {
    const percent = Math.min(Math.max(restingPercent + direction * ACTION_STEP_PERCENT, 0), 100);
    dividerPercent.set(percent);
    setRestingPercent(percent);
  }

  // The clip and the photo move in opposite directions, so that no frame needs a layout pass.
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (dividerPercent.get() / 100 - 1) * width }],
  }));
  const photoStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (1 - dividerPercent.get() / 100) * width }],
  }));
  const dividerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (dividerPercent.get() / 100) * width }],
  }));

  return (
    <Adjustable
      label={translate('reveal.viewer.divider')}
      value={{
        min: 0,
        max: 100,
        now: restingPercent,
        text: translate('reveal.viewer.dividerValue', { percent: restingPercent }),
      }}
      onAdjust={stepDivider}
      style={StyleSheet.absoluteFill}
    >
      <GestureDetector gesture={drag}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Text
            variant="captionStrong"
            maxFontSizeMultiplier={MAX_MODAL_FONT_SCALE}
            style={[styles.tag, styles.portraitTag]}
          >
            {portraitLabel}
          </Text>
          <Animated.View style={[StyleSheet.absoluteFill, styles.clip, clipStyle]}>
            <Animated.View style={[StyleSheet.absoluteFill, photoStyle]}>
              <FaceImage image={photo} width={height} />
              <Text
                variant="captionStrong"
                maxFontSizeMultiplier={MAX_MODAL_FONT_SCALE}
                style={[styles.tag, styles.photoTag]}
              >
                {translate('reveal.viewer.today')}
              </Text>
            </Animated.View>
          </Animated.View>
          <Animated.View style={[styles.divider, dividerStyle]}>
            <View style={styles.handle}>
              <Icon icon={ChevronsLeftRight} color="onAccent" />
            </View>
          </Animated.View>
        </View>
      </GestureDetector>
    </Adjustable>
  );
}

const useStyles = createStyleHook((colors) => ({
  clip: { overflow: 'hidden' },
  tag: {
    position: 'absolute',
    bottom: SPACING.md,
    overflow: 'hidden',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.chip,
    backgroundColor: colors.scrim,
    userSelect: 'none',
  },
  photoTag: { left: SPACING.md },
  portraitTag: { right: SPACING.md },
  divider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -DIVIDER_WIDTH / 2,
    width: DIVIDER_WIDTH,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 2 * SPACING.xxxl,
    backgroundColor: colors.accent,
  },
  handle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
    boxShadow: `0 2px 10px ${colors.shadow}`,
  },
}));
