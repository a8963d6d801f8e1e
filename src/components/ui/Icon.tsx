import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { useColors } from '@/hooks/useColors';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ icon: Glyph, color = 'onBackground', size = 20 }: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Glyph color={useColors()[color]} size={size} />
    </View>
  );
}
