import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { BUTTON_HEIGHT, RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `accent`, `panel` and `plain` sit on the background; the others sit on a card or sheet. */
type ButtonVariant = 'accent' | 'panel' | 'plain' | 'primary' | 'secondary' | 'destructive';

const VARIANT_COLORS: Record<ButtonVariant, { fill?: ColorName; text: ColorName }> = {
  accent: { fill: 'accent', text: 'onAccent' },
  panel: { fill: 'panel', text: 'onBackground' },
  plain: { text: 'onBackground' },
  primary: { fill: 'button', text: 'onButton' },
  secondary: { fill: 'inset', text: 'onCard' },
  destructive: { fill: 'error', text: 'onButton' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'accent',
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { fill, text } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        isCompact ? styles.compact : styles.regular,
        fill && { backgroundColor: colors[fill] },
        isLoading && styles.loading,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[text]} />}
      {!isLoading && icon && <Icon icon={icon} color={text} size={isCompact ? 18 : 20} />}
      <Text
        variant={isCompact ? 'bodyStrong' : 'leadStrong'}
        color={text}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  regular: { minHeight: BUTTON_HEIGHT, borderRadius: RADIUS.button, paddingHorizontal: SPACING.lg },
  compact: { borderRadius: RADIUS.chip, paddingHorizontal: SPACING.md },
  loading: { opacity: 1 },
  label: { flexShrink: 1 },
});
