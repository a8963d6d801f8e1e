import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { WeekStrip } from '@/components/logs/WeekStrip';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useLogEntrySheet } from '@/hooks/useLogEntrySheet';
import { useWeekLogs } from '@/hooks/useWeekLogs';
import { translate } from '@/i18n';
import { computeCompleteness, HABIT_DAYS_PER_WEEK, toPercent } from '@/lib/weeks/completeness';

interface WeekCardProps {
  selectedDate: string;
  /** For when no portrait above shows the completeness. */
  hasTotal: boolean;
}

export function WeekCard({ selectedDate, hasTotal }: WeekCardProps): ReactElement {
  const { openLogEntry } = useLogEntrySheet();
  const { loggedCount } = useWeekLogs();
  return (
    <Card style={styles.card}>
      <WeekStrip selectedDate={selectedDate} onSelectDate={(date) => openLogEntry({ date })} />
      {hasTotal && (
        <View accessible style={styles.total}>
          <Text variant="caption" color="onCardMuted">
            {translate('home.thisWeek')}
          </Text>
          <Text variant="captionStrong" color="onCard">
            {translate('home.weekTotal', {
              count: loggedCount,
              total: HABIT_DAYS_PER_WEEK,
              percent: toPercent(computeCompleteness(loggedCount)),
            })}
          </Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.sm },
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    padding: SPACING.sm,
  },
});
