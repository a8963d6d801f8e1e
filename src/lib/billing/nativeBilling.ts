import { requireNativeModule } from 'expo';

import type { Session } from '@/lib/auth/sessionStore';

import type { Billing } from './billing';
import { createStoreBilling } from './storeBilling';
import type { StoreBillingModule } from './storeBillingModule';

export function createNativeBilling(session: Session): Billing {
  return createStoreBilling(requireNativeModule<StoreBillingModule>('StoreBilling'), session);
}
