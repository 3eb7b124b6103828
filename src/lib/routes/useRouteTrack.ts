import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { READ_ONCE_QUERY_OPTIONS } from '@/lib/api/createQueryClient';
import { useUserServices } from '@/lib/services/context';

import type { RouteTrack } from './routeRecord';
import { useRoute } from './useRoute';

/** Reads from disk, so it works offline. Keeps the previous track while a newer one loads. */
export function useRouteTrack(routeId: string | null | undefined): UseQueryResult<RouteTrack> {
  const { routes } = useUserServices();
  const route = useRoute(routeId);

  return useQuery({
    queryKey: ['routeTrack', routeId, route?.trackId],
    queryFn: route ? () => routes.loadTrack(route.id) : skipToken,
    placeholderData: (track, query) => (query?.queryKey[1] === routeId ? track : undefined),
    ...READ_ONCE_QUERY_OPTIONS,
  });
}
