import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';

import { translate } from '@/i18n';
import { adjustCrop, getCropSidePx } from '@/lib/photo/crop';
import type { Crop } from '@/lib/photo/crop';
import type { LocalPhoto } from '@/lib/photo/localPhoto';

import { useViewportSide } from './ArchViewport';

interface CropCanvasProps {
  photo: LocalPhoto;
  crop: SharedValue<Crop>;
  isDisabled: boolean;
}

/** Shows `crop` of `photo` across the viewport, and changes it on a drag or pinch. */
export function CropCanvas({ photo, crop, isDisabled }: CropCanvasProps): ReactElement {
  const side = useViewportSide();
  const pointsPerPx = side / getCropSidePx(photo, 1);

  const pan = Gesture.Pan()
    .enabled(!isDisabled)
    // It must activate before the screen's scroll view does.
    .minDistance(1)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      crop.set(adjustCrop(crop.get(), photo, { moveX: changeX / side, moveY: changeY / side }));
    });
  const pinch = Gesture.Pinch()
    .enabled(!isDisabled)
    .onChange(({ scaleChange }) => {
      crop.set(adjustCrop(crop.get(), photo, { zoomFactor: scaleChange }));
    });

  const transform = useAnimatedStyle(() => {
    const { centerXPx, centerYPx, zoom } = crop.get();
    return {
      transform: [
        { scale: zoom },
        { translateX: (photo.width / 2 - centerXPx) * pointsPerPx },
        { translateY: (photo.height / 2 - centerYPx) * pointsPerPx },
      ],
    };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)}>
      <View
        accessible
        role="img"
        aria-label={translate('photo.crop.preview')}
        style={styles.canvas}
      >
        <Animated.View
          style={[
            styles.photo,
            { width: photo.width * pointsPerPx, height: photo.height * pointsPerPx },
            transform,
          ]}
        >
          <Image
            source={photo.uri}
            accessibilityLabel=""
            allowDownscaling={false}
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: { ...StyleSheet.absoluteFillObject, alignItems: 'center', justifyContent: 'center' },
  photo: { pointerEvents: 'none' },
});
