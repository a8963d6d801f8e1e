import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { DURATION_MS } from '@/constants/layout';
import { useCachedImage } from '@/hooks/useCachedImage';
import { computeBlurRadius } from '@/lib/blur';
import type { RemoteImage } from '@/lib/files/images';

import { Silhouette } from './Silhouette';

interface FaceImageProps {
  image: RemoteImage | null;
  /** The displayed width, which sets the blur. The square image covers an arch at its height. */
  width: number;
  /** 1 is sharp. */
  completeness?: number;
  /** Omit it where a labelled parent describes the image. */
  label?: string;
  /** Called once the image is fully visible; passing it turns the fade off. */
  onDisplay?: () => void;
}

/** A photo or portrait that fills its parent; a silhouette until the file is available. */
export function FaceImage({
  image,
  width,
  completeness = 1,
  label = '',
  onDisplay,
}: FaceImageProps): ReactElement {
  const uri = useCachedImage(image);
  const isMotionReduced = useReducedMotion();
  if (!image || !uri) {
    return <Silhouette />;
  }
  return (
    <Image
      source={uri}
      accessible={label !== ''}
      accessibilityLabel={label}
      blurRadius={computeBlurRadius(completeness, width, image.sizePx)}
      // The file cache is the only copy on disk, so deleting from it deletes the image.
      cachePolicy="memory"
      transition={isMotionReduced || onDisplay ? 0 : DURATION_MS.normal}
      onDisplay={onDisplay}
      style={StyleSheet.absoluteFill}
    />
  );
}
