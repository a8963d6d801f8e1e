import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { createStyleHook, useColors } from '@/hooks/useColors';
import { useOpenWeek } from '@/hooks/useOpenWeek';
import { useWeekLogs } from '@/hooks/useWeekLogs';
import { translate } from '@/i18n';
import { formatDate } from '@/lib/format';
import { HABIT_TYPES } from '@/lib/habits';
import { playSelectionHaptic } from '@/lib/haptics';
import type { DailyTotals } from '@/lib/logs/entries';

/** Seven columns share the width, so two digits fit only up to this scale. */
const MAX_FONT_SCALE = 1.5;
const DOT_SIZE = 7;

interface WeekStripProps {
  selectedDate: string;
  onSelectDate: (date: string) => void;
}

function describeDay(date: string, totals: DailyTotals): string {
  const habits = HABIT_TYPES.filter((habit) => totals[habit] !== null)
    .map((habit) => translate(`habits.${habit}.name`))
    .join(', ');
  const day = formatDate(date, 'weekdayMonthDay');
  return translate(habits ? 'logEntry.loggedDay' : 'logEntry.emptyDay', { day, habits });
}

function HabitDots({ totals }: { totals: DailyTotals }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.dots}>
      {HABIT_TYPES.map((habit) => (
        <View
          key={habit}
          style={[
            styles.dot,
            totals[habit] === null ? styles.emptyDot : { backgroundColor: colors[habit] },
          ]}
        />
      ))}
    </View>
  );
}

/** The open week's days, with a dot for each logged habit. It sits on a card or a sheet. */
export function WeekStrip({ selectedDate, onSelectDate }: WeekStripProps): ReactElement {
  const styles = useStyles();
  const { dates, defaultDate } = useOpenWeek();
  const { getDailyTotals } = useWeekLogs();

  return (
    <View style={styles.strip}>
      {dates.map((date) => {
        const totals = getDailyTotals(date);
        const isSelected = date === selectedDate;
        const isUpcoming = date > defaultDate && !isSelected;
        const label = describeDay(date, totals);
        return (
          <Touchable
            key={date}
            aria-label={isSelected ? translate('logEntry.selectedDay', { label }) : label}
            style={[styles.day, isSelected && styles.selectedDay]}
            onPress={() => {
              playSelectionHaptic();
              onSelectDate(date);
            }}
          >
            <Text
              variant="footnoteStrong"
              color="onCardMuted"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {formatDate(date, 'weekdayInitial')}
            </Text>
            <Text
              variant={isUpcoming ? 'lead' : 'leadStrong'}
              color={isUpcoming ? 'onCardMuted' : 'onCard'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {formatDate(date, 'dayOfMonth')}
            </Text>
            <HabitDots totals={totals} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  strip: { flexDirection: 'row' },
  day: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: 6,
    borderRadius: RADIUS.chip,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  selectedDay: { borderColor: colors.button, backgroundColor: colors.inset },
  dots: { flexDirection: 'row', gap: 3, marginBottom: 2 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADIUS.pill },
  emptyDot: { borderWidth: 1, borderColor: colors.onCardMuted, opacity: 0.4 },
}));
