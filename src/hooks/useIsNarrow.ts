import { useWindowDimensions } from 'react-native';

/** `minWindowWidth` is what a layout needs at a font scale of 1; larger text needs more. */
export function useIsNarrow(minWindowWidth: number): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < minWindowWidth * fontScale;
}
