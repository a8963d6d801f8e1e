/** Parsing and stepping of the values that people type for a habit. */

import { translate } from '@/i18n';
import type { HabitType } from '@/lib/api/generated';
import { formatNumber } from '@/lib/format';
import { HABIT_RULES } from '@/lib/habits';

type ParsedValue = { value: number; error: null } | { value: null; error: string };

/** Arabic, Persian, Devanagari, Bengali, Thai, Myanmar and fullwidth digits follow these. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040, 0xff10];
const DIGIT_COUNT = 10;
const COMMA_PATTERN = /[,٫]/g;
const GROUP_SEPARATOR_PATTERN = /[٬'’\s]/g;
const DIRECTION_MARK_PATTERN = /[\u061c\u200e\u200f]/g;
const DECIMAL_PATTERN = /^(\d+\.?\d*|\.\d+)$/;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([. ]\d{3})+$/;

function toAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find(
    (start) => start <= codePoint && codePoint < start + DIGIT_COUNT,
  );
  return zero === undefined ? character : String(codePoint - zero);
}

/** Returns `text` with ASCII digits, a point for a comma, and a space for a group separator. */
function normalizeNumberText(text: string): string {
  return Array.from(text.replace(DIRECTION_MARK_PATTERN, '').trim(), toAsciiDigit)
    .join('')
    .replace(COMMA_PATTERN, '.')
    .replace(GROUP_SEPARATOR_PATTERN, ' ');
}

export function allowsFraction(habit: HabitType): boolean {
  return !Number.isInteger(HABIT_RULES[habit].step);
}

/**
 * Keypads and locales disagree on separators, so the habit decides: in hours a point or comma
 * marks a fraction, and in minutes or millilitres it groups thousands.
 */
function toDecimalText(habit: HabitType, text: string): string {
  const normalized = normalizeNumberText(text);
  const isGrouped = !allowsFraction(habit) && GROUPED_INTEGER_PATTERN.test(normalized);
  return isGrouped ? normalized.replace(/\D/g, '') : normalized;
}

/** `error` is the message to show beside the field. */
export function parseHabitValue(habit: HabitType, text: string, minValue = 0): ParsedValue {
  const { maxValue } = HABIT_RULES[habit];
  const unit = translate(`habits.${habit}.longUnit`);
  const decimalText = toDecimalText(habit, text);
  const value = Number(decimalText);

  if (!DECIMAL_PATTERN.test(decimalText) || value < minValue || value > maxValue) {
    const range = { min: formatNumber(minValue), max: formatNumber(maxValue), unit };
    return { value: null, error: translate('logEntry.rangeError', range) };
  }
  if (!allowsFraction(habit) && decimalText.includes('.')) {
    return { value: null, error: translate('logEntry.wholeNumberError', { unit }) };
  }
  return { value, error: null };
}

/** Returns the next multiple of the habit's step in `direction`, within the valid range. */
export function stepHabitValue(
  habit: HabitType,
  text: string,
  direction: 1 | -1,
  minValue = 0,
): number {
  const { step, maxValue } = HABIT_RULES[habit];
  const stepCount = (Number(toDecimalText(habit, text)) || 0) / step;
  const nextStepCount = direction === 1 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  return Math.min(Math.max(nextStepCount * step, minValue), maxValue);
}
