import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';
import type { TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { TEXT_STYLES } from '@/constants/typography';
import type { TextVariant } from '@/constants/typography';
import { useColors } from '@/hooks/useColors';

export const MAX_FONT_SCALE = 2;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'onBackground',
  isCentered = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color], textAlign: isCentered ? 'center' : undefined },
        style,
      ]}
      {...textProps}
    />
  );
}
