import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { createApiClient } from '@/lib/api/client';
import * as api from '@/lib/api/generated';
import type { Client } from '@/lib/api/generated/client';
import { addDaysToDate, listWeekDates, toLocalDate } from '@/lib/weeks/calendar';

import { closeWeek, getSignInCode, setPlan } from './devRoutes';
import { API_URL, TIMEZONE } from './environment';
import { FACE_PHOTO } from './images';

export interface Account {
  email: string;
  token: string;
  client: Client;
}

interface AccountOptions {
  hasConsent?: boolean;
  hasPhoto?: boolean;
  onboardingDone?: boolean;
  plan?: api.Plan;
}

export const MODEL_ATTEMPT_COUNT = 4;

const DAILY_LOGS = [
  { type: 'sleep', value: 7.5 },
  { type: 'exercise', value: 30 },
  { type: 'water', value: 1750 },
] as const;

export function createEmail() {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

export function createSignedInAccount(email: string, token: string): Account {
  return { email, token, client: createApiClient(API_URL, { token, onUnauthorized: () => {} }) };
}

export async function signIn(email: string) {
  const client = createApiClient(API_URL);
  await api.requestSignInCode({ client, body: { email } });
  const body = { email, code: await getSignInCode(email), timezone: TIMEZONE };
  const { token } = (await api.verifySignInCode({ client, body })).data;
  return createSignedInAccount(email, token);
}

/** By default a free account that has finished onboarding with consent and a photo. */
export async function createAccount({
  hasConsent = true,
  hasPhoto = hasConsent,
  onboardingDone = true,
  plan,
}: AccountOptions = {}) {
  const account = await signIn(createEmail());
  const { client } = account;
  if (hasConsent) {
    await api.setConsent({ client, body: { aiPortraitGranted: true } });
  }
  if (hasPhoto) {
    await api.uploadPhoto({ client, body: { photo: new Blob([FACE_PHOTO.buffer]) } });
  }
  if (plan) {
    await setPlan(account.email, plan);
  }
  await api.updateMe({ client, body: { onboardingDone } });
  return account;
}

export async function getUser({ client }: Account) {
  return (await api.getMe({ client })).data;
}

/** Returns the first page of closed weeks, newest first. */
export async function listWeeks({ client }: Account) {
  return (await api.listWeeks({ client })).data.items;
}

export async function getLatestWeek(account: Account) {
  const [week] = await listWeeks(account);
  if (!week) {
    throw new Error(`${account.email} has no closed week.`);
  }
  return week;
}

/** Returns the logs within a month of today. */
export async function listLogs({ client }: Account) {
  const today = toLocalDate(new Date());
  const query = { from: addDaysToDate(today, -30), to: addDaysToDate(today, 30) };
  return (await api.listLogs({ client, query })).data.items;
}

/** Logs the open week's first `habitDayCount` habit-days, three a day from Monday. */
export async function logHabitDays(account: Account, habitDayCount: number) {
  const logs = listWeekDates((await getUser(account)).currentWeek.startDate)
    .flatMap((date) => DAILY_LOGS.map((log) => ({ ...log, date })))
    .slice(0, habitDayCount);
  for (const log of logs) {
    const body = { ...log, id: randomUUID(), updatedAt: new Date().toISOString() };
    await api.createLog({ client: account.client, body });
  }
}

export async function waitForRenders(account: Account) {
  const path = { week_id: (await getLatestWeek(account)).id };
  await expect
    .poll(async () => {
      const { data } = await api.listWeekPortraits({ client: account.client, path });
      return [data.revisionStatus, ...data.horizons.map(({ status }) => status)];
    })
    .not.toContain('rendering');
}

/** Logs and closes the open week, and returns it once its renders have ended. */
export async function completeWeek(account: Account, habitDayCount = 15) {
  await logHabitDays(account, habitDayCount);
  await closeWeek(account.email);
  await waitForRenders(account);
  return getLatestWeek(account);
}

export async function consumeFreeReveals(account: Account) {
  await completeWeek(account, 3);
  await completeWeek(account, 3);
}
