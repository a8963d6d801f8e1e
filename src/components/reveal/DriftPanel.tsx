import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { translate } from '@/i18n';
import type { Tier, Week } from '@/lib/api/generated';
import { toPercent } from '@/lib/weeks/completeness';

import { DriftSlider } from './DriftSlider';
import { RevealBadge } from './RevealBadge';

const BADGE_HEIGHT = 26;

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
  // A week without a badge keeps the height, so that the slider stays under the finger.
  const minHeight = BADGE_HEIGHT * useWindowDimensions().fontScale;
  return (
    <Card fill="panel" style={styles.panel}>
      <View style={[styles.summary, { minHeight }]}>
        <Text variant="bodyStrong">{describeCompleteness(week, tier)}</Text>
        <RevealBadge week={week} />
      </View>
      {windowWeeks.length > 1 && (
        <DriftSlider weeks={windowWeeks} selectedWeek={week} onSelect={onSelectWeek} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: SPACING.md },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
  },
});
