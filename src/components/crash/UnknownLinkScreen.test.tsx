import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildUser } from '@/testing/factories';
import { renderInApp } from '@/testing/render';

import { UnknownLinkScreen } from './UnknownLinkScreen';

test.each([
  ['signed in', '/', buildUser()],
  ['signed out', '/welcome', null],
])('%s, it leads to %s', async (_state, expectedPath, user) => {
  await renderInApp(<UnknownLinkScreen />, { user });

  fireEvent.press(await screen.findByRole('button', { name: 'Open Morrow' }));

  expect(router.dismissTo).toHaveBeenCalledWith(expectedPath);
});
