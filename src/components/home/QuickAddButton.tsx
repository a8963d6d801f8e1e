import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { showSavedToast } from '@/components/logEntry/showSavedToast';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getTint } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';
import { useLogActions } from '@/hooks/useLogActions';
import { useLogEntrySheet } from '@/hooks/useLogEntrySheet';
import { useUser } from '@/hooks/useUser';
import { useWeekLogs } from '@/hooks/useWeekLogs';
import { translate } from '@/i18n';
import type { HabitType } from '@/lib/api/generated';
import { formatHabitValue } from '@/lib/habits';
import { suggestValue } from '@/lib/logs/draft';
import { describeLog } from '@/lib/logs/entries';

interface QuickAddButtonProps {
  habit: HabitType;
  date: string;
}

/** Logs in one tap. Sleep has one entry a day, so once it is logged the button edits it. */
export function QuickAddButton({ habit, date }: QuickAddButtonProps): ReactElement {
  const { targets } = useUser();
  const { getDailyTotals, lastSleepValue } = useWeekLogs();
  const { addLog } = useLogActions();
  const { openLogEntry } = useLogEntrySheet();

  const isEditing = habit === 'sleep' && getDailyTotals(date).sleep !== null;
  const log = { date, type: habit, value: suggestValue(habit, targets, lastSleepValue) };
  const entry = describeLog(log);

  function handlePress(): void {
    if (isEditing) {
      openLogEntry({ habit, date });
    } else {
      showSavedToast(translate('home.added', { entry }), addLog(log));
    }
  }

  return (
    <Touchable
      aria-label={isEditing ? translate('home.editSleep') : translate('home.quickAdd', { entry })}
      style={[styles.button, { backgroundColor: getTint(useColors()[habit]) }]}
      onPress={handlePress}
    >
      <Icon icon={isEditing ? Pencil : Plus} color={habit} size={14} />
      <Text variant="captionStrong" color={habit}>
        {isEditing ? translate('home.edit') : formatHabitValue(habit, log.value)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: RADIUS.chip,
  },
});
