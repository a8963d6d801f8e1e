import type { ReactElement } from 'react';

import { FaceImage } from '@/components/ui/FaceImage';
import type { Portrait } from '@/lib/api/generated';
import { getFullImage } from '@/lib/files/images';

import type { TileSize } from './triptychLayout';

interface PortraitImageProps {
  portrait: Portrait;
  size: TileSize;
  onDisplay?: () => void;
}

/** A portrait blurred by the completeness that it was rendered with. */
export function PortraitImage({ portrait, size, onDisplay }: PortraitImageProps): ReactElement {
  return (
    <FaceImage
      image={getFullImage(portrait)}
      width={size.height}
      completeness={portrait.completeness}
      onDisplay={onDisplay}
    />
  );
}
