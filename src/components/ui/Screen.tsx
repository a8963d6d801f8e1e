import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_GAP, SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { useTabBarInsets } from '@/hooks/useTabBarInsets';

import { Background } from './Background';

interface ScreenProps {
  isStage?: boolean;
  hasTabBar?: boolean;
  children: ReactNode;
}

/** A scrolling column that stays clear of the system bars, the tab bar and the keyboard. */
export function Screen({ isStage, hasTabBar = false, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { clearance } = useTabBarInsets();
  const paddingBottom = hasTabBar ? clearance : insets.bottom + SPACING.lg;
  return (
    <Background isStage={isStage}>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: insets.top }]}>
        <ScrollView
          contentContainerStyle={[styles.content, { paddingBottom }]}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
        >
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </Background>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: CARD_GAP,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.md,
  },
});
