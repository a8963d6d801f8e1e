/** The unsaved input of the Log Entry sheet. */

import type { HabitTargets, HabitType } from '@/lib/api/generated';
import { HABIT_TYPES } from '@/lib/habits';

export interface LogDraft {
  date: string;
  habitOrder: HabitType[];
  /** The habits to save: those that the user touched, and the one whose tile opened the sheet. */
  selectedHabits: HabitType[];
  /** A habit without text shows its suggested value. */
  texts: Partial<Record<HabitType, string>>;
}

const GLASS_ML = 250;

/** `habit` comes first, so that a small screen shows it without scrolling. */
export function createDraft(date: string, habit?: HabitType): LogDraft {
  const selectedHabits = habit ? [habit] : [];
  const habitOrder = [...new Set([...selectedHabits, ...HABIT_TYPES])];
  return { date, habitOrder, selectedHabits, texts: {} };
}

export function suggestValue(
  habit: HabitType,
  targets: HabitTargets,
  sleepValue: number | null,
): number {
  const suggestions = {
    sleep: sleepValue ?? targets.sleepHours,
    exercise: targets.exerciseMin,
    water: GLASS_ML,
  };
  return suggestions[habit];
}

export function setDraftText(draft: LogDraft, habit: HabitType, text: string): LogDraft {
  return {
    ...draft,
    selectedHabits: [...new Set([...draft.selectedHabits, habit])],
    texts: { ...draft.texts, [habit]: text },
  };
}

export function toggleDraftHabit(draft: LogDraft, habit: HabitType): LogDraft {
  const selectedHabits = draft.selectedHabits.includes(habit)
    ? draft.selectedHabits.filter((selectedHabit) => selectedHabit !== habit)
    : [...draft.selectedHabits, habit];
  return { ...draft, selectedHabits };
}

export function hasUnsavedInput(draft: LogDraft): boolean {
  return draft.selectedHabits.some((habit) => habit in draft.texts);
}
