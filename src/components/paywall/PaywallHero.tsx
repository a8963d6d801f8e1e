import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { getArchHeight } from '@/components/ui/arch';
import { FaceImage } from '@/components/ui/FaceImage';
import { PortraitFrame } from '@/components/ui/PortraitFrame';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useColors';
import { useUser } from '@/hooks/useUser';
import { translate } from '@/i18n';
import { getPhotoImage } from '@/lib/files/images';

const ARCH_ASPECT_RATIO = 1.47;
const FULL_ROW_WIDTH = 252;
/** The space on each side that keeps the arches clear of the Close button. */
const SIDE_CLEARANCE = SCREEN_MARGIN + MIN_TOUCH_SIZE + SPACING.sm;

const ARCHES = [
  { years: null, fullWidth: 62 },
  { years: 5, fullWidth: 76 },
  { years: 10, fullWidth: 90 },
];

/** The user's photo, then the same photo blurred for each horizon that Pro adds. */
export function PaywallHero(): ReactElement {
  const styles = useStyles();
  const { photo } = useUser();
  const image = photo && getPhotoImage(photo);
  const scale = Math.min(1, (useWindowDimensions().width - 2 * SIDE_CLEARANCE) / FULL_ROW_WIDTH);

  return (
    <View aria-hidden style={[styles.row, { gap: SPACING.md * scale }]}>
      {ARCHES.map(({ years, fullWidth }) => {
        const width = Math.round(fullWidth * scale);
        return (
          <PortraitFrame key={fullWidth} width={width} height={width * ARCH_ASPECT_RATIO}>
            <FaceImage
              image={image}
              width={getArchHeight({ width })}
              completeness={years ? 0 : 1}
            />
            {years && (
              <View style={styles.overlay}>
                <Text variant="subheading" maxFontSizeMultiplier={1}>
                  {translate('paywall.horizon', { years })}
                </Text>
              </View>
            )}
          </PortraitFrame>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingTop: SPACING.sm,
  },
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.shadow,
  },
}));
