import { expect } from '@playwright/test';

import { completeWeek, createAccount, listLogs, signIn } from './support/accounts';
import type { Device } from './support/Device';
import { test } from './support/fixtures';
import { expectTriptych, getHabitTile } from './support/flows';

/** The query cache is written to storage after a delay. */
async function waitForStoredText({ page }: Device, text: string) {
  await expect.poll(() => page.evaluate(() => Object.values(localStorage).join())).toContain(text);
}

async function logSleep(device: Device, hours: string) {
  await getHabitTile(device, 'Sleep').click();
  await device.fillField('Sleep in hours', hours);
  await device.tapButton('Save');
}

test('the app starts offline with its logs and its latest reveal', async ({ device }) => {
  const account = await createAccount();
  await completeWeek(account);
  await device.launchApp({ account });
  await device.tapButton('Log 250 ml of water');
  await device.openTab('Reveal');
  await expectTriptych(device);
  await waitForStoredText(device, '"variant":"best"');

  await device.goOffline();
  await device.restartApp();

  await expect(device.getByText('Showing saved portraits')).toBeVisible();
  await expectTriptych(device);
  await device.openTab('Today');
  await expect(getHabitTile(device, 'Water')).toContainText('250 ml');
});

test('two devices that logged offline converge', async ({ device, otherDevice }) => {
  const account = await createAccount();
  await device.launchApp({ account });
  await otherDevice.launchApp({ account: await signIn(account.email) });
  for (const [phone, sleepHours] of [
    [device, '6'],
    [otherDevice, '7'],
  ] as const) {
    await expect(getHabitTile(phone, 'Water')).toBeVisible();
    await phone.goOffline();
    await phone.tapButton('Log 250 ml of water');
    await logSleep(phone, sleepHours);
  }

  await device.goOnline();
  await otherDevice.goOnline();
  await expect(device.getByText('Pending')).toHaveCount(0);
  await expect(otherDevice.getByText('Pending')).toHaveCount(0);

  for (const phone of [device, otherDevice]) {
    await phone.restartApp();
    await expect(getHabitTile(phone, 'Water')).toHaveAccessibleName('Water: 500 ml, of 2,000 ml');
    await expect(getHabitTile(phone, 'Sleep')).toHaveAccessibleName('Sleep: 7 h, of 8 h');
  }
  expect(await listLogs(account)).toHaveLength(3);
});
