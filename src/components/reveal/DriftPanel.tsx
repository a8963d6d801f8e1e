import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { translate } from '@/i18n';
import type { Tier, Week } from '@/lib/api/generated';
import { toPercent } from '@/lib/weeks/completeness';

import { DriftSlider } from './DriftSlider';
import { RevealBadge } from './RevealBadge';

const BADGE_HEIGHT = 26;
/** The window width, at font scale 1, that fits the longest summary beside the longest badge. */
const MIN_ROW_WINDOW_WIDTH = 350;

interface DriftPanelProps {
  week: Week;
  tier: Tier | undefined;
  /** Oldest first. */
  windowWeeks: Week[];
  onSelectWeek: (weekId: string) => void;
}

function describeCompleteness(week: Week, tier: Tier | undefined): string {
  const percent = toPercent(week.completeness);
  return tier
    ? translate('reveal.summaryWithTier', { percent, tier: translate(`tiers.${tier}`) })
    : translate('reveal.summary', { percent });
}

export function DriftPanel({
  week,
  tier,
  windowWeeks,
  onSelectWeek,
}: DriftPanelProps): ReactElement {
  // The height must not depend on the week, or the slider would move under the finger.
  const { fontScale } = useWindowDimensions();
  const isStacked = useIsNarrow(MIN_ROW_WINDOW_WIDTH);
  return (
    <Card fill="panel" style={styles.panel}>
      <View style={isStacked ? styles.stack : styles.row}>
        <Text variant="bodyStrong">{describeCompleteness(week, tier)}</Text>
        <View style={{ minHeight: BADGE_HEIGHT * fontScale }}>
          <RevealBadge week={week} />
        </View>
      </View>
      {windowWeeks.length > 1 && (
        <DriftSlider weeks={windowWeeks} selectedWeek={week} onSelect={onSelectWeek} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  stack: { alignItems: 'flex-start', gap: SPACING.xs },
});
