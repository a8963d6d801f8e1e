import { expect } from '@playwright/test';
import type { Page, ViewportSize } from '@playwright/test';
import path from 'node:path';

import { enterState, STATES } from './states';
import type { State } from './states';
import { COLOR_SCHEMES, VIEWPORTS } from './support/environment';
import { test } from './support/fixtures';
import { RENDER_QUIET_FRAME_COUNT, waitForStableScreen } from './support/stability';

const OUTPUT_DIRECTORY = path.join(__dirname, '../screenshots');

function formatSize({ width, height }: ViewportSize) {
  return `${width}x${height}`;
}

/** Playwright scrolls clipped containers to reach a moving sheet, which a finger cannot do. */
function resetClippedScrollOffsets(page: Page) {
  return page.evaluate(() =>
    document.querySelectorAll('div').forEach((element) => {
      if (element.scrollTop > 0 && getComputedStyle(element).overflowY === 'hidden') {
        element.scrollTop = 0;
      }
    }),
  );
}

/** Drives `state` at the first of `viewports`, and resizes the page for the others. */
function defineCapture(state: State, viewports: [ViewportSize, ...ViewportSize[]]) {
  test(`${state.name} at ${viewports.map(formatSize).join(' and ')}`, async ({ device, page }) => {
    await page.setViewportSize(viewports[0]);
    const marker = await enterState(device, state);

    for (const viewport of viewports) {
      await page.setViewportSize(viewport);
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        await waitForStableScreen(page, RENDER_QUIET_FRAME_COUNT);
        await marker.scrollIntoViewIfNeeded();
        await resetClippedScrollOffsets(page);
        await expect(marker).toBeInViewport();
        const directory = path.join(OUTPUT_DIRECTORY, `${colorScheme}-${formatSize(viewport)}`);
        await page.screenshot({ path: `${directory}/${state.name}.png`, animations: 'disabled' });
      }
    }
  });
}

for (const state of STATES) {
  // These sheets are taller than the small viewport, and a resize leaves them at the wrong offset.
  if (state.screen === 'log-entry' || state.name === 'reveal-revise') {
    defineCapture(state, [VIEWPORTS.regular]);
    defineCapture(state, [VIEWPORTS.small]);
  } else {
    defineCapture(state, [VIEWPORTS.regular, VIEWPORTS.small]);
  }
}
