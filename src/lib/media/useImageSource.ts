import { skipToken, useQuery } from '@tanstack/react-query';
import type { ImageSource } from 'expo-image';
import { use, useMemo } from 'react';

import { UserServicesContext, useServices } from '@/lib/services/context';

/**
 * `photo` is a media key or a server-relative path. A photo added on this device is read from its
 * local file. Returns null without a `photo`, and while that file's URI loads. Works signed out.
 */
export function useImageSource(photo: string | null | undefined): ImageSource | null {
  const { api } = useServices();
  const media = use(UserServicesContext)?.media;
  const { data: localUri, isLoading } = useQuery({
    queryKey: ['localMediaUri', photo],
    queryFn: photo && media?.hasLocalFile(photo) ? () => media.getLocalUri(photo) : skipToken,
    staleTime: Infinity,
  });

  return useMemo(() => {
    if (!photo || isLoading) return null;
    if (localUri) return { uri: localUri };
    const path = photo.startsWith('/') ? photo : `/media/${photo}`;
    return { uri: api.buildUrl(path), headers: api.getAuthHeaders() };
  }, [api, photo, isLoading, localUri]);
}
