import { useEffect } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const useOpenSheetCount = create(() => 0);

/** Hides the underlay from screen readers while the calling component is mounted. */
export function useHiddenUnderlay(): void {
  useEffect(() => {
    useOpenSheetCount.setState((count) => count + 1);
    return () => useOpenSheetCount.setState((count) => count - 1);
  }, []);
}

/** Wraps the screens that sheets cover. A sheet is a plain view, so the system hides nothing. */
export function SheetUnderlay({ children }: PropsWithChildren): ReactElement {
  const isCovered = useOpenSheetCount() > 0;
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.fill}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
