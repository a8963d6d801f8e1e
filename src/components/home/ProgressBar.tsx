import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { ColorName } from '@/constants/colors';
import { DURATION_MS, RADIUS } from '@/constants/layout';
import { createStyleHook, useColors } from '@/hooks/useColors';

interface ProgressBarProps {
  /** A value above 1 shows a full bar. */
  fraction: number;
  color: ColorName;
}

export function ProgressBar({ fraction, color }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const fillStyle = useAnimatedStyle(
    () => ({
      width: withTiming(`${Math.min(fraction, 1) * 100}%`, { duration: DURATION_MS.slow }),
    }),
    [fraction],
  );
  return (
    <View style={styles.track}>
      <Animated.View style={[styles.fill, { backgroundColor: useColors()[color] }, fillStyle]} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: RADIUS.pill },
}));
