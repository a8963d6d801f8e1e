/** The seeded accounts have eight varied weeks. Tests share them, so none may change them. */

import { createSignedInAccount, listWeeks, signIn } from './accounts';
import type { Account } from './accounts';

const DEMO_PLANS = ['free', 'pro'] as const;
type DemoPlan = (typeof DEMO_PLANS)[number];

/** Indexes into PAST_WEEKS of server/dev/demo_weeks.py. */
const WEEK_INDEXES = { withoutData: 4, latest: 7 };

const getEmail = (plan: DemoPlan) => `${plan}@example.com`;
const getTokenVariable = (plan: DemoPlan) => `DEMO_TOKEN_${plan.toUpperCase()}`;

/** The global setup. Workers cannot sign in themselves, since a new code replaces the last. */
export default async function signInToDemoAccounts() {
  for (const plan of DEMO_PLANS) {
    process.env[getTokenVariable(plan)] = (await signIn(getEmail(plan))).token;
  }
}

export function getDemoAccount(plan: DemoPlan) {
  return createSignedInAccount(getEmail(plan), String(process.env[getTokenVariable(plan)]));
}

export async function getDemoWeekId(account: Account, week: keyof typeof WEEK_INDEXES) {
  return (await listWeeks(account)).reverse()[WEEK_INDEXES[week]]?.id;
}
