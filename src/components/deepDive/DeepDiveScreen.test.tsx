import { screen } from '@testing-library/react-native';

import { buildProUser, buildUser } from '@/testing/factories';
import { mockApi } from '@/testing/mockApi';
import { renderInApp } from '@/testing/render';

import { DeepDiveScreen } from './DeepDiveScreen';

const EXERCISE = {
  type: 'exercise',
  dailyTotals: [60, 0, null, null, null, null, 178],
  actual: 34,
  previousActual: 12,
  target: 30,
  ratio: 34 / 30 - 1,
};

async function renderDeepDive({ drift = 'toward_best', habit = {}, user = buildProUser() } = {}) {
  mockApi.onGet('/weeks/week-1/deep-dive').reply(200, {
    weekId: 'week-1',
    startDate: '2027-01-04',
    drift,
    topHabit: 'exercise',
    habits: [{ ...EXERCISE, ...habit }],
  });
  await renderInApp(<DeepDiveScreen weekId="week-1" />, { user });
}

test('names the habit that contributed most to the drift', async () => {
  await renderDeepDive();

  expect(await screen.findByText('Exercise moved you toward Best')).toBeOnTheScreen();
});

test('compares the average with the previous week', async () => {
  await renderDeepDive();

  expect(await screen.findByText(/34 min a day, up from 12 min/)).toBeOnTheScreen();
});

test('compares with the target when only the target moved the ratio', async () => {
  await renderDeepDive({ habit: { previousActual: 40 } });

  expect(await screen.findByText(/against a target of 30 min/)).toBeOnTheScreen();
});

test('a first week names the habit furthest from its target', async () => {
  await renderDeepDive({ drift: null, habit: { previousActual: null } });

  expect(await screen.findByText('Exercise ran above your target')).toBeOnTheScreen();
});

test('a habit without entries shows "Not logged"', async () => {
  await renderDeepDive({ habit: { actual: null, dailyTotals: Array(7).fill(null), ratio: -1 } });

  expect(await screen.findByText('Not logged')).toBeOnTheScreen();
});

test('the text alternative runs from Monday to Sunday in an en-US locale', async () => {
  await renderDeepDive();

  const name = /Monday: 60 min. Tuesday: 0 min. Wednesday: Not logged.*Sunday: 178 min$/;
  expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
});

test('is locked for a free user', async () => {
  await renderDeepDive({ user: buildUser() });

  expect(await screen.findByRole('button', { name: 'See Pro plans' })).toBeOnTheScreen();
});
