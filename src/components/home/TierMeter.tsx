import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Text } from '@/components/ui/Text';
import { DURATION_MS, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useColors';
import { translate } from '@/i18n';
import { HABIT_DAYS_PER_WEEK, selectTier } from '@/lib/weeks/completeness';

/** Each tier spans a third of the week's habit-days. */
const TIER_COUNT = 3;
const SEGMENTS_PER_TIER = HABIT_DAYS_PER_WEEK / TIER_COUNT;
const MAX_LABEL_SCALE = 1.4;

interface TierMeterProps {
  loggedCount: number;
  isPro: boolean;
}

/** Decorative: the text beside it states the count and the tier. */
export function TierMeter({ loggedCount, isPro }: TierMeterProps): ReactElement {
  const styles = useStyles();

  function renderGroup(groupIndex: number): ReactElement {
    const firstCount = groupIndex * SEGMENTS_PER_TIER + 1;
    const tier = selectTier(firstCount, isPro);
    // For Pro, the first two groups are one tier.
    const startsTier = groupIndex === 0 || tier !== selectTier(firstCount - 1, isPro);
    return (
      <View key={groupIndex} style={styles.group}>
        <View style={styles.segments}>
          {Array.from({ length: SEGMENTS_PER_TIER }, (_, index) => (
            <View key={index} style={styles.segment}>
              {firstCount + index <= loggedCount && (
                <Animated.View entering={ZoomIn.duration(DURATION_MS.normal)} style={styles.fill} />
              )}
            </View>
          ))}
        </View>
        <Text
          variant="footnoteStrong"
          color={tier === selectTier(loggedCount, isPro) ? 'accent' : 'onBackgroundMuted'}
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
        >
          {startsTier && translate(`tiers.${tier}`)}
        </Text>
      </View>
    );
  }

  return (
    <View aria-hidden style={styles.meter}>
      {Array.from({ length: TIER_COUNT }, (_, index) => renderGroup(index))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  meter: { flexDirection: 'row', gap: 6 },
  group: { flex: 1, gap: SPACING.xs },
  segments: { flexDirection: 'row', gap: 2 },
  segment: { flex: 1, height: 14, borderRadius: 3, backgroundColor: colors.panelBorder },
  fill: { flex: 1, borderRadius: 3, backgroundColor: colors.accent },
}));
