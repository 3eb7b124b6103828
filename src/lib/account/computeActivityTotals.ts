import type { RouteRecord } from '@/lib/routes/routeRecord';

type CountedRoute = Pick<RouteRecord, 'kind' | 'distanceM' | 'climbM' | 'conflictRouteId'>;

/** Counts recorded activities only. A conflict copy would count the same activity twice. */
export function computeActivityTotals(routes: readonly CountedRoute[]) {
  const activities = routes.filter(
    ({ kind, conflictRouteId }) => kind === 'recorded' && conflictRouteId === null,
  );

  return {
    activityCount: activities.length,
    distanceM: activities.reduce((totalM, { distanceM }) => totalM + distanceM, 0),
    climbM: activities.reduce((totalM, { climbM }) => totalM + (climbM ?? 0), 0),
  };
}
