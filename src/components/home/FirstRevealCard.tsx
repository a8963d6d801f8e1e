import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { PortraitFrame } from '@/components/ui/PortraitFrame';
import { Silhouette } from '@/components/ui/Silhouette';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { translate } from '@/i18n';

/** Stands where the latest reveal will be, until the first week closes. */
export function FirstRevealCard(): ReactElement {
  return (
    <Card accessible fill="panel" style={styles.card}>
      <PortraitFrame width={50}>
        <Silhouette />
      </PortraitFrame>
      <View style={styles.details}>
        <Text variant="leadStrong">{translate('home.reveal.first')}</Text>
        <Text variant="caption" color="onBackgroundMuted">
          {translate('home.reveal.firstDetail')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  details: { flex: 1, gap: SPACING.xs },
});
