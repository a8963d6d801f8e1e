import { screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { pressButton } from '@/testing/actions';
import { buildWeek } from '@/testing/factories';
import { mockApi } from '@/testing/mockApi';
import { renderInApp } from '@/testing/render';

import { HistoryScreen } from './HistoryScreen';

const EARLIER_WEEK = buildWeek({ id: 'week-0', startDate: '2026-12-28', score: -0.4 });

async function renderHistory(items, nextCursor = null) {
  mockApi.onGet('/weeks').reply(200, { items, nextCursor });
  return renderInApp(<HistoryScreen />);
}

test('shows the empty state before the first week closes', async () => {
  await renderHistory([]);

  expect(await screen.findByText('Your Sundays collect here')).toBeOnTheScreen();
});

test.each([
  [{ drift: 'toward_worst' }, 'Toward Worst'],
  [{ loggedCount: 0, drift: null }, 'No data this week'],
  [{ status: 'skipped', skipReason: 'no_photo' }, 'Skipped'],
  [{ status: 'failed', isDelayed: true }, 'Delayed'],
  [{ status: 'rendering' }, 'On its way'],
])('labels a week with %j as "%s"', async (week, expectedLabel) => {
  await renderHistory([buildWeek(week)]);

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

test('a row opens the reveal of its week', async () => {
  await renderHistory([buildWeek()]);

  await userEvent.press(await screen.findByText('Jan 4 – 10'));

  expect(router.navigate).toHaveBeenCalledWith({
    pathname: '/reveal',
    params: { weekId: 'week-1' },
  });
});

test('a row loads the thumbnail instead of the full portrait', async () => {
  const { services } = await renderHistory([buildWeek()]);
  await screen.findByText('Jan 4 – 10');

  expect(services.fileCache.findFile.mock.calls).toEqual([['portrait-portrait-1-thumbnail.jpg']]);
});

test('the chart has a text alternative, oldest week first', async () => {
  await renderHistory([buildWeek(), EARLIER_WEEK]);

  expect(await screen.findByRole('img', { name: /-40, 10$/ })).toBeOnTheScreen();
});

test('loads the next page with the cursor', async () => {
  mockApi.onGet('/weeks?cursor=2027-01-04').reply(200, { items: [EARLIER_WEEK], nextCursor: null });
  await renderHistory([buildWeek()], '2027-01-04');

  await pressButton('Load earlier weeks');

  expect(await screen.findByText('Dec 28 – Jan 3')).toBeOnTheScreen();
});

test('Retry reloads after an error', async () => {
  mockApi.onGet('/weeks').replyOnce(400);
  await renderHistory([buildWeek()]);

  await pressButton('Retry');

  expect(await screen.findByText('Jan 4 – 10')).toBeOnTheScreen();
});
