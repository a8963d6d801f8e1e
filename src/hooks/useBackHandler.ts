import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While mounted, Android's back button calls `onBack` instead of navigating, unless it is null. */
export function useBackHandler(onBack: (() => void) | null): void {
  useEffect(() => {
    if (Platform.OS !== 'android' || !onBack) {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
