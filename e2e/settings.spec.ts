import { expect } from '@playwright/test';

import { createAccount, getUser, logHabitDays } from './support/accounts';
import { test } from './support/fixtures';
import { launchOnTab, uploadPhoto } from './support/flows';
import { createFacelessPhoto } from './support/images';

test('the export is a CSV file with a row per log', async ({ device }) => {
  const account = await createAccount({ hasConsent: false });
  await logHabitDays(account, 3);
  const { startDate } = (await getUser(account)).currentWeek;
  await launchOnTab(device, account, 'settings');

  const file = await device.shareFile('Export logs, CSV');

  const rows = file.toString().trim().split('\r\n');
  const [header, ...logs] = rows.map((row) => row.split(',').slice(0, 4).join(','));
  expect(header).toBe('date,habit,value,unit');
  expect(logs.sort()).toEqual([
    `${startDate},exercise,30,min`,
    `${startDate},sleep,7.5,h`,
    `${startDate},water,1750,ml`,
  ]);
});

test('a replacement without a face keeps the previous photo', async ({ device, page }) => {
  const account = await createAccount();
  const { photo } = await getUser(account);
  await launchOnTab(device, account, 'settings');
  await device.tapButton(/^Baseline photo/);
  await device.tapButton('Replace photo');

  device.console.allowNetworkFailure('422');
  await uploadPhoto(device, await createFacelessPhoto(page));

  await expect(device.getByText('We couldn’t find a face')).toBeVisible();
  expect((await getUser(account)).photo).toEqual(photo);
});
