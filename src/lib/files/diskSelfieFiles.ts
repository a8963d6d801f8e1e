import { toFormData } from 'axios';
import { File } from 'expo-file-system';

import type { SelfieFiles } from '@/lib/services';

import { deleteSelfieDirectories } from './diskFileCache';

export const diskSelfieFiles: SelfieFiles = {
  async createUploadOptions(uri) {
    return {
      body: { photo: new File(uri) },
      // React Native streams a file from this descriptor, which the generated serializer would
      // turn into a JSON string.
      bodySerializer: () => toFormData({ photo: { uri, name: 'photo.jpg', type: 'image/jpeg' } }),
    };
  },

  deleteAllFiles: deleteSelfieDirectories,
};
