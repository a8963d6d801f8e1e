import { translate } from '@/i18n';
import type { DeepDive, HabitBreakdown, HabitType } from '@/lib/api/generated';
import { formatHabitValue } from '@/lib/habits';

interface Insight {
  label: string;
  headline: string;
  detail: string;
}

/** Rounds to a tenth of an hour for sleep, and to whole units otherwise. */
export function formatAverage(habit: HabitType, value: number): string {
  return formatHabitValue(habit, Number(value.toFixed(habit === 'sleep' ? 1 : 0)));
}

function describeAgainstTarget({ type, actual, target }: HabitBreakdown): string {
  if (actual === null) {
    return translate('deepDive.missing');
  }
  return translate('deepDive.againstTarget', {
    value: formatAverage(type, actual),
    target: formatHabitValue(type, target),
  });
}

function describeChange(breakdown: HabitBreakdown, isTowardBest: boolean): string {
  const { type, actual, previousActual } = breakdown;
  // A changed target can move the ratio although the average stood still or went the other way.
  if (
    actual === null ||
    previousActual === null ||
    Math.sign(actual - previousActual) !== (isTowardBest ? 1 : -1)
  ) {
    return describeAgainstTarget(breakdown);
  }
  return translate(isTowardBest ? 'deepDive.risen' : 'deepDive.fallen', {
    value: formatAverage(type, actual),
    previous: formatAverage(type, previousActual),
  });
}

function describeRatio(ratio: number, habit: string): string {
  if (ratio === 0) {
    return translate('deepDive.onTarget');
  }
  return translate(ratio > 0 ? 'deepDive.aboveTarget' : 'deepDive.belowTarget', { habit });
}

/** Puts the habit that contributed most into words. */
export function buildInsight({ drift, topHabit, habits }: DeepDive): Insight {
  const breakdown = habits.find(({ type }) => type === topHabit);
  if (!breakdown) {
    return {
      label: translate('deepDive.noDataLabel'),
      headline: translate('drift.noData'),
      detail: translate('deepDive.noDataMessage'),
    };
  }
  const habit = translate(`habits.${breakdown.type}.name`);
  if (drift === null || drift === 'steady') {
    return {
      label: translate('deepDive.furthestLabel'),
      headline: describeRatio(breakdown.ratio, habit),
      detail: describeAgainstTarget(breakdown),
    };
  }
  return {
    label: translate('deepDive.moverLabel'),
    headline: translate(`deepDive.${drift}`, { habit }),
    detail: describeChange(breakdown, drift === 'toward_best'),
  };
}
