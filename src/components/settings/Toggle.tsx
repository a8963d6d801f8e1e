import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { DURATION_MS, RADIUS } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useColors';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

/** Decorative: its row is the switch, and `isOn` changes only once a change is confirmed. */
export function Toggle({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: DURATION_MS.fast }) },
    ],
  }));
  return (
    <View aria-hidden style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbPosition]} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  trackOn: { backgroundColor: colors.button },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onCardMuted,
  },
  thumbOn: { backgroundColor: colors.onButton },
}));
