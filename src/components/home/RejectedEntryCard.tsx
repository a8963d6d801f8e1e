import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { showSavedToast } from '@/components/logEntry/showSavedToast';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { InlineError } from '@/components/ui/InlineError';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useLogActions } from '@/hooks/useLogActions';
import { translate } from '@/i18n';
import { formatDate } from '@/lib/format';
import { describeLog, describeRejection } from '@/lib/logs/entries';
import type { RejectedEntry } from '@/lib/logs/entries';

interface RejectedEntryCardProps {
  entry: RejectedEntry;
  /** The date that the entry can be moved to. */
  targetDate: string;
}

export function RejectedEntryCard({ entry, targetDate }: RejectedEntryCardProps): ReactElement {
  const { moveRejectedLog, discardRejectedLog } = useLogActions();

  function moveEntry(): void {
    const message = translate('home.added', { entry: describeLog(entry) });
    showSavedToast(message, moveRejectedLog(entry, targetDate));
  }
  return (
    <Card style={styles.card}>
      <Text variant="bodyStrong" color="onCard">
        {translate(entry.isDeleted ? 'home.rejected.deletionTitle' : 'home.rejected.title', {
          entry: describeLog(entry),
          date: formatDate(entry.date, 'shortMonthDay'),
        })}
      </Text>
      <InlineError message={describeRejection(entry)} />
      <View style={styles.actions}>
        {!entry.isDeleted && (
          <Button
            variant="primary"
            isCompact
            label={translate('home.rejected.move', { weekday: formatDate(targetDate, 'weekday') })}
            onPress={moveEntry}
            style={styles.action}
          />
        )}
        <Button
          variant="secondary"
          isCompact
          label={translate('home.rejected.discard')}
          onPress={() => discardRejectedLog(entry)}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.xs },
  action: { flexGrow: 1 },
});
