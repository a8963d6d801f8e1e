import { expect } from '@playwright/test';

import { getPortraitImage } from '@/lib/api/generated';

import {
  completeWeek,
  consumeFreeReveals,
  createAccount,
  createEmail,
  getLatestWeek,
  getUser,
  listLogs,
  listWeeks,
  logHabitDays,
  MODEL_ATTEMPT_COUNT,
  signIn,
} from './support/accounts';
import { closeWeek, failModelCalls, getCallCounts, setPlan } from './support/devRoutes';
import { API_URL } from './support/environment';
import { test } from './support/fixtures';
import {
  deleteAccount,
  expectTriptych,
  getHabitTile,
  getPortrait,
  launchOnTab,
  signInWithCode,
} from './support/flows';
import { getDisplayedImageSize } from './support/images';

test('check 1: logging 7 h of sleep in an empty app shows 7 h and 1/21', async ({ device }) => {
  await device.launchApp({ account: await createAccount() });
  await expect(device.getByRole('img', '0 of 21 logs this week, 0%')).toBeVisible();

  await getHabitTile(device, 'Sleep').click();
  await device.fillField('Sleep in hours', '7');
  await device.tapButton('Save');

  await expect(getHabitTile(device, 'Sleep')).toContainText('7 h');
  await expect(device.getByRole('img', '1 of 21 logs this week, 5%')).toHaveText('5%1/21');
});

test('check 2: with consent declined, the week is skipped and nothing is sent', async ({
  device,
  page,
}) => {
  const email = createEmail();
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  await device.launchApp();
  await signInWithCode(device, email);
  await device.tapDialogButton('Not now');
  await expect(device.getByRole('dialog')).toBeHidden();
  await device.tapButton('Not now');
  await expect(device.getByRole('heading', 'Portraits off')).toBeVisible();

  await closeWeek(email);

  await expect(device.getByText('Last week was skipped')).toBeVisible();
  expect(requestedUrls).not.toContain(`${API_URL}/photo`);
  expect(await getCallCounts(email)).toMatchObject({ modelCallCount: 0 });
});

test('check 3: a first reveal pushes, shows three portraits and uses one free reveal', async ({
  device,
  page,
}) => {
  const account = await createAccount();
  const deviceRegistration = page.waitForResponse(`${API_URL}/devices`);
  await device.launchApp({ account, notificationPermission: 'granted' });
  await deviceRegistration;

  await logHabitDays(account, 15);
  await closeWeek(account.email);

  await device.getByRole('alert', 'Notification').getByRole('button').first().click();
  await expect(device.getByRole('heading', 'You, in 1 year')).toBeVisible();
  await expectTriptych(device);
  expect(await getCallCounts(account.email)).toEqual({ modelCallCount: 3, pushCount: 1 });
  expect((await getUser(account)).entitlement.freeRevealsUsed).toBe(1);
});

test('check 4: after two free reveals, Worst and 5Y open the Paywall', async ({ device }) => {
  const account = await createAccount();
  await consumeFreeReveals(account);
  await completeWeek(account);
  await launchOnTab(device, account, 'reveal');
  const paywallTitle = device.getByRole('heading', 'See further ahead');

  await expect(getPortrait(device, 'Prediction')).toBeVisible();
  await expect(device.getButton('Best, unlock with Pro')).toBeVisible();
  await device.tapButton('Worst, unlock with Pro');
  await expect(paywallTitle).toBeVisible();

  await device.tapButton('Close');
  await expect(paywallTitle).toBeHidden();
  await device.getByRole('radio', '5 years, unlock with Pro').click();
  await expect(paywallTitle).toBeVisible();
});

test('check 5: 15 of 21 habit-days give a free user 768 px portraits', async ({ device }) => {
  const account = await createAccount();
  await completeWeek(account, 15);

  await launchOnTab(device, account, 'reveal');

  await expect(device.getByText('71% logged · Sharp')).toBeVisible();
  for (const variant of ['Worst', 'Prediction', 'Best'] as const) {
    await expect.poll(() => getDisplayedImageSize(getPortrait(device, variant))).toBe('768x768');
  }
});

test('check 6: revoking consent skips the next week and turns portraits off', async ({
  device,
}) => {
  const account = await createAccount();
  await launchOnTab(device, account, 'settings');

  await device.getByRole('switch', 'AI portraits').click();
  await device.tapButton('Turn off');
  await expect(device.getByRole('switch', 'AI portraits')).not.toBeChecked();
  await closeWeek(account.email);
  await device.openTab('Today');

  await expect(device.getByRole('heading', 'Portraits off')).toBeVisible();
  await expect(device.getByText('Last week was skipped')).toBeVisible();
  expect(await getCallCounts(account.email)).toMatchObject({ modelCallCount: 0 });
});

test('check 7: an offline water log is pending, then synced after reconnecting', async ({
  device,
}) => {
  const account = await createAccount();
  await device.launchApp({ account });
  const waterTile = getHabitTile(device, 'Water');
  await expect(waterTile).toBeVisible();
  await device.goOffline();

  await waterTile.click();
  await device.fillField('Water in millilitres', '500');
  await device.tapButton('Save');
  await expect(waterTile).toHaveAccessibleName('Water: 500 ml, Pending');
  await expect(device.getByRole('dialog')).toBeHidden();
  expect(await listLogs(account)).toEqual([]);

  await device.goOnline();
  await waterTile.click();
  await expect(device.getByText('Synced')).toBeVisible();
  expect(await listLogs(account)).toMatchObject([{ type: 'water', value: 500 }]);
});

test('check 8: when a monthly plan lapses, 5Y and 10Y lock and logging still works', async ({
  device,
}) => {
  const account = await createAccount({ plan: 'monthly' });
  await completeWeek(account);
  await launchOnTab(device, account, 'reveal');
  await device.getByRole('radio', '10 years').click();
  await expectTriptych(device);

  await setPlan(account.email, null);
  await device.restartApp();

  await expect(device.getByRole('radio', '5 years, unlock with Pro')).toBeVisible();
  await expect(device.getByRole('radio', '10 years, unlock with Pro')).toBeVisible();
  await device.openTab('Today');
  await device.tapButton('Log 250 ml of water');
  await expect(getHabitTile(device, 'Water')).toHaveAccessibleName('Water: 250 ml, of 2,000 ml');
});

test('check 9: four model errors show Retry and use no free reveal', async ({ device }) => {
  const account = await createAccount();
  await failModelCalls(account.email, MODEL_ATTEMPT_COUNT);
  await launchOnTab(device, account, 'reveal');
  await expect(device.getByText('Your first reveal is in')).toBeVisible();

  await closeWeek(account.email);

  await expect(device.getByRole('heading', 'Portrait delayed')).toBeVisible();
  await expect(device.getButton('Retry')).toBeEnabled();
  expect(await getLatestWeek(account)).toMatchObject({ status: 'failed' });
  expect(await getCallCounts(account.email)).toMatchObject({ modelCallCount: 4 });
  expect((await getUser(account)).entitlement.freeRevealsUsed).toBe(0);
});

test('check 10: 20 h of sleep shows an inline error and disables Save', async ({ device }) => {
  await device.launchApp({ account: await createAccount() });
  await getHabitTile(device, 'Sleep').click();

  await device.fillField('Sleep in hours', '20');

  await expect(device.getByRole('alert')).toHaveText('Enter between 0 and 16 hours.');
  await expect(device.getButton('Save')).toBeDisabled();
});

test('check 11: after account deletion, signing in again starts empty', async ({ device }) => {
  const account = await createAccount();
  const { predictionId } = await completeWeek(account);
  await launchOnTab(device, account, 'settings');

  await deleteAccount(device);
  await expect(device.getByText('Your account is deleted')).toBeVisible();
  await signInWithCode(device, account.email);

  await expect(device.getByRole('heading', 'Turn on AI portraits?')).toBeVisible();
  const newAccount = await signIn(account.email);
  expect((await getUser(newAccount)).photo).toBeNull();
  expect(await listLogs(newAccount)).toEqual([]);
  expect(await listWeeks(newAccount)).toEqual([]);
  await expect(
    getPortraitImage({ client: newAccount.client, path: { portrait_id: String(predictionId) } }),
  ).rejects.toMatchObject({ status: 404 });
});
