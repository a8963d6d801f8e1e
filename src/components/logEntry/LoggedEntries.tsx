import { useState } from 'react';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useLogActions } from '@/hooks/useLogActions';
import { useWeekLogs } from '@/hooks/useWeekLogs';
import { translate } from '@/i18n';
import { playTapHaptic } from '@/lib/haptics';
import { describeLog } from '@/lib/logs/entries';
import type { LogEntry } from '@/lib/logs/entries';
import type { Undo } from '@/lib/logs/logActions';

import { EntryRow } from './EntryRow';

interface Deletion {
  message: string;
  undo: Undo;
}

interface LoggedEntriesProps {
  date: string;
  onEdit: (entry: LogEntry) => void;
}

/** Undo appears in the list, because a toast would cover Save. */
export function LoggedEntries({ date, onEdit }: LoggedEntriesProps): ReactElement | null {
  const entries = useWeekLogs().entries.filter((entry) => entry.date === date);
  const { deleteLog } = useLogActions();
  const [deletion, setDeletion] = useState<Deletion | null>(null);

  function deleteEntry(entry: LogEntry): void {
    const message = translate('logEntry.deleted', { entry: describeLog(entry) });
    setDeletion({ message, undo: deleteLog(entry) });
    playTapHaptic();
    AccessibilityInfo.announceForAccessibility(message);
  }

  if (entries.length === 0 && !deletion) {
    return null;
  }
  return (
    <View>
      <Text role="heading" variant="overline" color="onCardMuted" style={styles.heading}>
        {translate('logEntry.alreadyLogged')}
      </Text>
      {deletion && (
        <View style={styles.deletion}>
          <Text color="onCardMuted" style={styles.deletionText}>
            {deletion.message}
          </Text>
          <Button
            variant="secondary"
            isCompact
            label={translate('common.undo')}
            onPress={() => {
              deletion.undo();
              setDeletion(null);
            }}
          />
        </View>
      )}
      {entries.map((entry) => (
        <EntryRow
          key={entry.id}
          entry={entry}
          onEdit={() => onEdit(entry)}
          onDelete={() => deleteEntry(entry)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: SPACING.xs },
  deletion: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  deletionText: { flex: 1 },
});
