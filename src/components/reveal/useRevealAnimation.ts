import type { ViewStyle } from 'react-native';
import {
  Easing,
  useAnimatedStyle,
  useDerivedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import type { AnimatedStyle } from 'react-native-reanimated';

import { DURATION_MS } from '@/constants/layout';

const TIMING = { duration: DURATION_MS.slow, easing: Easing.out(Easing.cubic) };
/** Lets the screen and the image fade in before anything moves. */
const RESOLVE_DELAY_MS = DURATION_MS.slow;
const SPREAD_DELAY_MS = RESOLVE_DELAY_MS + DURATION_MS.slow;

type RevealStyles = Record<'blur' | 'worst' | 'best', AnimatedStyle<ViewStyle>>;

/**
 * When `isConcealed` turns false, the blur over the Prediction fades, and then Worst and Best
 * slide out by `slideDistance`. Reanimated skips both steps under Reduce Motion.
 */
export function useRevealAnimation(isConcealed: boolean, slideDistance: number): RevealStyles {
  const blurOpacity = useDerivedValue(() =>
    isConcealed ? 1 : withDelay(RESOLVE_DELAY_MS, withTiming(0, TIMING)),
  );
  const spread = useDerivedValue(() =>
    isConcealed ? 0 : withDelay(SPREAD_DELAY_MS, withTiming(1, TIMING)),
  );

  return {
    blur: useAnimatedStyle(() => ({ opacity: blurOpacity.get() })),
    worst: useAnimatedStyle(() => ({
      opacity: spread.get(),
      transform: [{ translateX: (1 - spread.get()) * slideDistance }],
    })),
    best: useAnimatedStyle(() => ({
      opacity: spread.get(),
      transform: [{ translateX: (spread.get() - 1) * slideDistance }],
    })),
  };
}
