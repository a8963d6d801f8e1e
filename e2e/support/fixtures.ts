import { expect, test as base } from '@playwright/test';
import type { Page } from '@playwright/test';

import { Device } from './Device';

async function provideDevice(page: Page, runTest: (device: Device) => Promise<void>) {
  const device = new Device(page);
  await runTest(device);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  expect(device.console.listUnexpectedMessages(), 'console errors and warnings').toEqual([]);
}

export const test = base.extend<{ device: Device; otherDevice: Device }>({
  device: ({ page }, runTest) => provideDevice(page, runTest),

  otherDevice: async ({ browser }, runTest) => {
    const context = await browser.newContext();
    await provideDevice(await context.newPage(), runTest);
    await context.close();
  },
});
