import type { RouteRecord } from '@/lib/routes/routeRecord';

/** Counts recorded activities. A conflict copy counts only once its other version is deleted. */
export function computeActivityTotals(routes: readonly RouteRecord[]) {
  const routeIds = new Set<string | null>(routes.map(({ id }) => id));
  const activities = routes.filter(
    ({ kind, conflictRouteId }) => kind === 'recorded' && !routeIds.has(conflictRouteId),
  );

  return {
    activityCount: activities.length,
    distanceM: activities.reduce((totalM, { distanceM }) => totalM + distanceM, 0),
    climbM: activities.reduce((totalM, { climbM }) => totalM + (climbM ?? 0), 0),
  };
}
