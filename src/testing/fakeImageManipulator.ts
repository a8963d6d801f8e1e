import type { PhotoSize } from '@/lib/photo/crop';

/** The images that can be decoded, by URI. Each saved result is added. */
export const imageFiles = new Map<string, PhotoSize & { format: string }>();

export const SaveFormat = { JPEG: 'jpeg' };

function manipulate(sourceUri: string) {
  const source = imageFiles.get(sourceUri);
  if (!source) {
    throw new Error(`${sourceUri} is not an image.`);
  }
  let { width, height } = source;
  const context = {
    crop(rectangle: PhotoSize) {
      ({ width, height } = rectangle);
      return context;
    },
    resize(size: { width: number; height?: number }) {
      height = size.height ?? Math.round((height * size.width) / width);
      width = size.width;
      return context;
    },
    renderAsync: async () => ({
      width,
      height,
      release: jest.fn(),
      async saveAsync({ format }: { format: string }) {
        const uri = `file:///ImageManipulator/${imageFiles.size}`;
        imageFiles.set(uri, { width, height, format });
        return { uri, width, height };
      },
    }),
    release: jest.fn(),
  };
  return context;
}

/** Replaces expo-image-manipulator, and tracks only each image's size and format. */
export const ImageManipulator = { manipulate };
