import type { ReactElement } from 'react';
import { View } from 'react-native';

import { InlineError } from '@/components/ui/InlineError';
import { RADIUS, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useColors';
import { translate } from '@/i18n';
import type { HabitType } from '@/lib/api/generated';
import { parseHabitValue } from '@/lib/logs/habitValue';

import { HabitLabel } from './HabitLabel';
import type { HabitSelection } from './HabitLabel';
import { StepperControls } from './StepperControls';

interface HabitStepperProps {
  habit: HabitType;
  /** What the user typed. The parent reads its value with `parseHabitValue`. */
  text: string;
  onChangeText: (text: string) => void;
  /** Defaults to the habit's name. */
  title?: string;
  caption?: string;
  minValue?: number;
  /** Makes the label a checkbox. While unselected, `text` is a suggestion and is not validated. */
  selection?: HabitSelection;
  onFocus?: () => void;
}

/** A habit's value with its inline error, for use inside a sheet. */
export function HabitStepper({
  habit,
  text,
  onChangeText,
  title = translate(`habits.${habit}.name`),
  caption,
  minValue = 0,
  selection,
  onFocus,
}: HabitStepperProps): ReactElement {
  const styles = useStyles();
  const isSelected = selection?.isSelected ?? true;
  const error = isSelected ? parseHabitValue(habit, text, minValue).error : null;
  const validColor = isSelected ? 'onCard' : 'onCardMuted';

  return (
    <View style={styles.field}>
      <View style={[styles.row, error !== null && styles.invalidRow]}>
        <HabitLabel habit={habit} title={title} caption={caption} selection={selection} />
        <StepperControls
          habit={habit}
          text={text}
          minValue={minValue}
          color={error === null ? validColor : 'error'}
          onChangeText={onChangeText}
          onFocus={onFocus}
        />
      </View>
      {error !== null && (
        <View style={styles.error}>
          <InlineError message={error} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: { gap: 6 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.inset,
    backgroundColor: colors.inset,
  },
  invalidRow: { borderColor: colors.error },
  error: { paddingHorizontal: SPACING.md },
}));
