import { translate } from '@/i18n';
import type { Entitlement } from '@/lib/api/generated';
import { describePlanTerm } from '@/lib/billing/planTerm';
import { formatDate } from '@/lib/format';
import { countRemainingFreeReveals } from '@/lib/portraits/freeReveals';

interface PlanSummary {
  title: string;
  caption: string;
}

function summarizeFreePlan(entitlement: Entitlement): PlanSummary {
  const { expiresAt } = entitlement;
  const count = countRemainingFreeReveals(entitlement);
  const title = translate(count > 0 ? 'settings.plan.freeWithReveals' : 'settings.plan.free', {
    count,
  });
  if (expiresAt !== null) {
    const date = formatDate(expiresAt, 'full');
    return { title, caption: translate('settings.plan.lapsed', { date }) };
  }
  const caption = translate(count > 0 ? 'settings.plan.upgrade' : 'settings.plan.revealsUsed');
  return { title, caption };
}

/** `isPro` overrides the entitlement's own flag, which is stale once a cached plan expires. */
export function summarizePlan(entitlement: Entitlement, isPro: boolean): PlanSummary {
  const { plan } = entitlement;
  if (!isPro || plan === null) {
    return summarizeFreePlan(entitlement);
  }
  const title = translate('settings.plan.pro', { plan: translate(`paywall.plans.${plan}.name`) });
  return { title, caption: describePlanTerm(entitlement) };
}
