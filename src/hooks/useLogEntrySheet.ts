import { createContext } from 'react';

import type { HabitType } from '@/lib/api/generated';

import { useRequiredContext } from './useRequiredContext';

export interface LogEntryRequest {
  /** Saved even if the user leaves its suggested value untouched. */
  habit?: HabitType;
  /** Defaults to the open week's `defaultDate`. */
  date?: string;
}

interface LogEntrySheetControls {
  openLogEntry: (request?: LogEntryRequest) => void;
}

export const LogEntrySheetContext = createContext<LogEntrySheetControls | null>(null);

export function useLogEntrySheet(): LogEntrySheetControls {
  return useRequiredContext(LogEntrySheetContext, 'LogEntrySheetContext');
}
