import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getTint } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useColors';
import { useIsPro } from '@/hooks/useIsPro';
import { useUser } from '@/hooks/useUser';
import { translate } from '@/i18n';
import { openSubscriptionManagement } from '@/lib/billing/subscriptionManagement';

import { summarizePlan } from './planSummary';

export function PlanCard(): ReactElement {
  const styles = useStyles();
  const { entitlement } = useUser();
  const { title, caption } = summarizePlan(entitlement, useIsPro());
  // A lapsed subscription may still be retrying its payment, which only the store can stop.
  const hasSubscription = entitlement.plan === 'monthly' || entitlement.plan === 'annual';

  return (
    <Card fill="accent" style={styles.card}>
      <Touchable style={styles.row} onPress={() => router.push('/paywall')}>
        <Icon icon={Sparkles} color="onAccent" size={24} />
        <View style={styles.fill}>
          <Text variant="bodyStrong" color="onAccent">
            {title}
          </Text>
          <Text variant="caption" color="onAccent">
            {caption}
          </Text>
        </View>
        <Icon icon={ChevronRight} color="onAccent" size={18} />
      </Touchable>
      {hasSubscription && (
        <Touchable
          role="link"
          style={[styles.row, styles.manage]}
          onPress={() => openSubscriptionManagement(entitlement)}
        >
          <Text variant="captionStrong" color="onAccent" style={styles.fill}>
            {translate('paywall.manage')}
          </Text>
          <Icon icon={ExternalLink} color="onAccent" size={16} />
        </Touchable>
      )}
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { paddingVertical: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 13 },
  manage: { borderTopWidth: 1, borderTopColor: getTint(colors.onAccent) },
  fill: { flex: 1 },
}));
