import type { SelfieFiles } from '@/lib/services';

export const browserSelfieFiles: SelfieFiles = {
  async createUploadOptions(uri) {
    const response = await fetch(uri);
    return { body: { photo: await response.blob() } };
  },

  // In a browser, the selfies are object URLs that last only as long as the page.
  deleteAllFiles: async () => undefined,
};
