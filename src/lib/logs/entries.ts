/** What screens show of a `LogState`. */

import { translate } from '@/i18n';
import type { HabitType } from '@/lib/api/generated';
import { formatHabitValue } from '@/lib/habits';

import type { LogState, LogVersion, RejectedWrite } from './logState';

export interface LogEntry extends LogVersion {
  syncState: 'pending' | 'synced';
}

/** With `isDeleted`, it is a refused deletion, which can be discarded but not moved. */
export interface RejectedEntry extends RejectedWrite {
  syncState: 'rejected';
}

/** Null where the habit is not logged; 0 counts as logged. */
export type DailyTotals = Record<HabitType, number | null>;

/** Returns the entries that count, oldest first. */
export function listEntries({ synced, pending }: LogState): LogEntry[] {
  return Object.entries({ ...synced, ...pending })
    .filter(([, version]) => !version.isDeleted)
    .map(([key, version]): LogEntry => {
      return { ...version, syncState: key in pending ? 'pending' : 'synced' };
    })
    .sort(
      (first, second) =>
        first.date.localeCompare(second.date) ||
        Date.parse(first.updatedAt) - Date.parse(second.updatedAt),
    );
}

export function listRejectedEntries(state: LogState): RejectedEntry[] {
  return Object.values(state.rejected).map((write) => ({ ...write, syncState: 'rejected' }));
}

export function computeDailyTotals(entries: LogEntry[], date: string): DailyTotals {
  const totals: DailyTotals = { sleep: null, exercise: null, water: null };
  for (const entry of entries) {
    if (entry.date === date) {
      totals[entry.type] = (totals[entry.type] ?? 0) + entry.value;
    }
  }
  return totals;
}

export function countLoggedHabitDays(entries: LogEntry[], dates: string[]): number {
  const habitDays = entries
    .filter((entry) => dates.includes(entry.date))
    .map((entry) => `${entry.type}/${entry.date}`);
  return new Set(habitDays).size;
}

export function describeRejection(entry: RejectedEntry): string {
  return translate(`logEntry.rejection.${entry.isDeleted ? 'deletion' : entry.reason}`);
}

export function isRestDay({ type, value }: Pick<LogVersion, 'type' | 'value'>): boolean {
  return type === 'exercise' && value === 0;
}

/** Returns a phrase such as "250 ml of water". */
export function describeLog({ type, value }: Pick<LogVersion, 'type' | 'value'>): string {
  if (isRestDay({ type, value })) {
    return translate('logEntry.restDayAmount');
  }
  return translate(`logEntry.amount.${type}`, { amount: formatHabitValue(type, value) });
}
