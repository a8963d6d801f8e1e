/** Accounts whose latest closed week is in a given state. */

import type { WeekPage } from '@/lib/api/generated';

import { completeWeek, createAccount, MODEL_ATTEMPT_COUNT } from './accounts';
import type { Device } from './Device';
import { failModelCalls } from './devRoutes';
import { patchResponses } from './interception';

export async function createDelayedAccount() {
  const account = await createAccount();
  await failModelCalls(account.email, MODEL_ATTEMPT_COUNT);
  await completeWeek(account);
  return account;
}

/** A real render ends within seconds, so `device` is told that a delayed week is rendering. */
export async function createRenderingAccount(device: Device) {
  await patchResponses<WeekPage>(device, '/weeks', (page) => ({
    ...page,
    items: page.items.map((week) => ({ ...week, status: 'rendering', isDelayed: false })),
  }));
  return createDelayedAccount();
}
