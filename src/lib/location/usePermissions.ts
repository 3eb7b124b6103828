import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/lib/services/context';
import type { LocationAccess } from '@/platform/location';

import { useIsScreenVisible } from './useIsScreenVisible';

/** Android's quick settings switch location on and off without an app state change. */
const POLL_INTERVAL_MS = 2000;

function useSystemSetting<Value>(
  name: string,
  readValue: () => Promise<Value>,
): UseQueryResult<Value> {
  return useQuery({
    queryKey: ['systemSetting', name],
    queryFn: readValue,
    enabled: useIsScreenVisible(),
    refetchInterval: POLL_INTERVAL_MS,
    staleTime: 0,
  });
}

export function useLocationAccess(): UseQueryResult<LocationAccess> {
  const { location } = useServices().platform;

  return useSystemSetting('location', () => location.getAccess());
}

export function useNotificationPermission(): UseQueryResult<boolean> {
  const { notifications } = useServices().platform;

  return useSystemSetting('notifications', () => notifications.hasPermission());
}
