import type { ViewStyle } from 'react-native';

import { RADIUS } from '@/constants/layout';

const ARCH_ASPECT_RATIO = 4 / 3;

export interface ArchSize {
  width: number;
  height?: number;
}

export function getArchHeight({ width, height }: ArchSize): number {
  return height ?? Math.round(width * ARCH_ASPECT_RATIO);
}

export function getArchStyle(size: ArchSize): ViewStyle {
  const bottomRadius = Math.min(RADIUS.arch, size.width / 5);
  return {
    width: size.width,
    height: getArchHeight(size),
    borderTopLeftRadius: size.width / 2,
    borderTopRightRadius: size.width / 2,
    borderBottomLeftRadius: bottomRadius,
    borderBottomRightRadius: bottomRadius,
  };
}
