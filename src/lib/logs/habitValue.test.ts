import { HABIT_TYPES } from '@/lib/habits';

import { parseHabitValue, stepHabitValue } from './habitValue';
import vectors from '../../../test-vectors.json';

describe.each(HABIT_TYPES)('the range of %s', (habit) => {
  test.each(vectors.valueRanges.filter(({ type }) => type === habit))(
    '$value has isValid $isValid',
    ({ value, isValid }) => {
      expect(parseHabitValue(habit, String(value)).error === null).toBe(isValid);
    },
  );
});

test.each([
  ['sleep', '7,5', 7.5],
  ['sleep', ' 7.5 ', 7.5],
  ['sleep', '7.', 7],
  ['sleep', '.5', 0.5],
  ['sleep', '٧٫٥', 7.5],
  ['water', '۲۵۰', 250],
  ['water', '２５０', 250],
  ['water', '1,500', 1500],
  ['water', '1.500', 1500],
  ['water', '1\u202f500', 1500],
  ['water', '\u200f١٬٥٠٠', 1500],
] as const)('%s text %j is %d', (habit, text, expected) => {
  expect(parseHabitValue(habit, text).value).toBe(expected);
});

test.each(['', '.', '-1', '1e1', '0x8', '7.5.1', '7 5', 'Infinity'])(
  'sleep text %j gets the range error',
  (text) => {
    expect(parseHabitValue('sleep', text).error).toBe('Enter between 0 and 16 hours.');
  },
);

test.each(['1.5', '1,50', '1.0', '0,500'])('water text %j gets the whole number error', (text) => {
  expect(parseHabitValue('water', text).error).toBe('Enter a whole number of millilitres.');
});

test('a value below minValue is invalid', () => {
  expect(parseHabitValue('exercise', '0', 1).error).toBe('Enter between 1 and 600 minutes.');
});

test.each([
  ['7.5', 1, 8],
  ['7.2', 1, 7.5],
  ['7.2', -1, 7],
  ['16', 1, 16],
  ['20', -1, 16],
  ['0', -1, 0],
  ['', 1, 0.5],
] as const)('sleep text %j stepped by %d is %d', (text, direction, expected) => {
  expect(stepHabitValue('sleep', text, direction)).toBe(expected);
});
