import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { FileCache } from '@/lib/services';

const ACCOUNT_DIRECTORY_NAME = 'account';

function getFile(name: string): File {
  return new File(Paths.cache, ACCOUNT_DIRECTORY_NAME, name);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

export const diskFileCache: FileCache = {
  async findFile(name) {
    const file = getFile(name);
    return file.exists ? file.uri : null;
  },

  async writeFile(name, content) {
    const file = getFile(name);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    return file.uri;
  },

  async deleteFile(name) {
    deleteIfPresent(getFile(name));
  },

  async deleteAllFiles() {
    // The camera, the picker and the image manipulator leave selfies in these directories.
    for (const name of [ACCOUNT_DIRECTORY_NAME, 'Camera', 'ImagePicker', 'ImageManipulator']) {
      deleteIfPresent(new Directory(Paths.cache, name));
    }
    await Image.clearMemoryCache();
  },
};
