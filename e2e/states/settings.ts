import type { ScreenStates } from './state';
import { createAccount } from '../support/accounts';
import { getDemoAccount } from '../support/demoAccounts';
import type { Device } from '../support/Device';
import { setPlan } from '../support/devRoutes';
import { launchOnTab } from '../support/flows';
import { abortRequests } from '../support/interception';

async function openSettings(device: Device) {
  await launchOnTab(device, await createAccount(), 'settings');
}

export const settingsStates: ScreenStates = {
  async free(device) {
    await openSettings(device);
    return device.getByText('Free plan · 2 full reveals left');
  },

  async pro(device) {
    await launchOnTab(device, getDemoAccount('pro'), 'settings');
    return device.getByText('Morrow Pro · Annual');
  },

  async lapsed(device) {
    const account = await createAccount({ plan: 'monthly' });
    await setPlan(account.email, null);
    await launchOnTab(device, account, 'settings');
    return device.getByText('Pro ended on');
  },

  async 'target-editor'(device) {
    await openSettings(device);
    await device.tapButton('Sleep, 8 h');
    return device.getByRole('heading', 'Sleep target');
  },

  async reminder(device) {
    await openSettings(device);
    await device.tapButton('Daily reminder, Off');
    await device.getByRole('switch', 'Remind me to log').click();
    return device.getByTranslation('settings.reminders.weekdays');
  },

  async 'notifications-denied'(device) {
    const account = await createAccount();
    await device.launchApp({ account, path: '/settings', notificationPermission: 'blocked' });
    return device.getByTranslation('settings.reminders.blocked');
  },

  async 'revoke-confirmation'(device) {
    await openSettings(device);
    await device.getByRole('switch', 'AI portraits').click();
    return device.getByTranslation('settings.portraits.revokeTitle');
  },

  async photo(device) {
    await openSettings(device);
    await device.tapButton(/^Baseline photo/);
    return device.getByRole('img', 'Your baseline photo');
  },

  async 'delete-portraits'(device) {
    await openSettings(device);
    await device.tapButton('Delete portraits');
    return device.getByTranslation('settings.portraits.deleteTitle');
  },

  // Signing out asks first only while a log is unsynced.
  async 'sign-out'(device) {
    await abortRequests(device, '/logs');
    await device.launchApp({ account: await createAccount() });
    await device.tapButton('Log 250 ml of water');
    await device.openTab('Settings');
    await device.tapButton('Sign out');
    return device.getByTranslation('settings.signOut.unsyncedMessage');
  },

  async 'delete-account'(device) {
    await openSettings(device);
    await device.tapButton('Delete account');
    await device.fillField('Type DELETE to confirm', 'DELETE');
    return device.getButton('Delete my account');
  },
};
