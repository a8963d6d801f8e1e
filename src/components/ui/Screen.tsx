import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_GAP, SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { useTabBarInsets } from '@/hooks/useTabBarInsets';

import { Background } from './Background';
import { FormScrollView } from './FormScrollView';

interface ScreenProps {
  isStage?: boolean;
  hasTabBar?: boolean;
  /** Set it for an input on the screen itself; a sheet or dialog avoids the keyboard on its own. */
  hasInput?: boolean;
  children: ReactNode;
}

/** A scrolling column that stays clear of the system bars, the tab bar and the keyboard. */
export function Screen({
  isStage,
  hasTabBar = false,
  hasInput = false,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { clearance } = useTabBarInsets();
  const paddingBottom = hasTabBar ? clearance : insets.bottom + SPACING.lg;
  const Scroller = hasInput ? FormScrollView : ScrollView;
  return (
    <Background isStage={isStage}>
      <Scroller
        style={{ marginTop: insets.top }}
        contentContainerStyle={[styles.content, { paddingBottom }]}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
      >
        {children}
      </Scroller>
    </Background>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: CARD_GAP,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.md,
  },
});
