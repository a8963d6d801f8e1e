import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconSquare } from '@/components/ui/IconSquare';
import { Text } from '@/components/ui/Text';
import { HABIT_ICONS } from '@/constants/habitIcons';
import { SPACING } from '@/constants/layout';
import { translate } from '@/i18n';
import type { HabitBreakdown } from '@/lib/api/generated';
import { formatHabitValue } from '@/lib/habits';
import { formatAverage } from '@/lib/weeks/insight';

import { DailyBars } from './DailyBars';

interface HabitCardProps {
  breakdown: HabitBreakdown;
  startDate: string;
}

export function HabitCard({ breakdown, startDate }: HabitCardProps): ReactElement {
  const { type, actual, target } = breakdown;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconSquare icon={HABIT_ICONS[type]} color={type} />
        <View style={styles.titles}>
          <Text role="heading" variant="bodyStrong" color="onCard">
            {translate(`habits.${type}.name`)}
          </Text>
          <Text variant="caption" color="onCardMuted">
            {translate('deepDive.target', { value: formatHabitValue(type, target) })}
          </Text>
        </View>
        {actual === null ? (
          <Text variant="bodyStrong" color="onCardMuted">
            {translate('deepDive.notLogged')}
          </Text>
        ) : (
          <View accessible style={styles.average}>
            <Text variant="subheading" color="onCard">
              {formatAverage(type, actual)}
            </Text>
            <Text variant="footnote" color="onCardMuted">
              {translate('deepDive.dailyAverage')}
            </Text>
          </View>
        )}
      </View>
      <DailyBars breakdown={breakdown} startDate={startDate} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingBottom: SPACING.md },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  titles: { flexGrow: 1 },
  average: { alignItems: 'flex-end' },
});
