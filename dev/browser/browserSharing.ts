import { domToBlob } from 'modern-screenshot';

import type { Sharing } from '@/lib/services';

const DOWNLOAD_NAMES = { 'image/jpeg': 'morrow.jpg', 'text/csv': 'morrow.csv' };

/** Downloads the file where a phone opens its share sheet. */
export const browserSharing: Sharing = {
  async captureView(view, size) {
    if (!(view instanceof HTMLElement)) {
      throw new TypeError('view must be an HTMLElement in the browser preview.');
    }
    // The default size is the bounding box, which an ancestor's transform shrinks.
    const { offsetWidth: width, offsetHeight: height } = view;
    const scale = size.width / width;
    const blob = await domToBlob(view, { type: 'image/jpeg', width, height, scale });
    return new Uint8Array(await blob.arrayBuffer());
  },

  async shareFile(uri, mimeType) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = DOWNLOAD_NAMES[mimeType];
    link.click();
  },
};
