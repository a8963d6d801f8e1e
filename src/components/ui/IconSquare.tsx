import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTint } from '@/constants/colors';
import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

import { Icon } from './Icon';

interface IconSquareProps {
  icon: LucideIcon;
  color?: ColorName;
}

export function IconSquare({ icon, color = 'button' }: IconSquareProps): ReactElement {
  return (
    <View style={[styles.square, { backgroundColor: getTint(useColors()[color]) }]}>
      <Icon icon={icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: {
    width: 38,
    height: 38,
    borderRadius: SPACING.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
