import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';

import { LegalLinks } from '@/components/ui/LegalLinks';
import { Notice } from '@/components/ui/Notice';
import { TextLink } from '@/components/ui/TextLink';
import { useCheckout, useProducts } from '@/hooks/useBilling';
import { useUser } from '@/hooks/useUser';
import { translate } from '@/i18n';
import { findSkipReason } from '@/lib/portraits/skipReason';

import { CheckoutNotice } from './CheckoutNotice';
import { PlanPicker, PlanPickerSkeleton } from './PlanPicker';
import { StoreUnavailable } from './StoreUnavailable';

export function PlanOffer(): ReactElement {
  const skipReason = findSkipReason(useUser());
  const { data: products, isError, refetch } = useProducts();
  const checkout = useCheckout();
  const runningAction = checkout.isPending ? checkout.variables.type : null;
  const status = checkout.data?.status;
  const notice = status && status !== 'unlocked' && <CheckoutNotice problem={status} />;

  return (
    <>
      {skipReason && (
        <Notice
          icon={ImageOff}
          color="onBackgroundWarning"
          message={translate('paywall.portraitsOff')}
        />
      )}
      {products ? (
        <PlanPicker
          products={products}
          notice={notice}
          isPurchasing={runningAction === 'purchase'}
          isDisabled={checkout.isPending || status === 'unverified'}
          onPurchase={(planId) => checkout.mutate({ type: 'purchase', planId })}
        />
      ) : (
        <>
          {isError ? <StoreUnavailable onRetry={() => refetch()} /> : <PlanPickerSkeleton />}
          {notice}
        </>
      )}
      <LegalLinks>
        <TextLink
          label={translate(runningAction === 'restore' ? 'paywall.restoring' : 'paywall.restore')}
          isDisabled={checkout.isPending}
          onPress={() => checkout.mutate({ type: 'restore' })}
        />
      </LegalLinks>
    </>
  );
}
