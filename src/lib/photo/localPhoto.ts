import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImageManipulatorContext } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { getCropRectangle } from './crop';
import type { Crop, PhotoSize } from './crop';

/** Bounds the preview's memory, and leaves enough pixels to zoom in. */
const MAX_PREVIEW_SHORT_SIDE_PX = 2048;
/** The size that the server stores. */
const MAX_UPLOAD_SIDE_PX = 1024;
const JPEG_QUALITY = 0.92;

/** An upright JPEG without metadata, in the cache directory. */
export interface LocalPhoto extends PhotoSize {
  uri: string;
}

async function saveJpeg(context: ImageManipulatorContext): Promise<LocalPhoto> {
  const image = await context.renderAsync();
  const photo = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // The JavaScript garbage collector does not see the size of these native bitmaps.
  image.release();
  context.release();
  return photo;
}

/** Decodes any format that the system can, whatever the file's name or EXIF orientation. */
export async function importPhoto(uri: string): Promise<LocalPhoto> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const scale = MAX_PREVIEW_SHORT_SIDE_PX / Math.min(original.width, original.height);
  if (scale < 1) {
    context.resize({ width: Math.round(original.width * scale) });
  }
  original.release();
  return saveJpeg(context);
}

/** Returns null if the user cancels. The system picker needs no permission. */
export async function pickPhoto(): Promise<LocalPhoto | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  return assets?.[0] ? importPhoto(assets[0].uri) : null;
}

export function cropPhoto(photo: LocalPhoto, crop: Crop): Promise<LocalPhoto> {
  const rectangle = getCropRectangle(crop, photo);
  const sidePx = Math.min(rectangle.width, MAX_UPLOAD_SIDE_PX);
  return saveJpeg(
    ImageManipulator.manipulate(photo.uri)
      .crop(rectangle)
      .resize({ width: sidePx, height: sidePx }),
  );
}
