import { expect } from '@playwright/test';

import { deleteSession } from '@/lib/api/generated';

import type { ScreenStates } from './state';
import { createAccount, createEmail } from '../support/accounts';
import type { Device } from '../support/Device';
import { getSignInCode } from '../support/devRoutes';
import { requestCode } from '../support/flows';
import { holdRequests, rejectRequests } from '../support/interception';

const MAX_CODE_ATTEMPT_COUNT = 5;

async function openEmailForm(device: Device) {
  await device.launchApp();
  await device.tapButton('Sign in with email');
}

async function openCodeForm(device: Device) {
  const email = createEmail();
  await device.launchApp();
  await requestCode(device, email);
  await expect(device.getByTranslation('signIn.code.title')).toBeVisible();
  return email;
}

async function enterWrongCode(device: Device, email: string) {
  device.console.allowNetworkFailure('/auth/verify');
  const wrongCode = (await getSignInCode(email)) === '111111' ? '222222' : '111111';
  const response = device.page.waitForResponse('**/auth/verify');
  await device.fillField('Six-digit code', wrongCode);
  await response;
  await expect(device.getByRole('textbox', 'Six-digit code')).toBeEmpty();
}

export const signInStates: ScreenStates = {
  async welcome(device) {
    await device.launchApp();
    return device.getByTranslation('welcome.title');
  },

  async email(device) {
    await openEmailForm(device);
    return device.getByTranslation('signIn.email.title');
  },

  async 'invalid-email'(device) {
    await device.launchApp();
    await requestCode(device, 'user@example');
    return device.getByTranslation('signIn.errors.invalidEmail');
  },

  async sending(device) {
    await holdRequests(device, '/auth/code');
    await device.launchApp();
    await requestCode(device, createEmail());
    return device.getButton('Sending…');
  },

  async code(device) {
    await openCodeForm(device);
    await device.fillField('Six-digit code', '481');
    return device.getByTranslation('signIn.code.hint');
  },

  async 'wrong-code'(device) {
    await enterWrongCode(device, await openCodeForm(device));
    return device.getByTranslation('signIn.errors.invalidCode');
  },

  async 'expired-code'(device) {
    await rejectRequests(device, '/auth/verify', 400, 'expired_code');
    await enterWrongCode(device, await openCodeForm(device));
    return device.getByTranslation('signIn.errors.expiredCode');
  },

  async 'resend-countdown'(device) {
    await device.page.clock.install();
    await openCodeForm(device);
    await device.page.clock.fastForward('00:30');
    await device.tapButton('Send a new code');
    await expect(device.getByTranslation('signIn.code.resent')).toBeVisible();
    return device.getByText(/Resend in \d+ s/);
  },

  async 'too-many-attempts'(device) {
    const email = await openCodeForm(device);
    for (let attemptIndex = 0; attemptIndex <= MAX_CODE_ATTEMPT_COUNT; attemptIndex += 1) {
      await enterWrongCode(device, email);
    }
    return device.getByTranslation('signIn.errors.tooManyAttempts');
  },

  async offline(device) {
    await openEmailForm(device);
    await device.goOffline();
    return device.getByTranslation('signIn.offline');
  },

  async 'signed-out-by-401'(device) {
    const account = await createAccount({ hasConsent: false });
    await deleteSession({ client: account.client });
    device.console.allowNetworkFailure('401');
    await device.launchApp({ account });
    return device.getByTranslation('welcome.expired');
  },
};
