import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line, Rect, Svg } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';
import { translate } from '@/i18n';
import type { HabitBreakdown } from '@/lib/api/generated';
import { formatDate, formatNumber } from '@/lib/format';
import { formatHabitValue } from '@/lib/habits';
import { DAYS_PER_WEEK, listWeekDates } from '@/lib/weeks/calendar';

const CHART_HEIGHT = 64;
const MIN_BAR_HEIGHT = 4;
const BAR_RADIUS = 6;
const COLUMN_PERCENT = 100 / DAYS_PER_WEEK;
const BAR_PERCENT = 8.5;
const MAX_LABEL_SCALE = 1.2;

interface DailyBarsProps {
  breakdown: HabitBreakdown;
  startDate: string;
}

export function DailyBars({ breakdown, startDate }: DailyBarsProps): ReactElement {
  const colors = useColors();
  const { type, dailyTotals, target } = breakdown;
  const days = listWeekDates(startDate).map((date, index) => ({
    date,
    total: dailyTotals[index] ?? null,
  }));
  const maxValue = Math.max(target * 1.1, ...days.map(({ total }) => total ?? 0));
  const toHeight = (value: number): number =>
    Math.max((value / maxValue) * CHART_HEIGHT, MIN_BAR_HEIGHT);
  const targetY = CHART_HEIGHT - toHeight(target);

  const dayDescriptions = days.map(({ date, total }) =>
    translate('deepDive.chartDay', {
      day: formatDate(date, 'weekday'),
      value: total === null ? translate('deepDive.notLogged') : formatHabitValue(type, total),
    }),
  );
  const label = translate('deepDive.chartLabel', {
    habit: translate(`habits.${type}.name`),
    days: dayDescriptions.join('. '),
  });

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <Svg width="100%" height={CHART_HEIGHT}>
        <Line
          x1={0}
          x2="100%"
          y1={targetY}
          y2={targetY}
          stroke={colors.onCardMuted}
          strokeOpacity={0.6}
          strokeDasharray={[3, 4]}
        />
        {days.map(({ date, total }, index) => (
          <Rect
            key={date}
            x={`${(index + 0.5) * COLUMN_PERCENT - BAR_PERCENT / 2}%`}
            y={CHART_HEIGHT - toHeight(total ?? 0)}
            width={`${BAR_PERCENT}%`}
            height={toHeight(total ?? 0)}
            rx={Math.min(BAR_RADIUS, toHeight(total ?? 0) / 2)}
            fill={total === null ? colors.border : colors[type]}
            fillOpacity={total !== null && total < target ? 0.5 : 1}
          />
        ))}
      </Svg>
      <View style={styles.labels}>
        {days.map(({ date, total }) => (
          <View key={date} style={styles.column}>
            <Text variant="footnoteStrong" color="onCard" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
              {formatDate(date, 'weekdayInitial')}
            </Text>
            <Text variant="footnote" color="onCardMuted" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
              {total === null ? '–' : formatNumber(total)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.xs },
  labels: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center' },
});
