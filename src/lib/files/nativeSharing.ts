import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import type { Sharing } from '@/lib/services';

const UNIFORM_TYPE_IDENTIFIERS = {
  'image/jpeg': 'public.jpeg',
  'text/csv': 'public.comma-separated-values-text',
};

export const nativeSharing: Sharing = {
  async captureView(view, size) {
    // view-shot takes the size in points on iOS and in pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const uri = await captureRef(view, {
      format: 'jpg',
      width: size.width / pixelsPerUnit,
      height: size.height / pixelsPerUnit,
    });
    const bytes = await new File(uri).bytes();
    releaseCapture(uri);
    return bytes;
  },

  shareFile: (uri, mimeType) =>
    shareAsync(uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] }),
};
