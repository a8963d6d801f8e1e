import { useWindowDimensions } from 'react-native';

import type { ArchSize } from '@/components/ui/arch';
import { SCREEN_MARGIN } from '@/constants/layout';
import type { Variant } from '@/lib/api/generated';

export const TILE_GAP = 6;
const MAX_TRIPTYCH_WIDTH = 480;
const PREDICTION_WIDTH_FRACTION = 0.44;
const TILE_ASPECT_RATIO = 1.58;

export type TileSize = Required<ArchSize>;

export function computeTileSize(variant: Variant, triptychWidth: number): TileSize {
  const predictionWidth = Math.floor(triptychWidth * PREDICTION_WIDTH_FRACTION);
  const sideWidth = Math.floor((triptychWidth - predictionWidth) / 2) - TILE_GAP;
  const width = variant === 'prediction' ? predictionWidth : sideWidth;
  return { width, height: Math.round(width * TILE_ASPECT_RATIO) };
}

export function useTriptychWidth(): number {
  return Math.min(useWindowDimensions().width - 2 * SCREEN_MARGIN, MAX_TRIPTYCH_WIDTH);
}
