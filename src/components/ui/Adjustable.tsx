import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ViewProps } from 'react-native';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface AdjustableProps extends Pick<ViewProps, 'style' | 'children'> {
  label: string;
  /** `min`, `max` and `now` must be integers; `text` is what is announced. */
  value: { min: number; max: number; now: number; text: string };
  onAdjust: (direction: 1 | -1) => void;
}

/** One element that a screen reader's swipe up or down steps. */
export function Adjustable({
  label,
  value,
  onAdjust,
  ...viewProps
}: AdjustableProps): ReactElement {
  return (
    <View
      accessible
      // On iOS, `role="slider"` has no trait, and it overrides this prop.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={value.min}
      aria-valuemax={value.max}
      aria-valuenow={value.now}
      aria-valuetext={value.text}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      {...viewProps}
    />
  );
}
