import { useEffect } from 'react';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADIUS } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

const PULSE_DURATION_MS = 900;

interface SkeletonProps {
  style: StyleProp<ViewStyle>;
}

/** A pulsing placeholder in the shape of the content that is loading. */
export function Skeleton({ style }: SkeletonProps): ReactElement {
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[{ backgroundColor: useColors().panel, borderRadius: RADIUS.card }, style, pulse]}
    />
  );
}
