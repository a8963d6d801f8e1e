import { skipToken, useQuery } from '@tanstack/react-query';
import type { UseQueryOptions } from '@tanstack/react-query';
import { useCallback } from 'react';

import { IMAGES_KEY } from '@/lib/api/queryKeys';
import { loadImage } from '@/lib/files/images';
import type { RemoteImage } from '@/lib/files/images';

import { useServices } from './useServices';
import { useSession } from './useSession';

type ImageQueryFactory = (image: RemoteImage | null) => UseQueryOptions<string>;

/** Returns a builder of query options, for loading and prefetching images. */
export function useImageQueryFactory(): ImageQueryFactory {
  const session = useSession();
  const { fileCache } = useServices();
  return useCallback(
    (image) => ({
      queryKey: [...IMAGES_KEY, image?.fileName],
      queryFn: image ? () => loadImage(image, session, fileCache) : skipToken,
      staleTime: Infinity,
      networkMode: 'offlineFirst',
      // The system may evict a cached file, so its URI is resolved again on each launch.
      meta: { isVolatile: true },
    }),
    [session, fileCache],
  );
}

/** Returns the local URI of `image`, or undefined until it is available. */
export function useCachedImage(image: RemoteImage | null): string | undefined {
  const createImageQuery = useImageQueryFactory();
  return useQuery(createImageQuery(image)).data;
}
