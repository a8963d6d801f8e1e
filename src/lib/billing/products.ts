import type { Plan } from '@/lib/api/generated';

import type { Product } from './billing';

const MONTHS_PER_YEAR = 12;

/** In the order in which the Paywall lists them. */
export const PLAN_IDS: Plan[] = ['annual', 'monthly', 'lifetime'];

export function getProductId(planId: Plan): string {
  return `app.morrow.pro.${planId}`;
}

/** Returns what the annual plan saves over twelve monthly payments, or null if nothing. */
export function computeAnnualSavingPercent(products: Product[]): number | null {
  const annual = products.find((product) => product.planId === 'annual');
  const monthly = products.find((product) => product.planId === 'monthly');
  if (!annual || !monthly) {
    return null;
  }
  const percent = Math.round(100 * (1 - annual.price / (MONTHS_PER_YEAR * monthly.price)));
  return percent > 0 ? percent : null;
}
