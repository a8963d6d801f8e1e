import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { HABIT_ICONS } from '@/constants/habitIcons';
import { SPACING } from '@/constants/layout';
import { translate } from '@/i18n';
import { formatHabitValue } from '@/lib/habits';
import { describeLog, isRestDay } from '@/lib/logs/entries';
import type { LogEntry } from '@/lib/logs/entries';

const SYNC_MARKS = {
  pending: { icon: Clock, color: 'warning' },
  synced: { icon: Check, color: 'onCardMuted' },
} as const;

interface EntryRowProps {
  entry: LogEntry;
  onEdit: () => void;
  onDelete: () => void;
}

export function EntryRow({ entry, onEdit, onDelete }: EntryRowProps): ReactElement {
  const mark = SYNC_MARKS[entry.syncState];
  const description = { entry: describeLog(entry) };
  return (
    <View style={styles.row}>
      <Icon icon={HABIT_ICONS[entry.type]} color={entry.type} size={18} />
      <View accessible style={styles.summary}>
        <Text variant="bodyStrong" color="onCard">
          {isRestDay(entry)
            ? translate('logEntry.restDay')
            : formatHabitValue(entry.type, entry.value)}
        </Text>
        <View style={styles.mark}>
          <Icon icon={mark.icon} color={mark.color} size={14} />
          <Text variant="caption" color={mark.color}>
            {translate(`logEntry.${entry.syncState}`)}
          </Text>
        </View>
      </View>
      <IconButton
        icon={Pencil}
        label={translate('logEntry.edit', description)}
        color="onCardMuted"
        fill={null}
        onPress={onEdit}
      />
      <IconButton
        icon={Trash}
        label={translate('logEntry.delete', description)}
        color="onCardMuted"
        fill={null}
        onPress={onDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
  mark: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
