import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useColors';

import { EmptyTriptych } from './EmptyTriptych';

interface StageMessageProps {
  title: string;
  message: string;
  isPulsing?: boolean;
  children?: ReactNode;
}

/** Takes a triptych's space, so that the slider below it stays under the finger. */
export function StageMessage({
  title,
  message,
  isPulsing,
  children,
}: StageMessageProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.backdrop}>
        <EmptyTriptych isPulsing={isPulsing} />
      </View>
      <View style={styles.card}>
        <Text role="heading" variant="leadStrong" isCentered>
          {title}
        </Text>
        <Text variant="caption" color="onBackgroundMuted" isCentered>
          {message}
        </Text>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { flexGrow: 1, justifyContent: 'flex-end' },
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0 },
  card: {
    gap: SPACING.sm,
    marginHorizontal: SPACING.xxxl,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.panelBorder,
    backgroundColor: colors.stageTop,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
}));
