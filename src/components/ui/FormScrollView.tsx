import type { ReactElement } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet } from 'react-native';
import type { ScrollViewProps } from 'react-native';

import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';

/** Keeps its focused input above the keyboard. Its parent must start at the top of the window. */
export function FormScrollView(props: ScrollViewProps): ReactElement {
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // Edge-to-edge, Android's hide event would leave the system bars' height as padding.
      enabled={Platform.OS === 'android' && isKeyboardVisible}
      style={styles.fill}
    >
      <ScrollView automaticallyAdjustKeyboardInsets {...props} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
