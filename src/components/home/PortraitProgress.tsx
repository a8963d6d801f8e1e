import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getArchHeight } from '@/components/ui/arch';
import { FaceImage } from '@/components/ui/FaceImage';
import { PortraitFrame } from '@/components/ui/PortraitFrame';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useIsPro } from '@/hooks/useIsPro';
import { translate } from '@/i18n';
import type { BaselinePhoto } from '@/lib/api/generated';
import { getPhotoImage } from '@/lib/files/images';
import {
  computeCompleteness,
  HABIT_DAYS_PER_WEEK,
  selectTier,
  TIER_SIZES_PX,
  toPercent,
} from '@/lib/weeks/completeness';
import { findNextMilestone } from '@/lib/weeks/milestone';

import { TierMeter } from './TierMeter';

const ARCH_WINDOW_FRACTION = 0.35;
/** Fits “100%” in the display size beside “21/21”. */
const MIN_DISPLAY_WINDOW_WIDTH = 355;
const MAX_NUMERAL_SCALE = 1.2;

interface PortraitProgressProps {
  photo: BaselinePhoto;
  loggedCount: number;
}

function NextStep({ loggedCount, isPro }: { loggedCount: number; isPro: boolean }): ReactElement {
  const milestone = findNextMilestone(loggedCount, isPro);
  if (!milestone) {
    return <>{translate('home.complete')}</>;
  }
  if (loggedCount === 0) {
    return <>{translate('home.firstLog')}</>;
  }
  const count = milestone.remainingCount;
  return (
    <>
      <Text variant="captionStrong">{translate('home.moreLogs', { count })}</Text>{' '}
      {translate(`home.${milestone.name}`, { count })}
    </>
  );
}

/** The baseline photo, blurred by what is still unlogged, beside the week's completeness. */
export function PortraitProgress({ photo, loggedCount }: PortraitProgressProps): ReactElement {
  const isPro = useIsPro();
  const archWidth = Math.round(useWindowDimensions().width * ARCH_WINDOW_FRACTION);
  const numeralVariant = useIsNarrow(MIN_DISPLAY_WINDOW_WIDTH) ? 'title' : 'display';
  const completeness = computeCompleteness(loggedCount);
  const tier = selectTier(loggedCount, isPro);
  const figures = {
    count: loggedCount,
    total: HABIT_DAYS_PER_WEEK,
    percent: toPercent(completeness),
  };

  return (
    <View style={styles.row}>
      <PortraitFrame width={archWidth} isHighlighted>
        <FaceImage
          image={getPhotoImage(photo)}
          width={getArchHeight({ width: archWidth })}
          completeness={completeness}
          label={translate('home.photoLabel')}
        />
      </PortraitFrame>
      <View style={styles.summary}>
        <Text variant="overline" color="onBackgroundMuted">
          {translate('home.portraitLabel')}
        </Text>
        <View
          accessible
          role="img"
          aria-label={translate('home.completenessLabel', figures)}
          style={styles.numerals}
        >
          <Text variant={numeralVariant} maxFontSizeMultiplier={MAX_NUMERAL_SCALE}>
            {translate('home.percent', figures)}
          </Text>
          <Text variant="bodyStrong" color="onBackgroundMuted">
            {translate('home.fraction', figures)}
          </Text>
        </View>
        <TierMeter loggedCount={loggedCount} isPro={isPro} />
        <Text variant="caption" style={styles.nextStep}>
          {translate('home.tier', { tier: translate(`tiers.${tier}`), size: TIER_SIZES_PX[tier] })}
          {'\n'}
          <NextStep loggedCount={loggedCount} isPro={isPro} />
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, marginBottom: SPACING.xs },
  summary: { flex: 1, gap: SPACING.xs },
  numerals: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  nextStep: { marginTop: SPACING.xs },
});
