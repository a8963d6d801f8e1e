import { translate } from '@/i18n';
import type { Week } from '@/lib/api/generated';
import { formatDate } from '@/lib/format';

export function formatWeekLabel(week: Week): string {
  return translate('reveal.weekOf', { date: formatDate(week.startDate, 'monthDay') });
}
