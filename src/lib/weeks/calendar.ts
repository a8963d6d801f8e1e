import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

export const DAYS_PER_WEEK = 7;

/** Returns the ISO date of `instant` in the device's timezone, never in UTC. */
export function toLocalDate(instant: Date): string {
  return formatISO(instant, { representation: 'date' });
}

export function addDaysToDate(date: string, dayCount: number): string {
  return toLocalDate(addDays(parseISO(date), dayCount));
}

export function listWeekDates(startDate: string): string[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDaysToDate(startDate, index));
}
