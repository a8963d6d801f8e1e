import { parseISO } from 'date-fns/parseISO';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { WeekStrip } from '@/components/logs/WeekStrip';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useOpenWeek } from '@/hooks/useOpenWeek';
import { useServices } from '@/hooks/useServices';
import { translate } from '@/i18n';
import { formatWeekRange } from '@/lib/format';
import { getWeekEndDate, toLocalDate } from '@/lib/weeks/calendar';

interface DateSelectorProps {
  date: string;
  onChange: (date: string) => void;
}

function DateNote({ message }: { message: string }): ReactElement {
  return (
    <View role="status" style={styles.note}>
      <Icon icon={Info} color="warning" size={16} />
      <Text variant="captionStrong" color="warning" style={styles.noteText}>
        {message}
      </Text>
    </View>
  );
}

export function DateSelector({ date, onChange }: DateSelectorProps): ReactElement {
  const { DateTimeField } = useServices();
  const { startDate, defaultDate, isSundayEvening } = useOpenWeek();
  const endDate = getWeekEndDate(startDate);

  return (
    <View style={styles.selector}>
      {isSundayEvening && <DateNote message={translate('logEntry.sundayEvening')} />}
      {date > endDate && <DateNote message={translate('logEntry.nextWeek')} />}
      <View style={styles.pickerRow}>
        <Text variant="overline" color="onCardMuted">
          {formatWeekRange(startDate)}
        </Text>
        <DateTimeField
          mode="date"
          label={translate('logEntry.date')}
          value={parseISO(date)}
          minimumDate={parseISO(startDate)}
          maximumDate={parseISO(defaultDate > endDate ? defaultDate : endDate)}
          onChange={(value) => onChange(toLocalDate(value))}
        />
      </View>
      <View style={styles.strip}>
        <WeekStrip selectedDate={date} onSelectDate={onChange} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  selector: { gap: SPACING.sm },
  pickerRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  // Seven 44 pt days need 308 pt, which is more than the narrowest sheet's padding leaves.
  strip: { minWidth: 308, width: '100%', alignSelf: 'center' },
  note: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  noteText: { flex: 1 },
});
