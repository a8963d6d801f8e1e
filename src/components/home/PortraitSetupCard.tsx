import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { PortraitFrame } from '@/components/ui/PortraitFrame';
import { Silhouette } from '@/components/ui/Silhouette';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { translate } from '@/i18n';
import type { SkipReason } from '@/lib/api/generated';

interface PortraitSetupCardProps {
  reason: SkipReason;
  onPress: () => void;
}

export function PortraitSetupCard({ reason, onPress }: PortraitSetupCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <PortraitFrame width={80} height={112}>
        <Silhouette />
      </PortraitFrame>
      <View style={styles.details}>
        <Text role="heading" variant="leadStrong" color="onCard">
          {translate(`home.${reason}.title`)}
        </Text>
        <Text variant="caption" color="onCardMuted">
          {translate(`home.${reason}.message`)}
        </Text>
        <Button
          variant="primary"
          isCompact
          label={translate(`home.${reason}.action`)}
          onPress={onPress}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  details: { flex: 1, gap: SPACING.xs },
  action: { marginTop: SPACING.xs },
});
