import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HabitStepper } from '@/components/logEntry/HabitStepper';
import { SPACING } from '@/constants/layout';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useUser } from '@/hooks/useUser';
import type { HabitType } from '@/lib/api/generated';
import { formatDate } from '@/lib/format';
import { setDraftText, toggleDraftHabit } from '@/lib/logs/draft';
import { getDayDraft, getFieldText } from '@/lib/portraits/revision';
import type { IncompleteDay, RevisionDraft } from '@/lib/portraits/revision';

interface EmptyHabitFieldsProps {
  days: IncompleteDay[];
  draft: RevisionDraft;
  onChange: (draft: RevisionDraft) => void;
}

export function EmptyHabitFields({ days, draft, onChange }: EmptyHabitFieldsProps): ReactElement {
  const { targets } = useUser();
  const [focusedField, setFocusedField] = useState<IncompleteDay | null>(null);
  // Above a keyboard, a small screen has room for one field.
  const visibleDays = useIsKeyboardVisible() && focusedField ? [focusedField] : days;

  function renderField(date: string, habit: HabitType): ReactElement {
    const dayDraft = getDayDraft(draft, date);
    return (
      <HabitStepper
        key={`${date}/${habit}`}
        habit={habit}
        caption={formatDate(date, 'weekday')}
        text={getFieldText(dayDraft, habit, targets)}
        selection={{
          isSelected: dayDraft.selectedHabits.includes(habit),
          onToggle: () => onChange({ ...draft, [date]: toggleDraftHabit(dayDraft, habit) }),
        }}
        onChangeText={(text) => onChange({ ...draft, [date]: setDraftText(dayDraft, habit, text) })}
        onFocus={() => setFocusedField({ date, emptyHabits: [habit] })}
      />
    );
  }

  return (
    <View style={styles.fields}>
      {visibleDays.flatMap(({ date, emptyHabits }) =>
        emptyHabits.map((habit) => renderField(date, habit)),
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACING.sm } });
