import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { Schema } from '@/lib/api/schema';
import { useIsOnline } from '@/lib/network/useIsOnline';
import { usePreferences } from '@/lib/preferences/usePreferences';
import type { Coordinate } from '@/lib/routes/types';
import { useServices } from '@/lib/services/context';

import { buildSearchParams, fetchCommunityPage, type CommunityRoute } from './communityApi';
import type { SearchFilters } from './searchFilters';

export type NextPage =
  { status: 'none' | 'loading' } | { status: 'available' | 'failed'; load: () => void };

export type CommunitySearch =
  | { status: 'loading' }
  | { status: 'offline' | 'empty' }
  | { status: 'failed'; error: unknown; retry: () => void }
  | { status: 'found'; routes: CommunityRoute[]; nextPage: NextPage };

/** A route published between two requests shifts the next page, which then repeats an entry. */
function mergePages({ pages }: InfiniteData<Schema<'CommunityPage'>>): CommunityRoute[] {
  const routes = pages.flatMap((page) => page.routes);
  return [...new Map(routes.map((route) => [route.id, route])).values()];
}

/**
 * Loaded results outlive the connection, and are refreshed when the screen regains focus.
 * A new `searchIndex` bypasses the cache, for a user who searches the same place again.
 */
export function useCommunitySearch(
  center: Coordinate,
  filters: SearchFilters,
  searchIndex: number,
): CommunitySearch {
  const { api } = useServices();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const params = buildSearchParams(center, filters, usePreferences().units);
  const query = useInfiniteQuery({
    queryKey: ['community', params, searchIndex],
    queryFn: ({ pageParam, signal }) =>
      fetchCommunityPage(api, { ...params, page: pageParam }, signal),
    initialPageParam: 1,
    getNextPageParam: (lastPage, pages) => (lastPage.hasMore ? pages.length + 1 : null),
    select: mergePages,
    enabled: isOnline && isFocused,
    staleTime: 0,
  });

  function getNextPage(): NextPage {
    if (!query.hasNextPage) return { status: 'none' };
    if (query.isFetching) return { status: 'loading' };
    return {
      status: query.isFetchNextPageError ? 'failed' : 'available',
      load: () => void query.fetchNextPage(),
    };
  }

  const { data: routes, error, isFetching } = query;
  if (routes && routes.length > 0) return { status: 'found', routes, nextPage: getNextPage() };
  if (!isOnline) return { status: 'offline' };
  if (error && !isFetching) return { status: 'failed', error, retry: () => void query.refetch() };
  return routes ? { status: 'empty' } : { status: 'loading' };
}
