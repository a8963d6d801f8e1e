import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getTint } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';
import { translate } from '@/i18n';
import type { HabitType } from '@/lib/api/generated';
import { formatNumber } from '@/lib/format';
import { formatHabitValue } from '@/lib/habits';
import { playSelectionHaptic } from '@/lib/haptics';

const PRESET_VALUES: Partial<Record<HabitType, number[]>> = {
  exercise: [0, 15, 30, 60],
  water: [250, 500, 750, 1000],
};

interface PresetChipsProps {
  habit: HabitType;
  selectedValue: number | null;
  onChangeText: (text: string) => void;
}

export function PresetChips({
  habit,
  selectedValue,
  onChangeText,
}: PresetChipsProps): ReactElement | null {
  const color = useColors()[habit];
  const values = PRESET_VALUES[habit];
  if (!values) {
    return null;
  }
  const restDayLabel = translate('logEntry.restDay');

  return (
    <View style={styles.row}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            aria-label={value === 0 ? restDayLabel : formatHabitValue(habit, value)}
            style={styles.target}
            onPress={() => {
              playSelectionHaptic();
              onChangeText(formatNumber(value));
            }}
          >
            <View style={[styles.chip, { backgroundColor: isSelected ? color : getTint(color) }]}>
              <Text variant="captionStrong" color={isSelected ? 'card' : habit}>
                {value === 0 ? restDayLabel : formatNumber(value)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  target: { flexGrow: 1, minWidth: '20%', paddingVertical: SPACING.xs },
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
});
