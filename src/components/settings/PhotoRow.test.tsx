import { screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildUser } from '@/testing/factories';
import { mockApi } from '@/testing/mockApi';
import { renderInApp } from '@/testing/render';

import { PhotoRow } from './PhotoRow';

const revokedConsent = { ...buildUser().consent, aiPortraitGranted: false };

async function pressRow(user = buildUser()) {
  await renderInApp(<PhotoRow />, { user });
  await userEvent.press(await screen.findByRole('button', { name: /Baseline photo/ }));
}

test('Replace opens the photo step', async () => {
  await pressRow();

  await userEvent.press(screen.getByRole('button', { name: 'Replace photo' }));

  expect(router.push).toHaveBeenCalledWith('/photo');
});

test('deletes the photo after confirmation', async () => {
  await pressRow();
  mockApi.onDelete('/photo').reply(204);
  mockApi.onGet('/me').reply(200, buildUser({ photo: null }));

  await userEvent.press(screen.getByRole('button', { name: 'Delete photo' }));
  await userEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(await screen.findByRole('button', { name: 'Baseline photo, Add' })).toBeOnTheScreen();
});

test('without consent the photo can be deleted but not replaced', async () => {
  await pressRow(buildUser({ consent: revokedConsent }));

  expect(screen.getByRole('button', { name: 'Delete photo' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Replace photo' })).toBeNull();
});

test('adding a photo without consent asks for consent first', async () => {
  await pressRow(buildUser({ consent: revokedConsent, photo: null }));

  expect(screen.getByText('Turn on AI portraits?')).toBeOnTheScreen();
  expect(router.push).not.toHaveBeenCalled();
});
