import type { ScreenStates } from './state';
import { createAccount } from '../support/accounts';
import type { Account } from '../support/accounts';
import { getDemoAccount } from '../support/demoAccounts';
import type { Device } from '../support/Device';
import { checkOut } from '../support/flows';
import { holdRequests } from '../support/interception';

const FAKE_STORE_KEY = 'dev/fakeStore';

async function openPaywall(device: Device, account: Account = getDemoAccount('free')) {
  await device.launchApp({ account, path: '/paywall' });
}

export const paywallStates: ScreenStates = {
  async loading(device) {
    // The fake store makes no request that could be held, so its storage read never resolves.
    await device.page.addInitScript((storeKey) => {
      const getItem = localStorage.getItem.bind(localStorage);
      Object.assign(Storage.prototype, {
        getItem: (key: string) => (key === storeKey ? new Promise(() => {}) : getItem(key)),
      });
    }, FAKE_STORE_KEY);
    await openPaywall(device);
    return device.getByRole('progressbar', 'Loading plans');
  },

  async plans(device) {
    await openPaywall(device);
    return device.getByRole('radiogroup', 'Choose a plan');
  },

  async 'store-unavailable'(device) {
    await openPaywall(device);
    await checkOut(device, 'Fail, and fail to load prices once');
    await device.getByTranslation('paywall.problems.failed').waitFor();
    await device.restartApp();
    return device.getByTranslation('paywall.unavailableTitle');
  },

  async purchasing(device) {
    await holdRequests(device, '/purchases');
    await openPaywall(device, await createAccount());
    await checkOut(device, 'Buy');
    return device.getButton('Confirming your purchase');
  },

  async 'pending-approval'(device) {
    await openPaywall(device);
    await checkOut(device, 'Stay pending');
    return device.getByTranslation('paywall.problems.pending');
  },

  async cancelled(device) {
    await openPaywall(device);
    await checkOut(device, 'Cancel');
    return device.getByTranslation('paywall.problems.cancelled');
  },

  async failed(device) {
    await openPaywall(device);
    await checkOut(device, 'Decline the payment');
    return device.getByTranslation('paywall.problems.failed');
  },

  async 'nothing-to-restore'(device) {
    await openPaywall(device);
    await device.tapButton('Restore purchases');
    return device.getByTranslation('paywall.problems.nothingToRestore');
  },

  async 'already-pro'(device) {
    await openPaywall(device, getDemoAccount('pro'));
    return device.getByTranslation('paywall.proTitle');
  },

  async 'portraits-off'(device) {
    await openPaywall(device, await createAccount({ hasConsent: false }));
    return device.getByTranslation('paywall.portraitsOff');
  },
};
