import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';

import { translate } from '@/i18n';

import type { WeeklyReminder } from './reminders';

const SUNDAY = 1;
const MONDAY_TO_SATURDAY = [2, 3, 4, 5, 6, 7];
const TIME_PATTERN = 'HH:mm';
/** No timezone changes its offset on this date, so every wall-clock time exists once. */
const REFERENCE_DATE = { year: 2024, monthIndex: 0, day: 15 };

export const LAST_CALL_TIME = '18:00';

/** Returns a local date whose time of day is `reminderTime`, which is "HH:mm". */
export function parseReminderTime(reminderTime: string): Date {
  const { year, monthIndex, day } = REFERENCE_DATE;
  return parse(reminderTime, TIME_PATTERN, new Date(year, monthIndex, day));
}

export function toReminderTime(date: Date): string {
  return format(date, TIME_PATTERN);
}

function buildReminder(weekday: number, time: string, kind: 'daily' | 'sunday'): WeeklyReminder {
  const date = parseReminderTime(time);
  return {
    weekday,
    hour: date.getHours(),
    minute: date.getMinutes(),
    title: translate(`notifications.${kind}Title`),
    body: translate(`notifications.${kind}Body`),
  };
}

/** A null `reminderTime` turns every reminder off, Sunday's too. */
export function planReminders(reminderTime: string | null): WeeklyReminder[] {
  if (reminderTime === null) {
    return [];
  }
  return [
    ...MONDAY_TO_SATURDAY.map((weekday) => buildReminder(weekday, reminderTime, 'daily')),
    buildReminder(SUNDAY, LAST_CALL_TIME, 'sunday'),
  ];
}
