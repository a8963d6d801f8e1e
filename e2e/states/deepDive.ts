import type { ScreenStates } from './state';
import { completeWeek, createAccount } from '../support/accounts';
import { getDemoAccount, getDemoWeekId } from '../support/demoAccounts';
import type { Device } from '../support/Device';

async function openDemoWeek(device: Device, plan: 'free' | 'pro') {
  const account = getDemoAccount(plan);
  const weekId = await getDemoWeekId(account, 'latest');
  await device.launchApp({ account, path: `/deep-dive/${weekId}` });
}

async function openFirstWeek(device: Device, habitDayCount: number) {
  const account = await createAccount({ hasConsent: false, plan: 'annual' });
  const week = await completeWeek(account, habitDayCount);
  await device.launchApp({ account, path: `/deep-dive/${week.id}` });
}

export const deepDiveStates: ScreenStates = {
  async full(device) {
    await openDemoWeek(device, 'pro');
    return device.getByTranslation('deepDive.moverLabel');
  },

  async 'first-week'(device) {
    await openFirstWeek(device, 18);
    return device.getByTranslation('deepDive.furthestLabel');
  },

  async 'habit-not-logged'(device) {
    await openFirstWeek(device, 2);
    return device.getByTranslation('deepDive.notLogged');
  },

  async locked(device) {
    await openDemoWeek(device, 'free');
    return device.getByTranslation('deepDive.lockedTitle');
  },
};
