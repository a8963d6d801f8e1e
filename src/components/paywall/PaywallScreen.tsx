import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useIsPro } from '@/hooks/useIsPro';
import { translate } from '@/i18n';
import { playSuccessHaptic } from '@/lib/haptics';
import { showToast } from '@/lib/toastStore';

import { BenefitList } from './BenefitList';
import { CurrentPlan } from './CurrentPlan';
import { PaywallHero } from './PaywallHero';
import { PlanOffer } from './PlanOffer';

function closePaywall(): void {
  router.back();
}

export function PaywallScreen(): ReactElement {
  const isPro = useIsPro();
  const [wasProWhenOpened] = useState(isPro);
  const isAlreadyPro = isPro && wasProWhenOpened;
  const isNewlyPro = isPro && !wasProWhenOpened;

  // Watching the Entitlement covers a purchase, a restore and a late approval alike.
  useEffect(() => {
    if (isNewlyPro) {
      playSuccessHaptic();
      showToast({ message: translate('paywall.unlocked') });
      closePaywall();
    }
  }, [isNewlyPro]);

  return (
    <Screen isStage>
      <View>
        <PaywallHero />
        <View style={styles.close}>
          <IconButton icon={X} label={translate('common.close')} onPress={closePaywall} />
        </View>
      </View>
      <View style={styles.heading}>
        <Text variant="overline" color="accent" isCentered>
          {translate('paywall.product')}
        </Text>
        <Text role="heading" variant="title" isCentered>
          {translate(isAlreadyPro ? 'paywall.proTitle' : 'paywall.title')}
        </Text>
      </View>
      <BenefitList />
      {isAlreadyPro ? <CurrentPlan onDone={closePaywall} /> : <PlanOffer />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  close: { position: 'absolute', top: 0, right: 0 },
  heading: { paddingTop: SPACING.xs },
});
