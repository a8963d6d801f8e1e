import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** In a window too short for this, the screen scrolls instead. */
const MIN_FREE_HEIGHT = 96;

/** Returns the height that `contentHeight` of other content leaves for an illustration. */
export function useFreeHeight(contentHeight: number): number {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return Math.max(MIN_FREE_HEIGHT, height - insets.top - insets.bottom - contentHeight);
}
