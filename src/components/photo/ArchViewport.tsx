import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { RADIUS, SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { createStyleHook, useColors } from '@/hooks/useColors';
import { useFreeHeight } from '@/hooks/useFreeHeight';

/** Paths in a 100 by 100 view box. */
const SQUARE_PATH = 'M0 0H100V100H0Z';
const ARCH_PATH = 'M15 39a35 35 0 0 1 70 0V91.5a4.5 4.5 0 0 1-4.5 4.5H19.5A4.5 4.5 0 0 1 15 91.5Z';

/** The approximate height of the heading and the buttons, which the viewport leaves free. */
const CONTENT_HEIGHT = 348;

export function useViewportSide(): number {
  const { width } = useWindowDimensions();
  return Math.min(width - 2 * SCREEN_MARGIN, useFreeHeight(CONTENT_HEIGHT));
}

interface ArchViewportProps {
  /** The camera or the photo, which is clipped to the square. */
  children: ReactNode;
  /** A control in the corner beside the arch. */
  cornerControl?: ReactNode;
}

/** The square that is uploaded, dimmed outside the arch that portraits are shown in. */
export function ArchViewport({ children, cornerControl }: ArchViewportProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const side = useViewportSide();
  return (
    <View style={[styles.viewport, { width: side, height: side }]}>
      {children}
      <View aria-hidden style={styles.guide}>
        <Svg width={side} height={side} viewBox="0 0 100 100">
          <Path d={SQUARE_PATH + ARCH_PATH} fillRule="evenodd" fill={colors.scrim} opacity={0.7} />
          <Path d={ARCH_PATH} fill="none" stroke={colors.accent} strokeWidth={0.6} />
        </Svg>
      </View>
      <View style={styles.corner}>{cornerControl}</View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  viewport: {
    alignSelf: 'center',
    marginTop: SPACING.sm,
    overflow: 'hidden',
    borderRadius: RADIUS.tabBar,
    backgroundColor: colors.stageBottom,
  },
  guide: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
  corner: { position: 'absolute', top: 6, right: 6 },
}));
