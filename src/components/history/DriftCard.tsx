import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ScoreChart } from '@/components/ui/ScoreChart';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { translate } from '@/i18n';
import type { Week } from '@/lib/api/generated';
import { formatDate } from '@/lib/format';
import { toPercent } from '@/lib/weeks/completeness';
import { getChartScore } from '@/lib/weeks/weekState';

const CHARTED_WEEK_COUNT = 12;
const CHART_HEIGHT = 96;

/** `weeks` is newest first. A line needs two weeks with data. */
export function DriftCard({ weeks }: { weeks: Week[] }): ReactElement | null {
  const chartedWeeks = weeks.slice(0, CHARTED_WEEK_COUNT).reverse();
  const scores = chartedWeeks.map(getChartScore);
  const knownScores = scores.filter((score) => score !== null);
  const [oldestWeek] = chartedWeeks;
  if (!oldestWeek || knownScores.length < 2) {
    return null;
  }
  return (
    <Card fill="panel" style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="bodyStrong">
          {translate('history.chartTitle')}
        </Text>
        <Text variant="caption" color="onBackgroundMuted">
          {translate('history.chartSince', { date: formatDate(oldestWeek.startDate, 'monthDay') })}
        </Text>
      </View>
      <View style={styles.plot}>
        <View aria-hidden style={styles.axis}>
          {(['best', 'worst'] as const).map((variant) => (
            <Text key={variant} variant="footnoteStrong" color="onBackgroundMuted">
              {translate(`variants.${variant}`)}
            </Text>
          ))}
        </View>
        <View style={styles.chart}>
          <ScoreChart
            scores={scores}
            markerIndex={scores.findLastIndex((score) => score !== null)}
            height={CHART_HEIGHT}
            hasGuides
            label={translate('history.chartLabel', {
              count: knownScores.length,
              scores: knownScores.map(toPercent).join(', '),
            })}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  plot: { flexDirection: 'row', gap: SPACING.md },
  axis: { justifyContent: 'space-between', marginVertical: -2 },
  chart: { flex: 1 },
});
