import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatusMessage } from '@/components/ui/StatusMessage';
import { SPACING } from '@/constants/layout';

import { EmptyTriptych } from './EmptyTriptych';

interface EmptyRevealProps {
  icon: LucideIcon;
  title: string;
  message: string;
  isPulsing?: boolean;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** Three empty arches, above the reason that they are empty. */
export function EmptyReveal({ icon, isPulsing, ...status }: EmptyRevealProps): ReactElement {
  return (
    <View style={styles.container}>
      <EmptyTriptych icon={icon} isPulsing={isPulsing} />
      <StatusMessage {...status} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md },
});
