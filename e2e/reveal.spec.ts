import { expect } from '@playwright/test';

import { completeWeek, createAccount } from './support/accounts';
import { getDemoAccount } from './support/demoAccounts';
import { test } from './support/fixtures';
import { expectTriptych, getPortrait, launchOnTab } from './support/flows';
import { decodeImageSize, getDisplayedImageSize } from './support/images';
import { createDelayedAccount } from './support/weekScenarios';

test('a revision that adds the 15th habit-day sharpens the portraits', async ({ device }) => {
  const account = await createAccount({ plan: 'annual' });
  await completeWeek(account, 14);
  await launchOnTab(device, account, 'reveal');
  await expect(device.getByText('67% logged · Soft')).toBeVisible();

  await device.tapButton('Revise · 2 left');
  await device.getByRole('checkbox', 'Include Water. Friday').click();
  await device.tapButton('Add 1 log and revise');

  await expect(device.getByText('71% logged · Sharp')).toBeVisible();
  await expect(device.getButton('Revise · 1 left')).toBeVisible();
  await expect.poll(() => getDisplayedImageSize(getPortrait(device, 'Best'))).toBe('1024x1024');
});

test('Retry renders a delayed portrait', async ({ device }) => {
  await launchOnTab(device, await createDelayedAccount(), 'reveal');

  await device.tapButton('Retry');

  await expectTriptych(device);
});

test('sharing captures a 1080x1920 JPEG that is marked as AI-generated', async ({
  device,
  page,
}) => {
  await launchOnTab(device, getDemoAccount('pro'), 'reveal');

  await device.tapButton('Share');
  const file = await device.shareFile('Share image');

  expect(await decodeImageSize(page, file)).toEqual({ width: 1080, height: 1920 });
  expect(file.includes('trainedAlgorithmicMedia'), 'the IPTC source type').toBe(true);
});
