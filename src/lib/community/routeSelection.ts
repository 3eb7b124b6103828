import type { CommunityRoute } from './communityApi';

export interface RouteSelection {
  routeId: string;
  /** Restricts the list to the routes of one trailhead. Null lists every result. */
  trailheadRouteIds: string[] | null;
}

/**
 * The routes to list, the selected one first: the sheet holds its list at the top unless it is
 * fully expanded, so it cannot scroll to a card. Ignores a selection that left the results.
 */
export function applySelection(
  routes: CommunityRoute[],
  selection: RouteSelection | null,
): CommunityRoute[] {
  const selectedRoute = routes.find((route) => route.id === selection?.routeId);
  if (!selection || !selectedRoute) return routes;

  const { trailheadRouteIds } = selection;
  const otherRoutes = routes.filter(
    (route) =>
      route !== selectedRoute && (!trailheadRouteIds || trailheadRouteIds.includes(route.id)),
  );
  return [selectedRoute, ...otherRoutes];
}
