import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { pressButton } from '@/testing/actions';
import { buildUser } from '@/testing/factories';
import { mockApi } from '@/testing/mockApi';
import { renderInApp } from '@/testing/render';

import { PhotoRow } from './PhotoRow';

const revokedConsent = { ...buildUser().consent, aiPortraitGranted: false };

async function pressRow(user = buildUser()) {
  await renderInApp(<PhotoRow />, { user });
  await pressButton(/Baseline photo/);
}

test('Replace opens the photo step', async () => {
  await pressRow();

  await pressButton('Replace photo');

  expect(router.push).toHaveBeenCalledWith('/photo');
});

test('deletes the photo after confirmation', async () => {
  await pressRow();
  mockApi.onDelete('/photo').reply(204);
  mockApi.onGet('/me').reply(200, buildUser({ photo: null }));

  await pressButton('Delete photo');
  await pressButton('Delete');

  expect(await screen.findByRole('button', { name: 'Baseline photo, Add' })).toBeOnTheScreen();
});

test('Replace without consent asks for consent first', async () => {
  await pressRow(buildUser({ consent: revokedConsent }));

  await pressButton('Replace photo');

  expect(screen.getByText('Turn on AI portraits?')).toBeOnTheScreen();
  expect(router.push).not.toHaveBeenCalled();
});

test('Replace opens the photo step once consent is granted', async () => {
  await pressRow(buildUser({ consent: revokedConsent }));
  mockApi.onPut('/consent').reply(200, buildUser());
  await pressButton('Replace photo');

  await pressButton('Accept');

  await waitFor(() => expect(router.push).toHaveBeenCalledWith('/photo'));
});

test('adding a photo without consent asks for consent first', async () => {
  await pressRow(buildUser({ consent: revokedConsent, photo: null }));

  expect(screen.getByText('Turn on AI portraits?')).toBeOnTheScreen();
  expect(router.push).not.toHaveBeenCalled();
});
