import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While mounted, Android's back button calls `onBack` instead of navigating. */
export function useBackHandler(onBack: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
