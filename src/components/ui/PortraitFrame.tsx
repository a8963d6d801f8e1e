import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useColors';

import { getArchHeight, getArchStyle } from './arch';
import type { ArchSize } from './arch';

const RING_WIDTH = 2;
const RING_INSET = 6;

interface PortraitFrameProps extends ArchSize {
  /** Adds the accent ring and glow, inside `width` and `height`. */
  isHighlighted?: boolean;
  /** Fills the arch, and is clipped to it. */
  children: ReactNode;
}

/** The arch that every face sits in. */
export function PortraitFrame({
  isHighlighted = false,
  children,
  ...size
}: PortraitFrameProps): ReactElement {
  const styles = useStyles();
  if (!isHighlighted) {
    return <View style={[styles.clip, getArchStyle(size)]}>{children}</View>;
  }
  const innerSize = {
    width: size.width - 2 * RING_INSET,
    height: getArchHeight(size) - 2 * RING_INSET,
  };
  return (
    <View style={[getArchStyle(size), styles.ring]}>
      <View style={[styles.clip, getArchStyle(innerSize)]}>{children}</View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  clip: { overflow: 'hidden', backgroundColor: colors.panel },
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: RING_WIDTH,
    borderColor: colors.accent,
    borderBottomLeftRadius: RADIUS.arch + RING_INSET,
    borderBottomRightRadius: RADIUS.arch + RING_INSET,
    boxShadow: `0 0 36px ${colors.glow}`,
  },
}));
