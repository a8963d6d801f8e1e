import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useColors';
import { translate } from '@/i18n';
import { ONBOARDING_STEPS } from '@/lib/onboarding';
import type { OnboardingStep } from '@/lib/onboarding';

export function StepProgress({ step }: { step: OnboardingStep }): ReactElement {
  const styles = useStyles();
  const stepNumber = ONBOARDING_STEPS.indexOf(step) + 1;
  const stepCount = ONBOARDING_STEPS.length;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={translate('onboarding.progress', { stepNumber, stepCount })}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={stepNumber}
      style={styles.bar}
    >
      {ONBOARDING_STEPS.map((name, index) => (
        <View key={name} style={[styles.segment, index < stepNumber && styles.reached]} />
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: { flexDirection: 'row', gap: 6, marginBottom: SPACING.sm },
  segment: { flex: 1, height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.panelBorder },
  reached: { backgroundColor: colors.accent },
}));
