import { getPhoto, getPortraitImage } from '@/lib/api/generated';
import type { BaselinePhoto, ImageSize, Portrait } from '@/lib/api/generated';
import type { Client } from '@/lib/api/generated/client';
import type { Session } from '@/lib/auth/sessionStore';
import type { FileCache } from '@/lib/services';
import { TIER_SIZES_PX } from '@/lib/weeks/completeness';

const THUMBNAIL_SIZE_PX = 192;

/** An image on the server. Its content never changes, so `fileName` identifies it for good. */
export interface RemoteImage {
  fileName: string;
  sizePx: number;
  download: (client: Client) => Promise<{ data: unknown }>;
}

export function getPhotoImage(photo: BaselinePhoto): RemoteImage {
  return {
    fileName: `photo-${photo.id}.jpg`,
    sizePx: photo.width,
    download: (client) => getPhoto({ client, responseType: 'arraybuffer' }),
  };
}

export function getPortraitFileName(id: string, size: ImageSize): string {
  return `portrait-${id}-${size}.jpg`;
}

function describePortrait(id: string, size: ImageSize, sizePx: number): RemoteImage {
  return {
    fileName: getPortraitFileName(id, size),
    sizePx,
    download: (client) =>
      getPortraitImage({
        client,
        path: { portrait_id: id },
        query: { size },
        responseType: 'arraybuffer',
      }),
  };
}

export function getFullImage(portrait: Portrait): RemoteImage {
  return describePortrait(portrait.id, 'full', TIER_SIZES_PX[portrait.tier]);
}

export function getThumbnailImage(portraitId: string): RemoteImage {
  return describePortrait(portraitId, 'thumbnail', THUMBNAIL_SIZE_PX);
}

/** Returns the local URI of `image`, downloading it only if it is not cached. */
export async function loadImage(
  image: RemoteImage,
  session: Session,
  fileCache: FileCache,
): Promise<string> {
  const cachedUri = await fileCache.findFile(image.fileName);
  if (cachedUri) {
    return cachedUri;
  }
  const { data } = await image.download(session.client);
  if (!session.isActive()) {
    throw new Error(`The session ended while ${image.fileName} was downloading.`);
  }
  if (!(data instanceof ArrayBuffer)) {
    throw new TypeError(`The response for ${image.fileName} is not an ArrayBuffer.`);
  }
  return fileCache.writeFile(image.fileName, new Uint8Array(data));
}
