import { normalizeSearchText } from '@/lib/text/normalizeSearchText';

import type { RouteRecord } from './routeRecord';
import type { RouteKind, Sport } from './types';

export interface RouteFilter {
  kind: RouteKind | 'all';
  /** Empty for every sport. */
  sports: Sport[];
  query: string;
}

export const EMPTY_ROUTE_FILTER: RouteFilter = { kind: 'all', sports: [], query: '' };

/** A name matches when it contains every word of the query, ignoring case and accents. */
export function filterRoutes(routes: readonly RouteRecord[], filter: RouteFilter): RouteRecord[] {
  const words = normalizeSearchText(filter.query).split(' ').filter(Boolean);

  return routes.filter(
    (route) =>
      (filter.kind === 'all' || route.kind === filter.kind) &&
      (filter.sports.length === 0 || filter.sports.includes(route.sport)) &&
      words.every((word) => normalizeSearchText(route.name).includes(word)),
  );
}
