import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useColors';
import { translate } from '@/i18n';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetBodyProps {
  title: string;
  /** Adds a close button beside the title. */
  onClose?: () => void;
  /** Buttons that stay visible while `children` scroll. */
  footer?: ReactNode;
  children: ReactNode;
}

export function SheetBody({ title, onClose, footer, children }: SheetBodyProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The sheet sizes itself to the scroll content, so that content reserves the footer's height.
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View aria-modal role="dialog" aria-label={title} style={styles.fill}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View style={[styles.content, { paddingBottom: footerHeight }]}>
          <View style={styles.header}>
            <Text role="heading" variant="heading" color="onCard" style={styles.fill}>
              {title}
            </Text>
            {onClose && (
              <IconButton
                icon={X}
                label={translate('common.close')}
                color="onCard"
                fill="inset"
                onPress={onClose}
              />
            )}
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
      <View
        style={[styles.footer, { paddingBottom: Math.max(insets.bottom, SPACING.lg) }]}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {footer}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  fill: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingTop: SPACING.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.md,
    backgroundColor: colors.card,
  },
}));
