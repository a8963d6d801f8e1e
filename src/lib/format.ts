import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import { getCalendars, getLocales } from 'expo-localization';

import { getWeekEndDate } from '@/lib/weeks/calendar';

const numberFormat = new Intl.NumberFormat(getLocales()[0].languageTag, {
  maximumFractionDigits: 2,
});

const DATE_PATTERNS = {
  weekdayInitial: 'EEEEE',
  weekday: 'EEEE',
  dayOfMonth: 'd',
  shortMonthDay: 'MMM d',
  monthDay: 'MMMM d',
  weekdayMonthDay: 'EEEE, MMMM d',
  full: 'MMM d, yyyy',
};

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** `date` is an ISO date, which is read as local, or an ISO timestamp. */
export function formatDate(date: string, style: keyof typeof DATE_PATTERNS): string {
  return format(parseISO(date), DATE_PATTERNS[style]);
}

export function formatTime(time: Date): string {
  return format(time, getCalendars()[0].uses24hourClock ? 'HH:mm' : 'h:mm a');
}

/** Returns "Jan 4 – 10", or "Dec 28 – Jan 3" across two months. */
export function formatWeekRange(startDate: string): string {
  const endDate = getWeekEndDate(startDate);
  const endStyle = isSameMonth(parseISO(startDate), parseISO(endDate))
    ? 'dayOfMonth'
    : 'shortMonthDay';
  return `${formatDate(startDate, 'shortMonthDay')} – ${formatDate(endDate, endStyle)}`;
}
