import CircleCheck from 'lucide-react-native/icons/circle-check';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useUser } from '@/hooks/useUser';
import { translate } from '@/i18n';
import { describePlanTerm } from '@/lib/billing/planTerm';
import { openSubscriptionManagement } from '@/lib/billing/subscriptionManagement';

export function CurrentPlan({ onDone }: { onDone: () => void }): ReactElement {
  const { entitlement } = useUser();
  return (
    <>
      <Card fill="panel" style={styles.plan}>
        <Icon icon={CircleCheck} color="onBackgroundSuccess" size={22} />
        <View style={styles.details}>
          {entitlement.plan && (
            <Text variant="bodyStrong">{translate(`paywall.plans.${entitlement.plan}.name`)}</Text>
          )}
          <Text variant="caption" color="onBackgroundMuted">
            {describePlanTerm(entitlement)}
          </Text>
        </View>
      </Card>
      <Button label={translate('paywall.done')} onPress={onDone} />
      {entitlement.expiresAt !== null && (
        <Button
          variant="plain"
          icon={ExternalLink}
          label={translate('paywall.manage')}
          onPress={() => openSubscriptionManagement(entitlement)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  plan: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  details: { flex: 1 },
});
