import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { HABIT_TYPES } from '@/lib/habits';

import { HabitTile } from './HabitTile';

/** The window width, at a font scale of 1, that three tiles side by side need. */
const MIN_ROW_WINDOW_WIDTH = 315;

export function HabitTiles({ date }: { date: string }): ReactElement {
  const isRow = !useIsNarrow(MIN_ROW_WINDOW_WIDTH);
  return (
    <View style={[styles.tiles, isRow && styles.row]}>
      {HABIT_TYPES.map((habit) => (
        <View key={habit} style={isRow && styles.column}>
          <HabitTile habit={habit} date={date} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
