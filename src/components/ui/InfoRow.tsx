import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { IconSquare } from './IconSquare';
import { Text } from './Text';

interface InfoRowProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

/** One point of an explanation, on a card or sheet. */
export function InfoRow({ icon, title, message }: InfoRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <IconSquare icon={icon} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" color="onCard">
          {title}
        </Text>
        <Text color="onCardMuted">{message}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1 },
});
