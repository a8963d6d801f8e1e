import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconSquare } from '@/components/ui/IconSquare';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorName } from '@/constants/colors';
import { BUTTON_HEIGHT, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

import { Toggle } from './Toggle';

interface SettingsRowProps {
  icon: LucideIcon;
  color?: ColorName;
  label: string;
  value?: string;
  caption?: string;
  /** Makes the row a switch. */
  isOn?: boolean;
  isBusy?: boolean;
  onPress: () => void;
}

function Accessory({ isOn, isBusy }: Pick<SettingsRowProps, 'isOn' | 'isBusy'>): ReactElement {
  const colors = useColors();
  if (isBusy) {
    return <ActivityIndicator aria-hidden color={colors.onCardMuted} />;
  }
  if (isOn !== undefined) {
    return <Toggle isOn={isOn} />;
  }
  return <Icon icon={ChevronRight} color="onCardMuted" size={18} />;
}

export function SettingsRow({
  icon,
  color,
  label,
  value,
  caption,
  isOn,
  isBusy = false,
  onPress,
}: SettingsRowProps): ReactElement {
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={[label, value, caption].filter(Boolean).join(', ')}
      aria-checked={isOn}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={styles.row}
    >
      <IconSquare icon={icon} color={color} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text variant="bodyStrong" color="onCard" style={styles.shrink}>
            {label}
          </Text>
          {value !== undefined && <Text color="onCardMuted">{value}</Text>}
        </View>
        {caption !== undefined && (
          <Text variant="caption" color="onCardMuted">
            {caption}
          </Text>
        )}
      </View>
      <Accessory isOn={isOn} isBusy={isBusy} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: BUTTON_HEIGHT,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1, paddingLeft: SPACING.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  shrink: { flexShrink: 1 },
});
