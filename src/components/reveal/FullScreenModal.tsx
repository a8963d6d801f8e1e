import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LayoutRectangle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Background } from '@/components/ui/Background';
import { IconButton } from '@/components/ui/IconButton';
import { OverlayModal } from '@/components/ui/OverlayModal';
import { Text } from '@/components/ui/Text';
import { SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { translate } from '@/i18n';

/** The modal does not scroll, so larger text would leave its content no space. */
export const MAX_MODAL_FONT_SCALE = 1.35;

interface FullScreenModalProps {
  eyebrow: string;
  title: string;
  /** A control beside the close button. */
  action?: ReactNode;
  footer: ReactNode;
  onClose: () => void;
  /** Receives the space that the header and the footer leave. */
  renderContent: (area: LayoutRectangle) => ReactNode;
}

export function FullScreenModal({
  eyebrow,
  title,
  action,
  footer,
  onClose,
  renderContent,
}: FullScreenModalProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [area, setArea] = useState<LayoutRectangle>();
  return (
    <OverlayModal label={title} onClose={onClose}>
      {/* On Android, a modal is outside the app's gesture root. */}
      <GestureHandlerRootView>
        <Background isStage>
          <View
            onAccessibilityEscape={onClose}
            style={[styles.column, { marginTop: insets.top, marginBottom: insets.bottom }]}
          >
            <View style={styles.header}>
              <View style={styles.titles}>
                <Text
                  variant="captionStrong"
                  maxFontSizeMultiplier={MAX_MODAL_FONT_SCALE}
                  color="onBackgroundMuted"
                >
                  {eyebrow}
                </Text>
                <Text
                  role="heading"
                  variant="subheading"
                  maxFontSizeMultiplier={MAX_MODAL_FONT_SCALE}
                >
                  {title}
                </Text>
              </View>
              {action}
              <IconButton icon={X} label={translate('common.close')} onPress={onClose} />
            </View>
            <View style={styles.content} onLayout={(event) => setArea(event.nativeEvent.layout)}>
              {area && renderContent(area)}
            </View>
            {footer}
          </View>
        </Background>
      </GestureHandlerRootView>
    </OverlayModal>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: SPACING.md, padding: SCREEN_MARGIN },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titles: { flex: 1 },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
