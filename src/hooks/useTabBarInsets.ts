import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, TAB_BAR_HEIGHT } from '@/constants/layout';

interface TabBarInsets {
  /** The distance from the screen's bottom edge to the floating tab bar. */
  bottomOffset: number;
  /** The distance from the screen's bottom edge that content must keep clear. */
  clearance: number;
}

export function useTabBarInsets(): TabBarInsets {
  const bottomOffset = Math.max(useSafeAreaInsets().bottom, SPACING.md);
  return { bottomOffset, clearance: bottomOffset + TAB_BAR_HEIGHT + SPACING.md };
}
