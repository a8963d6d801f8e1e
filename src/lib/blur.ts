import { PixelRatio, Platform } from 'react-native';

/** The blur's standard deviation at completeness 0, as a fraction of the displayed width. */
const MAX_SIGMA_FRACTION = 0.025;
/** On iOS, expo-image halves the radius and applies it to the source's pixels. */
const IOS_RADIUS_PER_SIGMA = 2;
/** On Android, it applies a stack blur to the decoded bitmap, shrunk four times. */
const ANDROID_RADIUS_PER_SIGMA = 2.4 / 4;

/** Returns the expo-image `blurRadius` that looks alike on every platform and at every size. */
export function computeBlurRadius(
  completeness: number,
  displayedSize: number,
  sourceSizePx: number,
): number {
  const sigmaFraction = MAX_SIGMA_FRACTION * (1 - completeness);
  const decodedSizePx = Math.min(sourceSizePx, PixelRatio.getPixelSizeForLayoutSize(displayedSize));
  return Platform.select({
    ios: sigmaFraction * sourceSizePx * IOS_RADIUS_PER_SIGMA,
    android: Math.round(sigmaFraction * decodedSizePx * ANDROID_RADIUS_PER_SIGMA),
    default: sigmaFraction * displayedSize,
  });
}
