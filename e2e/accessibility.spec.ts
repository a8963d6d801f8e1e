import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import { enterState, STATES } from './states';
import { COLOR_SCHEMES } from './support/environment';
import { test } from './support/fixtures';
import { RENDER_QUIET_FRAME_COUNT, waitForStableScreen } from './support/stability';

async function listSeriousViolations(page: Page) {
  // Legacy mode runs inside the page, and the app has no frames that would need more.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

for (const state of STATES) {
  test(`${state.name} has no serious axe violation`, async ({ device, page }) => {
    await enterState(device, state);

    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await waitForStableScreen(page, RENDER_QUIET_FRAME_COUNT);
      expect.soft(await listSeriousViolations(page), colorScheme).toEqual([]);
    }
  });
}
