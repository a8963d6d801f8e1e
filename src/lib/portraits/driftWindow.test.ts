import { buildWeek } from '@/testing/factories';

import { selectDriftWindow } from './driftWindow';

const weeks = Array.from({ length: 15 }, (_, index) => buildWeek({ id: `${index}` }));

function selectIds(candidates: typeof weeks, id: string) {
  return selectDriftWindow(candidates, buildWeek({ id })).map((week) => week.id);
}

test('scrubbing to the oldest week of a window keeps the window', () => {
  expect(selectIds(weeks, '11')).toEqual(selectIds(weeks, '0'));
});

test('an older week has its own window, oldest first', () => {
  expect(selectIds(weeks, '13')).toEqual(['14', '13', '12']);
});

test('a week without a Prediction is omitted', () => {
  const skippedWeek = buildWeek({ id: 'skipped', predictionId: null });

  expect(selectIds([skippedWeek, ...weeks.slice(0, 2)], '0')).toEqual(['1', '0']);
});

test('a week outside the list is alone in its window', () => {
  expect(selectIds(weeks, 'unlisted')).toEqual(['unlisted']);
});
