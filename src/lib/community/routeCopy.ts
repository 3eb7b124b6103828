import type { NewRoute } from '@/lib/routes/routeEdits';
import type { RouteRecord } from '@/lib/routes/routeRecord';
import { summarizeTrack } from '@/lib/routes/summarizeTrack';

import type { PublicRoute } from './usePublicRoute';

const DISTANCE_TOLERANCE_M = 1;

/** Always a planned route: another user's activity must not count among the user's own. */
export function buildRouteCopy(source: PublicRoute): NewRoute {
  const { id, name, sport, description, kind, points, waypoints } = source;
  return {
    name,
    sport,
    description,
    kind: 'planned',
    visibility: 'private',
    isPrivacyTrimEnabled: kind === 'recorded',
    sourceRouteId: id,
    track: { points, waypoints },
  };
}

/** A copy whose track still matches that of `source`, even if it was renamed. */
export function findUnchangedCopy(
  records: readonly RouteRecord[],
  source: PublicRoute,
): RouteRecord | undefined {
  const copies = records.filter((record) => record.sourceRouteId === source.id);
  if (copies.length === 0) return undefined;

  const { distanceM, previewPolyline } = summarizeTrack(source.points);
  return copies.find(
    (copy) =>
      copy.previewPolyline === previewPolyline &&
      Math.abs(copy.distanceM - distanceM) < DISTANCE_TOLERANCE_M,
  );
}
