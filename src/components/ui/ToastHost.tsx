import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { DURATION_MS, MIN_TOUCH_SIZE, RADIUS, SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useColors';
import { useTabBarInsets } from '@/hooks/useTabBarInsets';
import { hideToast, useToastStore } from '@/lib/toastStore';

import { Text } from './Text';
import { Touchable } from './Touchable';

const TOAST_DURATION_MS = 5000;

export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const { clearance } = useTabBarInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  if (!toast) {
    return null;
  }
  const { message, action } = toast;
  return (
    <Animated.View
      role="status"
      entering={FadeInDown.duration(DURATION_MS.fast)}
      style={[styles.toast, { bottom: clearance }]}
    >
      <Text color="onAccent" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <Text variant="bodyStrong" color="onAccent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createStyleHook((colors) => ({
  toast: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    minHeight: MIN_TOUCH_SIZE + SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.button,
    backgroundColor: colors.accent,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  message: { flex: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  action: { justifyContent: 'center', paddingHorizontal: SPACING.lg },
}));
