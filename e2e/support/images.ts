import type { Locator, Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';

export interface ImageFile {
  name: string;
  mimeType: string;
  buffer: Buffer<ArrayBuffer>;
}

export const FACE_PHOTO: ImageFile = {
  name: 'selfie.jpg',
  mimeType: 'image/jpeg',
  buffer: readFileSync(path.join(__dirname, '../../server/dev/demo_portrait.jpg')),
};

/** Draws a sky above a field. */
export async function createFacelessPhoto(page: Page): Promise<ImageFile> {
  const base64 = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 800, height: 800 });
    const context = canvas.getContext('2d');
    if (!context) {
      throw new Error('The canvas has no 2d context.');
    }
    context.fillStyle = 'skyblue';
    context.fillRect(0, 0, 800, 500);
    context.fillStyle = 'seagreen';
    context.fillRect(0, 500, 800, 300);
    return canvas.toDataURL('image/jpeg').replace(/^.*,/, '');
  });
  return { name: 'field.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(base64, 'base64') };
}

export function decodeImageSize(page: Page, bytes: Buffer) {
  return page.evaluate(async (base64) => {
    const image = new Image();
    image.src = `data:image/jpeg;base64,${base64}`;
    await image.decode();
    return { width: image.naturalWidth, height: image.naturalHeight };
  }, bytes.toString('base64'));
}

/** Returns the pixel size of the file that `tile` displays, which is 0x0 until it has loaded. */
export function getDisplayedImageSize(tile: Locator) {
  return tile
    .locator('img')
    .first()
    .evaluate((image: HTMLImageElement) => `${image.naturalWidth}x${image.naturalHeight}`);
}
