import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { Text } from '@/components/ui/Text';
import { BUTTON_HEIGHT, RADIUS, SPACING } from '@/constants/layout';
import { translate } from '@/i18n';
import type { Plan } from '@/lib/api/generated';
import type { Product } from '@/lib/billing/billing';
import { computeAnnualSavingPercent, PLAN_IDS } from '@/lib/billing/products';
import { playSelectionHaptic } from '@/lib/haptics';

import { PLAN_OPTION_HEIGHT, PlanOption } from './PlanOption';

interface PlanPickerProps {
  products: Product[];
  /** Shown above the button. */
  notice: ReactNode;
  isPurchasing: boolean;
  isDisabled: boolean;
  onPurchase: (planId: Plan) => void;
}

export function PlanPicker({
  products,
  notice,
  isPurchasing,
  isDisabled,
  onPurchase,
}: PlanPickerProps): ReactElement {
  const [chosenPlanId, setChosenPlanId] = useState<Plan | null>(null);
  const selected = products.find(({ planId }) => planId === chosenPlanId) ?? products[0];

  return (
    <>
      <View role="radiogroup" aria-label={translate('paywall.choosePlan')} style={styles.group}>
        {products.map((product) => (
          <PlanOption
            key={product.planId}
            product={product}
            savingPercent={
              product.planId === 'annual' ? computeAnnualSavingPercent(products) : null
            }
            isSelected={product === selected}
            isDisabled={isDisabled}
            onSelect={() => {
              playSelectionHaptic();
              setChosenPlanId(product.planId);
            }}
          />
        ))}
      </View>
      {notice}
      {selected && (
        <View style={styles.group}>
          <Button
            label={translate(isPurchasing ? 'paywall.purchasing' : 'paywall.continue')}
            isLoading={isPurchasing}
            isDisabled={isDisabled}
            onPress={() => onPurchase(selected.planId)}
          />
          <Text variant="footnote" color="onBackgroundMuted" isCentered style={styles.terms}>
            {translate(`paywall.plans.${selected.planId}.terms`, { price: selected.displayPrice })}{' '}
            {translate('paywall.loggingStaysFree')}
          </Text>
        </View>
      )}
    </>
  );
}

export function PlanPickerSkeleton(): ReactElement {
  return (
    <SkeletonGroup aria-label={translate('paywall.loadingPlans')} style={styles.group}>
      {PLAN_IDS.map((planId) => (
        <Skeleton key={planId} style={styles.optionSkeleton} />
      ))}
      <Skeleton style={styles.buttonSkeleton} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  terms: { paddingHorizontal: SPACING.xl },
  optionSkeleton: { height: PLAN_OPTION_HEIGHT, borderRadius: RADIUS.button },
  // The bottom margin is the height of the terms, so nothing moves when the plans arrive.
  buttonSkeleton: {
    height: BUTTON_HEIGHT,
    borderRadius: RADIUS.button,
    marginTop: SPACING.xs,
    marginBottom: 38,
  },
});
