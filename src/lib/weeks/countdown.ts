import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { translate } from '@/i18n';

/** Returns the two largest units that remain, such as "2d 10h"; never less than "1m". */
export function formatCountdown(endsAt: Date, now: Date): string {
  const totalMinutes = Math.max(differenceInMinutes(endsAt, now, { roundingMethod: 'ceil' }), 1);
  const days = Math.floor(totalMinutes / minutesInDay);
  const hours = Math.floor((totalMinutes % minutesInDay) / minutesInHour);
  const minutes = totalMinutes % minutesInHour;

  if (days > 0) {
    return translate('countdown.days', { days, hours });
  }
  return translate(hours > 0 ? 'countdown.hours' : 'countdown.minutes', { hours, minutes });
}
