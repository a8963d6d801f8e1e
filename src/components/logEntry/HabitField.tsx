import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { parseHabitValue } from '@/lib/logs/habitValue';

import { HabitStepper } from './HabitStepper';
import { PresetChips } from './PresetChips';

/** A stepper with its habit's presets. */
export function HabitField(props: ComponentProps<typeof HabitStepper>): ReactElement {
  const { habit, text, selection, onChangeText } = props;
  const isSelected = selection?.isSelected ?? true;
  return (
    <View style={styles.field}>
      <HabitStepper {...props} />
      <PresetChips
        habit={habit}
        selectedValue={isSelected ? parseHabitValue(habit, text).value : null}
        onChangeText={onChangeText}
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
