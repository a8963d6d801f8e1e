import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { ArchOutline } from './ArchOutline';
import { Icon } from './Icon';
import { Text } from './Text';

interface StatusMessageProps {
  title: string;
  message: string;
  /** With an icon, the message is centred in the free space. */
  icon?: LucideIcon;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** The empty, locked or error state of a screen. */
export function StatusMessage({
  title,
  message,
  icon,
  children,
}: StatusMessageProps): ReactElement {
  return (
    <View style={[styles.container, icon && styles.centered]}>
      {icon && (
        <View style={styles.illustration}>
          <ArchOutline width={112}>
            <Icon icon={icon} color="accent" size={36} />
          </ArchOutline>
        </View>
      )}
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      <Text color="onBackgroundMuted" isCentered style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center' },
  container: { gap: SPACING.sm, paddingVertical: SPACING.lg },
  illustration: { alignItems: 'center', paddingVertical: SPACING.lg },
  message: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
