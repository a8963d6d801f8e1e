import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { min } from 'date-fns/min';
import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';

export const DAYS_PER_WEEK = 7;
const CLOSE_HOUR = 19;

/** Returns the ISO date of `instant` in the device's timezone, never in UTC. */
export function toLocalDate(instant: Date): string {
  return formatISO(instant, { representation: 'date' });
}

export function addDaysToDate(date: string, dayCount: number): string {
  return toLocalDate(addDays(parseISO(date), dayCount));
}

export function getWeekEndDate(startDate: string): string {
  return addDaysToDate(startDate, DAYS_PER_WEEK - 1);
}

export function listWeekDates(startDate: string): string[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDaysToDate(startDate, index));
}

export interface OpenWeek {
  startDate: string;
  /** An ISO timestamp. */
  endsAt: string;
  dates: string[];
  today: string;
  /** The date of a new log. It follows `dates` if a traveller's Monday precedes the close. */
  defaultDate: string;
  /** True from the close until the open week's Monday begins. */
  isSundayEvening: boolean;
}

function computeEndsAt(startDate: string): Date {
  return setHours(parseISO(getWeekEndDate(startDate)), CLOSE_HOUR);
}

/** Rolls the server's last known open week forward to `now`, in the device's timezone. */
export function computeOpenWeek(
  knownWeek: { startDate: string; endsAt: string },
  now: Date,
): OpenWeek {
  let startDate = knownWeek.startDate;
  let endsAt = new Date(knownWeek.endsAt);
  while (endsAt <= now) {
    startDate = addDaysToDate(startDate, DAYS_PER_WEEK);
    endsAt = computeEndsAt(startDate);
  }

  const today = toLocalDate(now);
  const isSundayEvening = today < startDate;
  return {
    startDate,
    endsAt: endsAt.toISOString(),
    dates: listWeekDates(startDate),
    today,
    defaultDate: isSundayEvening ? startDate : today,
    isSundayEvening,
  };
}

/** Returns the instant at which `week` is out of date: the next midnight or the close. */
export function computeNextRollover(week: OpenWeek): Date {
  return min([parseISO(addDaysToDate(week.today, 1)), week.endsAt]);
}
