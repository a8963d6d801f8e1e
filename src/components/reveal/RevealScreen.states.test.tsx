import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { HorizonStatus } from '@/lib/api/generated';
import { pressButton, setOnline } from '@/testing/actions';
import { buildProUser, buildUser, buildWeek } from '@/testing/factories';
import { mockApi } from '@/testing/mockApi';
import { renderReveal } from '@/testing/renderReveal';
import { buildPortrait, mockWeeks } from '@/testing/revealApi';

const delayedWeek = buildWeek({ status: 'failed', isDelayed: true, predictionId: null });
const skippedWeek = buildWeek({ status: 'skipped', skipReason: 'no_photo', predictionId: null });

async function renderEmptyHorizon(status: HorizonStatus) {
  mockWeeks([buildWeek()], {
    items: [buildPortrait('week-1', 1, 'prediction')],
    horizons: [
      { horizon: 1, status: 'ready' },
      { horizon: 5, status },
    ],
  });
  await renderReveal({ user: buildProUser() });
  fireEvent.press(await screen.findByRole('radio', { name: '5 years' }));
}

test('an account without closed weeks sees a countdown', async () => {
  mockWeeks([]);
  await renderReveal();

  expect(await screen.findByText(/^Your first reveal is in \d/)).toBeOnTheScreen();
});

test('a failed week is on its way while automatic retries remain', async () => {
  mockWeeks([{ ...delayedWeek, isDelayed: false }]);
  await renderReveal();

  expect(await screen.findByText('Your portrait is on its way')).toBeOnTheScreen();
});

test('Retry puts a delayed week on its way', async () => {
  mockWeeks([delayedWeek]);
  mockApi.onPost('/weeks/week-1/renders', { horizon: 1 }).reply(() => {
    mockWeeks([{ ...delayedWeek, isDelayed: false }]);
    return [204];
  });
  await renderReveal();

  await pressButton('Retry');

  expect(await screen.findByText('Your portrait is on its way')).toBeOnTheScreen();
});

test.each([
  [409, 'no_consent', /Portraits are off/],
  [429, 'too_many_requests', /try again later/],
])('a Retry refused with %d %s says why', async (status, code, expectedMessage) => {
  mockWeeks([delayedWeek]);
  mockApi.onPost('/weeks/week-1/renders').reply(status, { code });
  await renderReveal();

  await pressButton('Retry');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a week skipped for its photo leads to the photo flow', async () => {
  mockWeeks([skippedWeek]);
  await renderReveal({ user: buildUser({ photo: null }) });

  await pressButton('Add a photo');

  expect(router.push).toHaveBeenCalledWith('/photo');
});

test('a skipped week whose cause is fixed says so', async () => {
  mockWeeks([skippedWeek]);
  await renderReveal();

  expect(await screen.findByText(/no photo to start from. You’re all set/)).toBeOnTheScreen();
});

test('a deleted week that is rendered again is on its way', async () => {
  mockWeeks([buildWeek({ predictionId: null })], {
    items: [],
    horizons: [{ horizon: 1, status: 'rendering' }],
  });
  await renderReveal();

  expect(await screen.findByText('Your portrait is on its way')).toBeOnTheScreen();
});

test.each([
  ['rendering', 'Your portrait is on its way'],
  ['delayed', 'Portrait delayed'],
  ['missing', 'Not created yet'],
] as const)('a %s horizon has its own message', async (status, expectedTitle) => {
  await renderEmptyHorizon(status);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('a missing triptych is requested for its horizon', async () => {
  mockApi.onPost('/weeks/week-1/renders').reply(204);
  await renderEmptyHorizon('missing');

  await pressButton('Create portraits');

  await waitFor(() => expect(mockApi.history.post[0]?.data).toBe('{"horizon":5}'));
});

test('an image that failed to download can be retried', async () => {
  mockWeeks([buildWeek()]);
  const findFile = jest.fn(async (): Promise<string | null> => null);
  const fileCache = {
    findFile,
    writeFile: jest.fn(),
    deleteFile: jest.fn(),
    deleteAllFiles: jest.fn(),
  };
  await renderReveal({ services: { fileCache } });
  await screen.findByText('That didn’t load');
  findFile.mockResolvedValue('file:///portrait.jpg');

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Prediction portrait' })).toBeOnTheScreen();
});

test('going offline shows a notice', async () => {
  mockWeeks([buildWeek()]);
  await renderReveal();
  await screen.findByRole('button', { name: 'Prediction portrait' });

  await setOnline(false);

  expect(screen.getByText('You’re offline. Showing saved portraits.')).toBeOnTheScreen();
});
