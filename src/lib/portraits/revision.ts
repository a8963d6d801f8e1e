import type { HabitLog, HabitTargets, HabitType } from '@/lib/api/generated';
import { formatNumber } from '@/lib/format';
import { getTarget, HABIT_TYPES } from '@/lib/habits';
import { createDraft } from '@/lib/logs/draft';
import type { LogDraft } from '@/lib/logs/draft';
import { parseHabitValue } from '@/lib/logs/habitValue';
import type { NewLog } from '@/lib/logs/logActions';
import { listWeekDates } from '@/lib/weeks/calendar';

/** The unsaved input of the Revise sheet, by date. */
export type RevisionDraft = Partial<Record<string, LogDraft>>;
export interface IncompleteDay {
  date: string;
  emptyHabits: HabitType[];
}

export function listIncompleteDays(startDate: string, logs: HabitLog[]): IncompleteDay[] {
  return listWeekDates(startDate)
    .map((date) => ({
      date,
      emptyHabits: HABIT_TYPES.filter(
        (habit) => !logs.some((log) => log.date === date && log.type === habit),
      ),
    }))
    .filter((day) => day.emptyHabits.length > 0);
}

export function getDayDraft(draft: RevisionDraft, date: string): LogDraft {
  return draft[date] ?? createDraft(date);
}

/** A field stands for a whole day, so it suggests the daily target. */
export function getFieldText(dayDraft: LogDraft, habit: HabitType, targets: HabitTargets): string {
  return dayDraft.texts[habit] ?? formatNumber(getTarget(targets, habit));
}

/** Returns the selected habit-days that are still empty, or null if one has an invalid value. */
export function parseRevisionEntries(
  days: IncompleteDay[],
  draft: RevisionDraft,
  targets: HabitTargets,
): NewLog[] | null {
  const entries: NewLog[] = [];
  for (const { date, emptyHabits } of days) {
    const dayDraft = getDayDraft(draft, date);
    for (const type of emptyHabits.filter((habit) => dayDraft.selectedHabits.includes(habit))) {
      const { value } = parseHabitValue(type, getFieldText(dayDraft, type, targets));
      if (value === null) {
        return null;
      }
      entries.push({ date, type, value });
    }
  }
  return entries;
}
