import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useServices } from '@/lib/services/context';

import { computeUsedBytes } from './offlineArea';
import { useOfflineAreas } from './useOfflineAreas';

/** The phone's free storage, read again when the maps' size changes or the user comes back. */
export function useFreeBytes(): number | undefined {
  const { appLifecycle, files } = useServices().platform;
  const { data, refetch } = useQuery({
    queryKey: ['freeBytes', computeUsedBytes(useOfflineAreas())],
    queryFn: () => files.getFreeBytes(),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  useFocusEffect(
    useCallback(() => {
      void refetch();
      return appLifecycle.addListener(() => void refetch());
    }, [appLifecycle, refetch]),
  );

  return data;
}
