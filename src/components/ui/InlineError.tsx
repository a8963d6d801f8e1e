import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { Icon } from './Icon';
import { Text } from './Text';

interface InlineErrorProps {
  message: string;
  color?: 'error' | 'onBackgroundError';
}

export function InlineError({ message, color = 'error' }: InlineErrorProps): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <View accessible role="alert" style={styles.row}>
      <Icon icon={CircleAlert} color={color} size={16} />
      <Text variant="captionStrong" color={color} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  message: { flexShrink: 1 },
});
