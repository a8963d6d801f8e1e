import { useEffect, useRef } from 'react';

import { getPhotoImage } from '@/lib/files/images';

import { useServices } from './useServices';
import { useUser } from './useUser';

/** Deletes the baseline photo's cached file once the photo is deleted or replaced on any device. */
export function usePhotoFileCleanup(): void {
  const { fileCache } = useServices();
  const { photo } = useUser();
  const fileName = photo && getPhotoImage(photo).fileName;
  const previousFileName = useRef(fileName);

  useEffect(() => {
    if (previousFileName.current && previousFileName.current !== fileName) {
      void fileCache.deleteFile(previousFileName.current);
    }
    previousFileName.current = fileName;
  }, [fileName, fileCache]);
}
