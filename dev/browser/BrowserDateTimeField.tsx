import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import type { ReactElement } from 'react';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';
import type { DateTimeFieldProps } from '@/lib/services';

const INPUT_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDateTimeField({
  mode,
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimeFieldProps): ReactElement {
  const colors = useColors();
  const pattern = INPUT_PATTERNS[mode];
  return (
    <input
      type={mode}
      aria-label={label}
      value={format(value, pattern)}
      min={minimumDate && format(minimumDate, pattern)}
      max={maximumDate && format(maximumDate, pattern)}
      onChange={({ target }) => {
        if (target.value && target.validity.valid) {
          onChange(parse(target.value, pattern, value));
        }
      }}
      style={{
        height: MIN_TOUCH_SIZE,
        padding: `0 ${SPACING.sm}px`,
        border: 'none',
        borderRadius: RADIUS.chip,
        background: colors.inset,
        color: colors.onCard,
        colorScheme: 'light dark',
        font: '13px FigtreeBold',
      }}
    />
  );
}
