import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useColors';
import { translate } from '@/i18n';
import type { Product } from '@/lib/billing/billing';

export const PLAN_OPTION_HEIGHT = 60;

interface PlanOptionProps {
  product: Product;
  savingPercent: number | null;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

export function PlanOption({
  product,
  savingPercent,
  isSelected,
  isDisabled,
  onSelect,
}: PlanOptionProps): ReactElement {
  const styles = useStyles();
  // The stage is dark in both colour schemes, so the selected plan is white in both.
  const color = isSelected ? 'onAccent' : 'onBackground';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Icon icon={isSelected ? CircleCheck : Circle} color={color} size={22} />
      <View style={styles.details}>
        <View style={styles.summary}>
          <View style={styles.title}>
            <Text variant="bodyStrong" color={color}>
              {translate(`paywall.plans.${product.planId}.name`)}
            </Text>
            {savingPercent !== null && (
              <View style={styles.saving}>
                <Text variant="footnoteStrong" color="onAccent">
                  {translate('paywall.saving', { percent: savingPercent })}
                </Text>
              </View>
            )}
          </View>
          <Text variant="caption" color={isSelected ? 'duskTop' : 'onBackgroundMuted'}>
            {translate(`paywall.plans.${product.planId}.period`)}
          </Text>
        </View>
        <Text variant="leadStrong" color={color}>
          {product.displayPrice}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  option: {
    minHeight: PLAN_OPTION_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
    backgroundColor: colors.panel,
  },
  selected: { backgroundColor: colors.onBackground, opacity: 1 },
  // A long price or large text wraps below the plan's name.
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  summary: { maxWidth: '100%' },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  saving: {
    borderRadius: RADIUS.pill,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    backgroundColor: colors.accent,
  },
}));
