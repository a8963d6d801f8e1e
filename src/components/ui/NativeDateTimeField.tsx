import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { DateTimePickerEvent } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { formatDate, formatTime } from '@/lib/format';
import type { DateTimeFieldProps } from '@/lib/services';

import { Button } from './Button';

/** iOS shows its compact picker in place; Android opens its picker as a dialog. */
export function NativeDateTimeField({
  label,
  onChange,
  ...pickerProps
}: DateTimeFieldProps): ReactElement {
  function handleChange(event: DateTimePickerEvent, selectedValue?: Date): void {
    if (event.type === 'set' && selectedValue) {
      onChange(selectedValue);
    }
  }

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        accessibilityLabel={label}
        onChange={handleChange}
      />
    );
  }
  const { mode, value } = pickerProps;
  return (
    <Button
      variant="secondary"
      isCompact
      label={mode === 'time' ? formatTime(value) : formatDate(value.toISOString(), 'shortMonthDay')}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, onChange: handleChange })}
    />
  );
}
