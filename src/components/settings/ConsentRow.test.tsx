import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { pressButton } from '@/testing/actions';
import { buildUser } from '@/testing/factories';
import { mockApi } from '@/testing/mockApi';
import { renderInApp } from '@/testing/render';

import { ConsentRow } from './ConsentRow';

const revokedConsent = { ...buildUser().consent, aiPortraitGranted: false };

async function toggleAndAnswer(buttonName, user = buildUser()) {
  await renderInApp(<ConsentRow />, { user });
  await userEvent.press(await screen.findByRole('switch', { name: 'AI portraits' }));
  await pressButton(buttonName);
}

test('revokes consent after confirmation', async () => {
  mockApi
    .onPut('/consent', { aiPortraitGranted: false })
    .reply(200, buildUser({ consent: revokedConsent }));

  await toggleAndAnswer('Turn off');

  expect(await screen.findByRole('switch', { checked: false })).toBeOnTheScreen();
});

test('cancelling sends nothing', async () => {
  await toggleAndAnswer('Cancel');

  expect(mockApi.history.put).toEqual([]);
});

test('a failed revocation shows the error and leaves the switch on', async () => {
  mockApi.onPut('/consent').networkError();

  await toggleAndAnswer('Turn off');

  expect(await screen.findByText(/can’t reach Morrow/)).toBeOnTheScreen();
  expect(screen.getByRole('switch')).toBeChecked();
});

test('accepting the consent sheet leads to the photo step', async () => {
  mockApi.onPut('/consent').reply(200, buildUser({ photo: null }));

  await toggleAndAnswer('Accept', buildUser({ consent: revokedConsent, photo: null }));

  await waitFor(() => expect(router.push).toHaveBeenCalledWith('/photo'));
});
