import ImageOff from 'lucide-react-native/icons/image-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { ArchOutline } from '@/components/ui/ArchOutline';
import { FaceImage } from '@/components/ui/FaceImage';
import { Icon } from '@/components/ui/Icon';
import { PortraitFrame } from '@/components/ui/PortraitFrame';
import { Touchable } from '@/components/ui/Touchable';
import { createStyleHook } from '@/hooks/useColors';
import { translate } from '@/i18n';
import type { Portrait, Variant } from '@/lib/api/generated';
import { getFullImage } from '@/lib/files/images';
import { findPortrait } from '@/lib/portraits/triptych';
import type { Triptych } from '@/lib/portraits/triptych';

import { LockedTile } from './LockedTile';
import { PortraitImage } from './PortraitImage';
import { TileColumn } from './TileColumn';
import { TileRow } from './TileRow';
import { computeTileSize, useTriptychWidth } from './triptychLayout';
import { useRevealAnimation } from './useRevealAnimation';

interface TriptychViewProps {
  triptych: Triptych;
  prediction: Portrait;
  /** True until a first viewing starts. */
  isConcealed: boolean;
  onOpen: (portrait: Portrait) => void;
}

/** Tiles stay mounted across weeks and horizons, which is what crossfades their images. */
export function TriptychView({
  triptych,
  prediction,
  isConcealed,
  onOpen,
}: TriptychViewProps): ReactElement {
  const styles = useStyles();
  const triptychWidth = useTriptychWidth();
  const predictionSize = computeTileSize('prediction', triptychWidth);
  const sideSize = computeTileSize('worst', triptychWidth);
  const animatedStyles = useRevealAnimation(isConcealed, sideSize.width);
  // The blurred cover outlives `isConcealed` to fade out, but scrubbing must not blur every week.
  const [coveredId, setCoveredId] = useState<string>();
  if (isConcealed && coveredId !== prediction.id) {
    setCoveredId(prediction.id);
  }

  function renderSideTile(variant: Variant): ReactElement {
    if (triptych.isEnvelopeLocked) {
      return <LockedTile variant={variant} prediction={prediction} size={sideSize} />;
    }
    const names = { variant: translate(`variants.${variant}`) };
    const portrait = findPortrait(triptych.portraits, variant);
    if (!portrait) {
      return (
        <View accessible role="img" aria-label={translate('reveal.absentLabel', names)}>
          <ArchOutline {...sideSize}>
            <Icon
              icon={triptych.status === 'rendering' ? Sparkles : ImageOff}
              color="onBackgroundMuted"
            />
          </ArchOutline>
        </View>
      );
    }
    return (
      <Touchable
        aria-label={translate('reveal.portraitLabel', names)}
        onPress={() => onOpen(portrait)}
      >
        <PortraitFrame {...sideSize}>
          <PortraitImage portrait={portrait} size={sideSize} />
        </PortraitFrame>
      </Touchable>
    );
  }

  return (
    <TileRow>
      <Animated.View style={animatedStyles.worst}>
        <TileColumn variant="worst">{renderSideTile('worst')}</TileColumn>
      </Animated.View>
      <View style={styles.front}>
        <TileColumn variant="prediction">
          <Touchable
            aria-label={translate('reveal.portraitLabel', {
              variant: translate('variants.prediction'),
            })}
            onPress={() => onOpen(prediction)}
          >
            <PortraitFrame isHighlighted {...predictionSize}>
              <PortraitImage portrait={prediction} size={predictionSize} />
              {coveredId === prediction.id && (
                <Animated.View style={[StyleSheet.absoluteFill, styles.cover, animatedStyles.blur]}>
                  <FaceImage
                    image={getFullImage(prediction)}
                    width={predictionSize.height}
                    completeness={0}
                  />
                </Animated.View>
              )}
            </PortraitFrame>
          </Touchable>
        </TileColumn>
      </View>
      <Animated.View style={animatedStyles.best}>
        <TileColumn variant="best">{renderSideTile('best')}</TileColumn>
      </Animated.View>
    </TileRow>
  );
}

const useStyles = createStyleHook((colors) => ({
  front: { zIndex: 1 },
  // Opaque, because the sharp image below may decode first.
  cover: { backgroundColor: colors.stageTop },
}));
