import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderInApp } from '@/testing/render';

import { WelcomeScreen } from './WelcomeScreen';

async function renderWelcome(endReason = null) {
  const { sessionStore } = await renderInApp(<WelcomeScreen />, { user: null });
  act(() => sessionStore.setState({ endReason }));
}

test('says that portraits are not medical advice', async () => {
  await renderWelcome();

  expect(screen.getByText(/not medical advice/)).toBeOnTheScreen();
});

test('opens sign-in', async () => {
  await renderWelcome();

  fireEvent.press(screen.getByRole('button', { name: 'Sign in with email' }));

  expect(router.navigate).toHaveBeenCalledWith('/sign-in');
});

test.each([
  ['expired', /You’ve been signed out/],
  ['accountDeleted', /Your account is deleted/],
])('explains a session that ended as %s', async (endReason, expectedMessage) => {
  await renderWelcome(endReason);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('shows no notice after the user signs out', async () => {
  await renderWelcome('signedOut');

  expect(screen.queryByText(/signed out/)).toBeNull();
});
