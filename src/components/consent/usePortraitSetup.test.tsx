import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { pressButton } from '@/testing/actions';
import { buildUser } from '@/testing/factories';
import { mockApi } from '@/testing/mockApi';
import { renderInApp } from '@/testing/render';

import { usePortraitSetup } from './usePortraitSetup';

const CONSENT_OFF = { ...buildUser().consent, aiPortraitGranted: false };

function SetupButton() {
  const { startSetup, consentSheet } = usePortraitSetup();
  return (
    <>
      <Button label="Start" onPress={startSetup} />
      {consentSheet}
    </>
  );
}

async function startSetupAs(user = buildUser({ consent: CONSENT_OFF, photo: null })) {
  await renderInApp(<SetupButton />, { user });
  await pressButton('Start');
}

test('the sheet names who receives the photo', async () => {
  await startSetupAs();

  expect(screen.getByText(/Example Model Host/)).toBeOnTheScreen();
});

test('the sheet lists every time that the photo is sent', async () => {
  await startSetupAs();

  expect(screen.getByText(/On Sunday.*when you upgrade.*when you ask/)).toBeOnTheScreen();
});

test('accepting saves the consent, then asks for the missing photo', async () => {
  mockApi.onPut('/consent', { aiPortraitGranted: true }).reply(200, buildUser({ photo: null }));
  await startSetupAs();

  await pressButton('Accept');

  await waitFor(() => expect(router.push).toHaveBeenCalledWith('/photo'));
});

test('accepting with a stored photo only closes the sheet', async () => {
  mockApi.onPut('/consent').reply(200, buildUser());
  await startSetupAs(buildUser({ consent: CONSENT_OFF }));

  await pressButton('Accept');

  await waitFor(() => expect(screen.queryByText('Turn on AI portraits?')).toBeNull());
  expect(router.push).not.toHaveBeenCalled();
});

test('a failed save is shown in the sheet', async () => {
  mockApi.onPut('/consent').networkError();
  await startSetupAs();

  await pressButton('Accept');

  expect(await screen.findByRole('alert')).toHaveTextContent(/can’t reach Morrow/);
});

test('Not now closes the sheet without a request', async () => {
  await startSetupAs();

  await pressButton('Not now');

  expect(screen.queryByText('Turn on AI portraits?')).toBeNull();
  expect(mockApi.history.put).toHaveLength(0);
});

test('with consent already granted, it opens the photo flow', async () => {
  await startSetupAs(buildUser({ photo: null }));

  expect(router.push).toHaveBeenCalledWith('/photo');
});
