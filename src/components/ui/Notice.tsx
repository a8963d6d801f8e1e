import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/layout';

import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  icon: LucideIcon;
  message: string;
  color?: ColorName;
}

/** A one-line message on the background. */
export function Notice({ icon, message, color }: NoticeProps): ReactElement {
  return (
    <Card fill="panel" role="status" aria-live="polite" style={styles.notice}>
      <Icon icon={icon} color={color} />
      <Text variant="captionStrong" color={color} style={styles.message}>
        {message}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  message: { flex: 1 },
});
