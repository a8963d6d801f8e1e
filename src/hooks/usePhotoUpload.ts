import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';

import { uploadPhoto } from '@/lib/api/generated';
import type { BaselinePhoto } from '@/lib/api/generated';
import type { Crop } from '@/lib/photo/crop';
import { cropPhoto } from '@/lib/photo/localPhoto';
import type { LocalPhoto } from '@/lib/photo/localPhoto';
import { cachePhoto } from '@/lib/photo/photoCache';

import { useServices } from './useServices';
import { useSession } from './useSession';

/** Crops `photo` and stores it as the baseline photo. A failure keeps the previous one. */
export function usePhotoUpload(photo: LocalPhoto): UseMutationResult<BaselinePhoto, Error, Crop> {
  const { client } = useSession();
  const { selfieFiles } = useServices();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async (crop: Crop) => {
      const { uri } = await cropPhoto(photo, crop);
      const { data } = await uploadPhoto({
        client,
        ...(await selfieFiles.createUploadOptions(uri)),
      });
      return data;
    },
    onSuccess: (newPhoto) => cachePhoto(queryClient, newPhoto),
  });
}
