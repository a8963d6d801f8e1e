import { expect } from '@playwright/test';
import path from 'node:path';

import { enterState, STATES } from './states';
import { COLOR_SCHEMES, VIEWPORTS } from './support/environment';
import { test } from './support/fixtures';
import { RENDER_QUIET_FRAME_COUNT, waitForStableScreen } from './support/stability';

const OUTPUT_DIRECTORY = path.join(__dirname, '../screenshots');

for (const state of STATES) {
  test(state.name, async ({ device, page }) => {
    const marker = await enterState(device, state);

    for (const { width, height } of Object.values(VIEWPORTS)) {
      await page.setViewportSize({ width, height });
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        await waitForStableScreen(page, RENDER_QUIET_FRAME_COUNT);
        await marker.scrollIntoViewIfNeeded();
        await expect(marker).toBeInViewport();
        const directory = path.join(OUTPUT_DIRECTORY, `${colorScheme}-${width}x${height}`);
        await page.screenshot({ path: `${directory}/${state.name}.png`, animations: 'disabled' });
      }
    }
  });
}
