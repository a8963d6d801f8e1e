const MIN_ZOOM = 1;
const MAX_ZOOM = 4;

export interface PhotoSize {
  width: number;
  height: number;
}

/** A square region of a photo. At zoom 1, its side is the photo's shorter side. */
export interface Crop {
  centerXPx: number;
  centerYPx: number;
  zoom: number;
}

/** `moveX` and `moveY` move the photo, in fractions of the crop's side. */
export interface CropAdjustment {
  moveX?: number;
  moveY?: number;
  zoomFactor?: number;
}

interface CropRectangle extends PhotoSize {
  originX: number;
  originY: number;
}

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function getCropSidePx(size: PhotoSize, zoom: number): number {
  'worklet';
  return Math.min(size.width, size.height) / zoom;
}

export function createCenteredCrop(size: PhotoSize): Crop {
  return { centerXPx: size.width / 2, centerYPx: size.height / 2, zoom: MIN_ZOOM };
}

/** The result always lies inside the photo. */
export function adjustCrop(crop: Crop, size: PhotoSize, adjustment: CropAdjustment): Crop {
  'worklet';
  const { moveX = 0, moveY = 0, zoomFactor = 1 } = adjustment;
  const zoom = clampValue(crop.zoom * zoomFactor, MIN_ZOOM, MAX_ZOOM);
  const sidePx = getCropSidePx(size, zoom);
  return {
    centerXPx: clampValue(crop.centerXPx - moveX * sidePx, sidePx / 2, size.width - sidePx / 2),
    centerYPx: clampValue(crop.centerYPx - moveY * sidePx, sidePx / 2, size.height - sidePx / 2),
    zoom,
  };
}

/** Rounds to whole pixels, because Android rejects a rectangle that exceeds the photo. */
export function getCropRectangle(crop: Crop, size: PhotoSize): CropRectangle {
  const sidePx = Math.floor(getCropSidePx(size, crop.zoom));
  return {
    originX: clampValue(Math.round(crop.centerXPx - sidePx / 2), 0, size.width - sidePx),
    originY: clampValue(Math.round(crop.centerYPx - sidePx / 2), 0, size.height - sidePx),
    width: sidePx,
    height: sidePx,
  };
}
