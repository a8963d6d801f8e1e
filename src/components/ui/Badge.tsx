import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTint } from '@/constants/colors';
import type { ColorName } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

import { Icon } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  color: ColorName;
  icon?: LucideIcon;
}

export function Badge({ label, color, icon }: BadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: getTint(useColors()[color]) }]}>
      {icon && <Icon icon={icon} color={color} size={14} />}
      <Text variant="captionStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    borderRadius: RADIUS.pill,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
  },
  label: { flexShrink: 1 },
});
