import { skipToken, useQuery } from '@tanstack/react-query';

import { READ_ONCE_QUERY_OPTIONS } from '@/lib/api/createQueryClient';
import { ApiError } from '@/lib/api/errors';
import {
  usePublicRoute,
  type PublicRoute,
  type PublicRouteParams,
} from '@/lib/community/usePublicRoute';
import { useUserServices } from '@/lib/services/context';

import type { RouteRecord, RouteTrack } from './routeRecord';
import { useRoute } from './useRoute';

export type RouteSourceParams = PublicRouteParams & { routeId?: string };

export type RouteSource =
  | { status: 'none' }
  | { status: 'loading' }
  | { status: 'failed'; error: unknown; retry: () => void }
  | { status: 'own'; route: RouteRecord; track: RouteTrack }
  | { status: 'public'; route: PublicRoute; track: RouteTrack };

/** Loads the route that a screen's parameters name. An own route stays as it was when opened. */
export function useRouteSource({ routeId, ...publicParams }: RouteSourceParams): RouteSource {
  const { routes } = useUserServices();
  const storedRoute = useRoute(routeId);
  const publicQuery = usePublicRoute(publicParams);
  const ownQuery = useQuery({
    queryKey: ['routeSnapshot', routeId],
    queryFn: storedRoute ? () => routes.loadRoute(storedRoute.id) : skipToken,
    ...READ_ONCE_QUERY_OPTIONS,
  });

  if (ownQuery.data)
    return { status: 'own', route: ownQuery.data.record, track: ownQuery.data.track };
  if (publicQuery.data)
    return { status: 'public', route: publicQuery.data, track: publicQuery.data };

  const query = routeId ? ownQuery : publicQuery;
  const error = routeId && !storedRoute ? new ApiError('route_not_available') : query.error;
  if (query.isFetching) return { status: 'loading' };
  if (!error) return { status: 'none' };
  return { status: 'failed', error, retry: () => void query.refetch() };
}
