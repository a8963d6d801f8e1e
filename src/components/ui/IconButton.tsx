import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Null leaves the circle transparent. */
  fill?: ColorName | null;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'onBackground',
  fill = 'panel',
  isDisabled,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.circle, fill && { backgroundColor: colors[fill] }]}
    >
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
