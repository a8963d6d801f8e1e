import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useColors';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { translate } from '@/i18n';

import { IconButton } from './IconButton';
import { Text } from './Text';

/** The window height, at font scale 1, that fits the title, a field and the footer over a keyboard. */
const MIN_TITLED_WINDOW_HEIGHT = 640;
/** Above this scale, a word such as “Wednesday” breaks beside the close button. */
const MAX_TITLE_SCALE = 1.5;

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
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isTitleShown = !isKeyboardVisible || height >= MIN_TITLED_WINDOW_HEIGHT * fontScale;
  const bottomPadding = isKeyboardVisible ? SPACING.md : Math.max(insets.bottom, SPACING.lg);
  // The sheet sizes itself to the scroll content, so that content reserves the footer's height.
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View
      aria-modal
      role="dialog"
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={styles.fill}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View style={[styles.content, { paddingBottom: footerHeight }]}>
          {isTitleShown && (
            <View style={styles.header}>
              <Text
                role="heading"
                variant="heading"
                maxFontSizeMultiplier={MAX_TITLE_SCALE}
                color="onCard"
                style={styles.fill}
              >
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
          )}
          {children}
        </View>
      </BottomSheetScrollView>
      <View
        style={[styles.footer, { paddingBottom: bottomPadding }]}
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
