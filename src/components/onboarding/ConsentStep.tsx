import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConsentSheet } from '@/components/consent/ConsentSheet';
import { PortraitFrame } from '@/components/ui/PortraitFrame';
import { Silhouette } from '@/components/ui/Silhouette';
import { SPACING } from '@/constants/layout';
import type { User } from '@/lib/api/generated';

interface ConsentStepProps {
  onAccepted: (user: User) => void;
  onDeclined: () => void;
}

export function ConsentStep({ onAccepted, onDeclined }: ConsentStepProps): ReactElement {
  return (
    <View style={styles.illustration}>
      <PortraitFrame isHighlighted width={140}>
        <Silhouette />
      </PortraitFrame>
      <ConsentSheet isRequired onAccepted={onAccepted} onClose={onDeclined} />
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center', paddingTop: SPACING.xxl },
});
