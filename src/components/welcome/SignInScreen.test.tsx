import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { advanceTime } from '@/testing/actions';
import { pressAndroidBack, testOnAndroid } from '@/testing/androidBack';
import { buildToken } from '@/testing/factories';
import { mockApi } from '@/testing/mockApi';
import { renderInApp } from '@/testing/render';

import { SignInScreen } from './SignInScreen';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

const TOKEN = buildToken('account-1');

function renderSignIn() {
  return renderInApp(<SignInScreen />, { user: null });
}

function submitEmail(text: string) {
  fireEvent.changeText(screen.getByLabelText('Email'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

function enterCode(text: string) {
  fireEvent.changeText(screen.getByLabelText('Six-digit code'), text);
}

async function renderCodeForm() {
  mockApi.onPost('/auth/code').reply(204);
  const { sessionStore } = await renderSignIn();
  submitEmail(' user@example.com ');
  await screen.findByText('Check your inbox');
  return sessionStore;
}

describe('email', () => {
  test('an invalid address is not sent', async () => {
    await renderSignIn();

    submitEmail('user@example');

    expect(screen.getByRole('alert')).toHaveTextContent(/doesn’t look like an email/);
    expect(mockApi.history.post).toHaveLength(0);
  });

  test.each([
    [422, 'invalid_fields', /doesn’t look like an email/],
    [429, 'too_many_requests', /a lot of codes/],
    [503, 'mail_unavailable', /couldn’t send the email/],
  ])('explains the response %i %s', async (status, code, expectedMessage) => {
    mockApi.onPost('/auth/code').reply(status, { code });
    await renderSignIn();

    submitEmail('user@example.com');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('says when the device is offline', async () => {
    onlineManager.setOnline(false);

    await renderSignIn();

    expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  });

  test.each([
    ['Terms', '/terms'],
    ['Privacy', '/privacy'],
  ])('links to %s', async (name, expectedUrl) => {
    await renderSignIn();

    fireEvent.press(screen.getByRole('link', { name }));

    expect(openBrowserAsync).toHaveBeenCalledWith(expectedUrl);
  });
});

describe('code', () => {
  test('a code pasted with spaces signs in', async () => {
    mockApi
      .onPost('/auth/verify', { email: 'user@example.com', code: '012345', timezone: 'UTC' })
      .reply(200, { token: TOKEN });
    const sessionStore = await renderCodeForm();

    enterCode(' 012 345 ');

    await waitFor(() => expect(sessionStore.getState().session?.token).toBe(TOKEN));
  });

  test('the field asks the system for one-time-code autofill', async () => {
    await renderCodeForm();

    expect(screen.getByLabelText('Six-digit code')).toHaveProp('autoComplete', 'one-time-code');
  });

  test('a wrong code is explained and cleared', async () => {
    mockApi.onPost('/auth/verify').reply(400, { code: 'invalid_code' });
    await renderCodeForm();

    enterCode('999999');

    expect(await screen.findByRole('alert')).toHaveTextContent(/isn’t right/);
    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
  });

  test.each([
    [400, 'expired_code', /has expired/],
    [429, 'too_many_attempts', /Too many tries/],
  ])(
    'offers a new code at once after the response %i %s',
    async (status, code, expectedMessage) => {
      mockApi.onPost('/auth/verify').reply(status, { code });
      await renderCodeForm();

      enterCode('999999');

      expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
      expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
    },
  );

  test('the code can be sent again after a network error', async () => {
    mockApi.onPost('/auth/verify').networkErrorOnce();
    mockApi.onPost('/auth/verify').replyOnce(200, { token: TOKEN });
    const sessionStore = await renderCodeForm();
    enterCode('012345');
    await screen.findByRole('alert');

    fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

    await waitFor(() => expect(sessionStore.getState().session?.token).toBe(TOKEN));
  });

  test('a new code is unavailable during the countdown', async () => {
    await renderCodeForm();

    await advanceTime(10_000);

    expect(screen.getByText('Resend in 20 s')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
  });

  test('a new code restarts the countdown', async () => {
    await renderCodeForm();
    await advanceTime(30_000);

    fireEvent.press(screen.getByRole('button', { name: 'Send a new code' }));

    expect(await screen.findByText('Resend in 30 s')).toBeOnTheScreen();
    expect(mockApi.history.post).toHaveLength(2);
  });

  test('the address can be corrected', async () => {
    await renderCodeForm();

    fireEvent.press(screen.getByRole('button', { name: 'Use a different email' }));

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('user@example.com');
  });

  testOnAndroid('the back button returns to the address', async () => {
    await renderCodeForm();

    pressAndroidBack();

    expect(screen.getByLabelText('Email')).toBeOnTheScreen();
  });
});
