import { translate } from '@/i18n';
import type { HabitTargets, HabitType } from '@/lib/api/generated';
import { formatNumber } from '@/lib/format';

export const HABIT_TYPES: readonly HabitType[] = ['sleep', 'exercise', 'water'];

interface HabitRules {
  maxValue: number;
  step: number;
  targetField: keyof HabitTargets;
}

export const HABIT_RULES: Record<HabitType, HabitRules> = {
  sleep: { maxValue: 16, step: 0.5, targetField: 'sleepHours' },
  exercise: { maxValue: 600, step: 5, targetField: 'exerciseMin' },
  water: { maxValue: 6000, step: 50, targetField: 'waterMl' },
};

export function getTarget(targets: HabitTargets, habit: HabitType): number {
  return targets[HABIT_RULES[habit].targetField];
}

/** Returns the value with its short unit, such as "1,250 ml". */
export function formatHabitValue(habit: HabitType, value: number): string {
  return `${formatNumber(value)} ${translate(`habits.${habit}.unit`)}`;
}
