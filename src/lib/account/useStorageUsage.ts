import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { computeUsedBytes } from '@/lib/offline/offlineArea';
import { useOfflineAreas } from '@/lib/offline/useOfflineAreas';
import { useServices, useUserServices } from '@/lib/services/context';

export interface StorageUsage {
  mapBytes: number;
  /** Tracks, photos and imported files. */
  routeBytes: number;
  totalBytes: number;
  freeBytes: number;
}

/** Measures the disk again each time that the calling screen gains focus. */
export function useStorageUsage() {
  const { files } = useServices().platform;
  const { storage } = useUserServices();
  const mapBytes = computeUsedBytes(useOfflineAreas());
  const { data, error, refetch } = useQuery({
    queryKey: ['storageUsage'],
    queryFn: async () => ({
      routeBytes: await storage.getSizeBytes(),
      freeBytes: await files.getFreeBytes(),
    }),
    enabled: useIsFocused(),
    staleTime: 0,
  });
  const usage: StorageUsage | undefined = data && {
    ...data,
    mapBytes,
    totalBytes: mapBytes + data.routeBytes,
  };

  return { usage, error, refetch };
}
