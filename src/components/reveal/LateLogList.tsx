import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { HABIT_ICONS } from '@/constants/habitIcons';
import { SPACING } from '@/constants/layout';
import { translate } from '@/i18n';
import type { HabitLog } from '@/lib/api/generated';
import { formatDate } from '@/lib/format';
import { describeLog } from '@/lib/logs/entries';

export function LateLogList({ logs }: { logs: HabitLog[] }): ReactElement | null {
  const lateLogs = logs.filter((log) => log.isLate);
  if (lateLogs.length === 0) {
    return null;
  }
  return (
    <View style={styles.list}>
      <Text role="heading" variant="overline" color="onCardMuted">
        {translate('reveal.revise.lateLogs')}
      </Text>
      {lateLogs.map((log) => (
        <View key={log.id} style={styles.row}>
          <Icon icon={HABIT_ICONS[log.type]} color={log.type} size={18} />
          <Text color="onCard" style={styles.description}>
            {translate('reveal.revise.lateLog', {
              weekday: formatDate(log.date, 'weekday'),
              entry: describeLog(log),
            })}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  description: { flex: 1 },
});
