import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Schema } from '@/lib/api/schema';
import { useSession } from '@/lib/auth/useSession';
import { useServices } from '@/lib/services/context';

export type PublicRoute = Schema<'PublicRoute'>;

/** Identifies someone's route, in the shape of a screen's search parameters. */
export type PublicRouteParams = { communityId?: string; shareToken?: string };

function buildPath({ communityId, shareToken }: PublicRouteParams): string | null {
  if (communityId) return `/community/${encodeURIComponent(communityId)}`;
  if (shareToken) return `/shared/${encodeURIComponent(shareToken)}`;
  return null;
}

export function usePublicRoute(params: PublicRouteParams): UseQueryResult<PublicRoute> {
  const { api } = useServices();
  const sessionStatus = useSession().status;
  const path = buildPath(params);

  return useQuery({
    // `isOwn` depends on the viewer.
    queryKey: ['publicRoute', path, sessionStatus],
    queryFn: path ? async () => (await api.http.get<PublicRoute>(path)).data : skipToken,
    // A revoked link must not reopen from the cache.
    gcTime: 0,
    structuralSharing: false,
  });
}
