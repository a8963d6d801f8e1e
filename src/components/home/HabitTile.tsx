import { LinearGradient } from 'expo-linear-gradient';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getTint } from '@/constants/colors';
import { HABIT_ICONS } from '@/constants/habitIcons';
import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';
import { useLogEntrySheet } from '@/hooks/useLogEntrySheet';
import { useUser } from '@/hooks/useUser';
import { useWeekLogs } from '@/hooks/useWeekLogs';
import { translate } from '@/i18n';
import type { HabitType } from '@/lib/api/generated';
import { formatNumber } from '@/lib/format';
import { formatHabitValue, getTarget } from '@/lib/habits';

import { ProgressBar } from './ProgressBar';
import { QuickAddButton } from './QuickAddButton';

const NARROW_WINDOW_WIDTH = 360;

interface HabitTileProps {
  habit: HabitType;
  date: string;
}

export function HabitTile({ habit, date }: HabitTileProps): ReactElement {
  const colors = useColors();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const { openLogEntry } = useLogEntrySheet();
  const { entries, getDailyTotals } = useWeekLogs();
  const target = getTarget(useUser().targets, habit);
  const total = getDailyTotals(date)[habit];
  const isPending = entries.some(
    (entry) => entry.type === habit && entry.date === date && entry.syncState === 'pending',
  );

  const name = translate(`habits.${habit}.name`);
  const detail = isPending
    ? translate('logEntry.pending')
    : translate('home.ofTarget', { target: formatHabitValue(habit, target) });
  const value = total === null ? translate('home.notLogged') : formatHabitValue(habit, total);

  return (
    <Card style={[styles.tile, isNarrow && styles.narrowTile]}>
      {total !== null && (
        <LinearGradient
          colors={[getTint(colors[habit]), `${colors[habit]}00`]}
          style={styles.wash}
        />
      )}
      <Touchable
        aria-label={translate('home.tileLabel', { habit: name, value, detail })}
        style={styles.summary}
        onPress={() => openLogEntry({ habit, date })}
      >
        <View style={styles.row}>
          <Icon icon={HABIT_ICONS[habit]} color={habit} size={16} />
          <Text variant="captionStrong" color={habit}>
            {name}
          </Text>
        </View>
        <Text
          variant={isNarrow ? 'subheading' : 'heading'}
          color={total === null ? 'onCardMuted' : 'onCard'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {total === null ? '–' : formatNumber(total)}
          <Text variant="captionStrong" color="onCardMuted">
            {` ${translate(`habits.${habit}.unit`)}`}
          </Text>
        </Text>
        <ProgressBar fraction={(total ?? 0) / target} color={habit} />
        <View style={styles.row}>
          {isPending && <Icon icon={Clock} color="onCardMuted" size={13} />}
          <Text variant="caption" color="onCardMuted">
            {detail}
          </Text>
        </View>
      </Touchable>
      <QuickAddButton habit={habit} date={date} />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 6, padding: SPACING.md },
  narrowTile: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
  wash: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 56,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  summary: { flexGrow: 1, gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
