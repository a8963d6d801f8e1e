import { useMemo } from 'react';
import { useStore } from 'zustand';

import {
  computeDailyTotals,
  countLoggedHabitDays,
  listEntries,
  listRejectedEntries,
} from '@/lib/logs/entries';
import type { DailyTotals, LogEntry, RejectedEntry } from '@/lib/logs/entries';

import { useLogEngine } from './useLogEngine';
import { useOpenWeek } from './useOpenWeek';

interface WeekLogs {
  /** Pending and synced entries from the open week's start on, oldest first. */
  entries: LogEntry[];
  /** Of any week. They count toward nothing until the user moves them. */
  rejectedEntries: RejectedEntry[];
  getDailyTotals: (date: string) => DailyTotals;
  /** The open week's logged habit-days, out of 21. */
  loggedCount: number;
  /** Unsent writes of any week, deletions included. */
  pendingCount: number;
  /** The latest sleep value of this week or the previous one. */
  lastSleepValue: number | null;
}

export function useWeekLogs(): WeekLogs {
  const state = useStore(useLogEngine().store);
  const { startDate, dates } = useOpenWeek();

  return useMemo(() => {
    const entries = listEntries(state);
    return {
      entries: entries.filter((entry) => entry.date >= startDate),
      rejectedEntries: listRejectedEntries(state),
      getDailyTotals: (date) => computeDailyTotals(entries, date),
      loggedCount: countLoggedHabitDays(entries, dates),
      pendingCount: Object.keys(state.pending).length,
      lastSleepValue: entries.findLast((entry) => entry.type === 'sleep')?.value ?? null,
    };
  }, [state, startDate, dates]);
}
