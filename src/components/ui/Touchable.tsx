import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/layout';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, the minimum touch size and pressed feedback. */
export function Touchable({ style, disabled, ...pressableProps }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        styles.base,
        disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  base: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  disabled: { opacity: 0.4 },
  pressed: { opacity: 0.7 },
});
