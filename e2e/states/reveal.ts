import { expect } from '@playwright/test';

import { requestRevision } from '@/lib/api/generated';
import type { WeekPortraits } from '@/lib/api/generated';

import type { ScreenStates } from './state';
import { completeWeek, createAccount, waitForRenders } from '../support/accounts';
import { getDemoAccount, getDemoWeekId } from '../support/demoAccounts';
import type { Device } from '../support/Device';
import { expectTriptych, getPortrait, launchOnTab } from '../support/flows';
import { patchResponses } from '../support/interception';
import { createDelayedAccount, createRenderingAccount } from '../support/weekScenarios';

const MAX_REVISION_COUNT = 2;

async function openProReveal(device: Device) {
  await launchOnTab(device, getDemoAccount('pro'), 'reveal');
  await expectTriptych(device);
}

async function openFreeReveal(device: Device) {
  const account = await createAccount();
  await completeWeek(account);
  await launchOnTab(device, account, 'reveal');
  await expectTriptych(device);
}

export const revealStates: ScreenStates = {
  async countdown(device) {
    await launchOnTab(device, await createAccount(), 'reveal');
    return device.getByText('Your first reveal is in');
  },

  async rendering(device) {
    await launchOnTab(device, await createRenderingAccount(device), 'reveal');
    return device.getByRole('heading', 'Your portrait is on its way');
  },

  async 'free-triptych'(device) {
    await openFreeReveal(device);
    return getPortrait(device, 'Best');
  },

  async locked(device) {
    await launchOnTab(device, getDemoAccount('free'), 'reveal');
    await expect(getPortrait(device, 'Prediction').locator('img').first()).toBeVisible();
    return device.getButton('Worst, unlock with Pro');
  },

  async pro(device) {
    await openProReveal(device);
    await device.getByRole('radio', '10 years').click();
    return device.getByRole('heading', 'You, in 10 years');
  },

  async 'horizon-rendering'(device) {
    const account = getDemoAccount('pro');
    const weekId = await getDemoWeekId(account, 'latest');
    await patchResponses<WeekPortraits>(device, `/weeks/${weekId}/portraits`, (body) => ({
      ...body,
      horizons: body.horizons.map((state) =>
        state.horizon === 5 ? { ...state, status: 'rendering' } : state,
      ),
      items: body.items.filter(({ horizon }) => horizon !== 5),
    }));
    await device.launchApp({ account, path: `/reveal?weekId=${weekId}` });
    await device.getByRole('radio', '5 years').click();
    return device.getByRole('heading', 'Your portrait is on its way');
  },

  async 'no-data'(device) {
    const account = getDemoAccount('pro');
    const weekId = await getDemoWeekId(account, 'withoutData');
    await device.launchApp({ account, path: `/reveal?weekId=${weekId}` });
    await expectTriptych(device);
    return device.getByTranslation('drift.noData');
  },

  async delayed(device) {
    await launchOnTab(device, await createDelayedAccount(), 'reveal');
    return device.getByRole('heading', 'Portrait delayed');
  },

  async skipped(device) {
    const account = await createAccount({ hasConsent: false });
    await completeWeek(account);
    await launchOnTab(device, account, 'reveal');
    return device.getByTranslation('reveal.skipped.title');
  },

  async 'portraits-deleted'(device) {
    await openFreeReveal(device);
    await device.tapButton('Delete portraits');
    await device.tapDialogButton('Delete');
    return device.getByRole('heading', 'Portraits deleted');
  },

  async offline(device) {
    await openProReveal(device);
    await device.goOffline();
    return device.getByTranslation('reveal.offline');
  },

  async 'full-screen'(device) {
    await openProReveal(device);
    await getPortrait(device, 'Best').click();
    return device.getByTranslation('reveal.viewer.hint');
  },

  async revise(device) {
    await openProReveal(device);
    await device.tapButton('Revise · 2 left');
    return device.getByRole('heading', 'Not logged');
  },

  async 'revisions-used-up'(device) {
    const account = await createAccount({ plan: 'annual' });
    const path = { week_id: (await completeWeek(account, 12)).id };
    for (let revisionIndex = 0; revisionIndex < MAX_REVISION_COUNT; revisionIndex += 1) {
      await requestRevision({ client: account.client, path, body: { logs: [] } });
      await waitForRenders(account);
    }
    await launchOnTab(device, account, 'reveal');
    await device.tapButton('Revise · 0 left');
    return device.getByTranslation('reveal.revise.exhaustedTitle');
  },

  async report(device) {
    await openProReveal(device);
    await device.tapButton('Report a portrait');
    await device.getByRole('radio', 'It doesn’t look like me').click();
    return device.getButton('Send report');
  },

  async 'share-card'(device) {
    await openProReveal(device);
    await device.tapButton('Share');
    return device.getButton('Share image');
  },
};
