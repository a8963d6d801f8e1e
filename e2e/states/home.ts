import { expect } from '@playwright/test';

import type { ScreenStates } from './state';
import { completeWeek, createAccount, logHabitDays } from '../support/accounts';
import type { Account } from '../support/accounts';
import type { Device } from '../support/Device';
import { closeWeek } from '../support/devRoutes';
import { getHabitTile } from '../support/flows';
import { abortRequests, holdRequests } from '../support/interception';
import { setClock } from '../support/time';
import { createDelayedAccount, createRenderingAccount } from '../support/weekScenarios';

async function openHome(device: Device, account: Account) {
  await device.launchApp({ account, notificationPermission: 'granted' });
  await expect(getHabitTile(device, 'Water')).toBeVisible();
}

async function openPartialWeek(device: Device) {
  const account = await createAccount();
  await logHabitDays(account, 11);
  await setClock(device, account, 'thursdayMorning');
  await openHome(device, account);
  await expect(device.getByText('11/21')).toBeVisible();
}

async function openOnThursday(device: Device, account: Account) {
  await setClock(device, account, 'thursdayMorning');
  await openHome(device, account);
}

export const homeStates: ScreenStates = {
  async loading(device) {
    await holdRequests(device, '/me');
    await device.launchApp({ account: await createAccount({ hasConsent: false }) });
    return device.getByRole('progressbar', 'Loading');
  },

  async 'first-day'(device) {
    await openHome(device, await createAccount());
    return device.getByTranslation('home.firstLog');
  },

  async partial(device) {
    await openPartialWeek(device);
    return device.getByText('4 more logs');
  },

  async complete(device) {
    const account = await createAccount();
    await logHabitDays(account, 21);
    await setClock(device, account, 'sundayAfternoon');
    await openHome(device, account);
    return device.getByTranslation('home.complete');
  },

  async pending(device) {
    await openPartialWeek(device);
    await abortRequests(device, '/logs');
    await device.tapButton('Log 250 ml of water');
    return device.getButton('Water: 250 ml, Pending');
  },

  async 'rejected-entry'(device) {
    const account = await createAccount({ hasConsent: false });
    await openHome(device, account);
    await device.goOffline();
    await closeWeek(account.email);
    await device.tapButton('Log 250 ml of water');
    device.console.allowNetworkFailure('409');
    await device.goOnline();
    return device.getByTranslation('logEntry.rejection.weekClosed');
  },

  async offline(device) {
    await openPartialWeek(device);
    await expect(device.getByRole('img', 'Your photo, sharpening as you log')).toBeVisible();
    await device.goOffline();
    return device.getByTranslation('home.offline');
  },

  async 'portraits-off'(device) {
    await openHome(device, await createAccount({ hasConsent: false }));
    return device.getByRole('heading', 'Portraits off');
  },

  async 'no-photo'(device) {
    await openHome(device, await createAccount({ hasPhoto: false }));
    return device.getByTranslation('home.no_photo.title');
  },

  async rendering(device) {
    await openOnThursday(device, await createRenderingAccount(device));
    return device.getByTranslation('home.reveal.rendering');
  },

  async delayed(device) {
    await openOnThursday(device, await createDelayedAccount());
    return device.getByTranslation('home.reveal.delayed');
  },

  async 'new-reveal'(device) {
    const account = await createAccount();
    await completeWeek(account);
    await openOnThursday(device, account);
    return device.getByTranslation('home.reveal.unseen');
  },

  async 'sunday-banner'(device) {
    const account = await createAccount();
    await logHabitDays(account, 18);
    await setClock(device, account, 'sundayAfternoon');
    await device.launchApp({ account, notificationPermission: 'blocked' });
    return device.getByTranslation('home.sundayBanner');
  },

  async 'sunday-evening'(device) {
    const account = await createAccount();
    await setClock(device, account, 'sundayEvening');
    await completeWeek(account);
    await openHome(device, account);
    return device.getByTranslation('logEntry.sundayEvening');
  },
};
