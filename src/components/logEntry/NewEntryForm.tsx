import { useState } from 'react';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { SheetBody } from '@/components/ui/SheetBody';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useLogActions } from '@/hooks/useLogActions';
import { useOpenWeek } from '@/hooks/useOpenWeek';
import { useUser } from '@/hooks/useUser';
import { useWeekLogs } from '@/hooks/useWeekLogs';
import { translate } from '@/i18n';
import type { HabitType } from '@/lib/api/generated';
import { formatDate, formatNumber } from '@/lib/format';
import { formatHabitValue } from '@/lib/habits';
import { setDraftText, suggestValue, toggleDraftHabit } from '@/lib/logs/draft';
import type { LogDraft } from '@/lib/logs/draft';
import { describeLog, isRestDay } from '@/lib/logs/entries';
import type { LogEntry } from '@/lib/logs/entries';
import { parseHabitValue } from '@/lib/logs/habitValue';

import { DateSelector } from './DateSelector';
import { HabitField } from './HabitField';
import { LoggedEntries } from './LoggedEntries';
import { showSavedToast } from './showSavedToast';

interface NewEntryFormProps {
  draft: LogDraft;
  onChange: (draft: LogDraft) => void;
  onEdit: (entry: LogEntry) => void;
  onSaved: () => void;
  onCancel: () => void;
}

function describeProgress(habit: HabitType, total: number | null, isToday: boolean): string {
  if (habit === 'sleep') {
    return translate(isToday ? 'logEntry.lastNight' : 'logEntry.nightBefore');
  }
  if (total === null) {
    return translate('logEntry.nothingYet');
  }
  return isRestDay({ type: habit, value: total })
    ? translate('logEntry.restDay')
    : translate('logEntry.soFar', { amount: formatHabitValue(habit, total) });
}

export function NewEntryForm({
  draft,
  onChange,
  onEdit,
  onSaved,
  onCancel,
}: NewEntryFormProps): ReactElement {
  const { targets } = useUser();
  const { today } = useOpenWeek();
  const { getDailyTotals, lastSleepValue } = useWeekLogs();
  const { addLog } = useLogActions();
  // The sheet still takes taps while it slides away, and a second one must not save again.
  const [isSaved, setIsSaved] = useState(false);
  const [focusedHabit, setFocusedHabit] = useState<HabitType | null>(null);
  // Above a keyboard, a small screen has room for one field and Save.
  const typedHabit = useIsKeyboardVisible() ? focusedHabit : null;

  const { date, selectedHabits } = draft;
  const weekday = formatDate(date, 'weekday');
  const totals = getDailyTotals(date);

  function getText(habit: HabitType): string {
    const suggestion = suggestValue(habit, targets, totals.sleep ?? lastSleepValue);
    return draft.texts[habit] ?? formatNumber(suggestion);
  }

  const validLogs = selectedHabits.flatMap((type) => {
    const { value } = parseHabitValue(type, getText(type));
    return value === null ? [] : [{ date, type, value }];
  });
  const isValid = validLogs.length > 0 && validLogs.length === selectedHabits.length;

  function saveLogs(): void {
    setIsSaved(true);
    const undos = validLogs.map(addLog);
    const entry = validLogs.map(describeLog).join(', ');
    const message = translate('logEntry.saved', { count: validLogs.length, entry, weekday });
    showSavedToast(message, () => undos.forEach((undo) => undo()));
    onSaved();
  }

  return (
    <SheetBody
      title={translate('logEntry.title', { weekday })}
      onClose={onCancel}
      footer={
        <Button
          variant="primary"
          label={translate('common.save')}
          isDisabled={!isValid || isSaved}
          onPress={saveLogs}
        />
      }
    >
      {!typedHabit && (
        <DateSelector date={date} onChange={(nextDate) => onChange({ ...draft, date: nextDate })} />
      )}
      {(typedHabit ? [typedHabit] : draft.habitOrder).map((habit) => (
        <HabitField
          key={habit}
          habit={habit}
          caption={describeProgress(habit, totals[habit], date === today)}
          text={getText(habit)}
          selection={{
            isSelected: selectedHabits.includes(habit),
            onToggle: () => onChange(toggleDraftHabit(draft, habit)),
          }}
          onChangeText={(text) => onChange(setDraftText(draft, habit, text))}
          onFocus={() => setFocusedHabit(habit)}
        />
      ))}
      {!typedHabit && <LoggedEntries key={date} date={date} onEdit={onEdit} />}
    </SheetBody>
  );
}
