import { expect } from '@playwright/test';

import { completeWeek, createAccount, getUser } from './support/accounts';
import { test } from './support/fixtures';
import { checkOut, deleteAccount, expectTriptych, launchOnTab } from './support/flows';

test('a purchase returns to Reveal with the 5Y portraits unlocked', async ({ device }) => {
  const account = await createAccount();
  await completeWeek(account);
  await launchOnTab(device, account, 'reveal');
  await device.getByRole('radio', '5 years, unlock with Pro').click();

  await device.getByRole('radio', /^Monthly/).click();
  await checkOut(device, 'Buy');

  await device.getByRole('radio', '5 years').click();
  await expect(device.getByRole('heading', 'You, in 5 years')).toBeVisible();
  await expectTriptych(device);
  expect((await getUser(account)).entitlement).toMatchObject({ isPro: true, plan: 'monthly' });
});

test('a cancelled purchase changes nothing and says so', async ({ device }) => {
  const account = await createAccount();
  await device.launchApp({ account, path: '/paywall' });

  await checkOut(device, 'Cancel');

  await expect(device.getByText('Purchase cancelled. You weren’t charged.')).toBeVisible();
  expect((await getUser(account)).entitlement.isPro).toBe(false);
});

test('Restore moves a deleted account’s purchase to a new account', async ({ device }) => {
  await launchOnTab(device, await createAccount(), 'settings');
  await device.tapButton(/^Free plan/);
  await device.getByRole('radio', /^Lifetime/).click();
  await checkOut(device, 'Buy');
  await deleteAccount(device);
  await expect(device.getByText('Your account is deleted')).toBeVisible();
  await launchOnTab(device, await createAccount(), 'settings');

  await device.tapButton(/^Free plan/);
  await device.tapButton('Restore purchases');

  await expect(device.getByText('Morrow Pro · Lifetime')).toBeVisible();
});
