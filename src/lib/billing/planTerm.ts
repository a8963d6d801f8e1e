import { translate } from '@/i18n';
import type { Entitlement } from '@/lib/api/generated';
import { formatDate } from '@/lib/format';

/** Returns when an active plan renews or ends. */
export function describePlanTerm({ expiresAt, willRenew }: Entitlement): string {
  if (expiresAt === null) {
    return translate('paywall.proLifetime');
  }
  const date = formatDate(expiresAt, 'full');
  return translate(willRenew ? 'paywall.proRenews' : 'paywall.proEnds', { date });
}
