import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { FileCache } from '@/lib/services';

const ACCOUNT_DIRECTORY_NAME = 'account';
/** The output directories of the camera, the picker and the manipulator, on both platforms. */
const SELFIE_DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'ImageManipulator'];

function getFile(name: string): File {
  return new File(Paths.cache, ACCOUNT_DIRECTORY_NAME, name);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

export async function deleteSelfieDirectories(): Promise<void> {
  for (const name of SELFIE_DIRECTORY_NAMES) {
    deleteIfPresent(new Directory(Paths.cache, name));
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
    deleteIfPresent(new Directory(Paths.cache, ACCOUNT_DIRECTORY_NAME));
    await deleteSelfieDirectories();
    await Image.clearMemoryCache();
  },
};
