import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { HabitLog, WeekPortraits } from '@/lib/api/generated';
import { HABIT_TYPES } from '@/lib/habits';
import { listWeekDates } from '@/lib/weeks/calendar';
import { pressButton } from '@/testing/actions';
import { buildProUser, buildWeek } from '@/testing/factories';
import { mockApi } from '@/testing/mockApi';
import { renderReveal } from '@/testing/renderReveal';
import { mockWeeks } from '@/testing/revealApi';

const week = buildWeek();

/** Friday's sleep is empty, and Sunday's water is late. */
const logs: HabitLog[] = listWeekDates(week.startDate)
  .flatMap((date) =>
    HABIT_TYPES.map((type) => ({
      id: `${date}/${type}`,
      date,
      type,
      value: 10,
      isLate: date === '2027-01-10' && type === 'water',
      isDeleted: false,
      createdAt: week.endsAt,
      updatedAt: week.endsAt,
    })),
  )
  .filter(({ id }) => id !== '2027-01-08/sleep');

async function renderProWeek(overrides: Partial<WeekPortraits> = {}) {
  mockWeeks([week], overrides);
  mockApi.onGet(/^\/logs/).reply(200, { items: logs });
  await renderReveal({ user: buildProUser() });
}

async function typeSleep(text: string) {
  await renderProWeek();
  await pressButton('Revise · 2 left');
  fireEvent.changeText(await screen.findByDisplayValue('8'), text);
}

test('the sheet lists late logs', async () => {
  await renderProWeek();

  await pressButton('Revise · 2 left');

  expect(await screen.findByText('Sunday: 10 ml of water')).toBeOnTheScreen();
});

test('only empty habit-days have a field', async () => {
  await renderProWeek();

  await pressButton('Revise · 2 left');

  expect(await screen.findByRole('checkbox')).toHaveTextContent(/Sleep.*Friday/);
});

test('a filled habit-day travels in the request', async () => {
  mockApi.onPost('/weeks/week-1/revisions').reply(204);
  await typeSleep('7,5');

  await pressButton('Add 1 log and revise');

  await waitFor(() => expect(screen.queryByText('Revise your week')).not.toBeOnTheScreen());
  expect(JSON.parse(mockApi.history.post[0]?.data).logs).toMatchObject([
    { date: '2027-01-08', type: 'sleep', value: 7.5 },
  ]);
});

test('an untouched suggestion is not sent', async () => {
  mockApi.onPost('/weeks/week-1/revisions').reply(204);
  await renderProWeek();
  await pressButton('Revise · 2 left');

  await pressButton('Revise portraits');

  await waitFor(() => expect(mockApi.history.post[0]?.data).toBe('{"logs":[]}'));
});

test('an invalid value disables the request', async () => {
  await typeSleep('20');

  expect(screen.getByRole('button', { name: 'Revise portraits' })).toBeDisabled();
});

test('input survives closing the sheet', async () => {
  await typeSleep('6');

  await pressButton('Close');
  await pressButton('Revise · 2 left');

  expect(await screen.findByDisplayValue('6')).toBeOnTheScreen();
});

test('a refusal is shown in the sheet', async () => {
  mockApi.onPost('/weeks/week-1/revisions').reply(409, { code: 'revision_rendering' });
  await typeSleep('6');

  await pressButton('Add 1 log and revise');

  expect(await screen.findByRole('alert')).toHaveTextContent(/already on its way/);
});

test('the previous portraits stay while a revision renders', async () => {
  await renderProWeek({
    revisionStatus: 'rendering',
    horizons: [{ horizon: 1, status: 'rendering' }],
  });

  await screen.findByText(/New portraits are on their way/);

  expect(screen.getByRole('button', { name: 'Best portrait' })).toBeOnTheScreen();
});

test('a failed revision says that it was not counted', async () => {
  await renderProWeek({ revisionStatus: 'failed' });

  expect(await screen.findByText(/wasn’t counted/)).toBeOnTheScreen();
});

test('with no revisions left, the sheet says so', async () => {
  await renderProWeek({ revisionStatus: 'exhausted', remainingRevisionCount: 0 });

  await pressButton('Revise · 0 left');

  expect(screen.getByText('No revisions left')).toBeOnTheScreen();
});
