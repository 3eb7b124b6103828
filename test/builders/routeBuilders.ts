import { randomUUID } from 'node:crypto';

import type { Schema } from '@/lib/api/schema';
import { computeTrackStats } from '@/lib/geo/trackStats';
import { buildNewRecord, type NewRoute } from '@/lib/routes/routeEdits';
import type { RouteRecord, RouteTrack } from '@/lib/routes/routeRecord';
import type { TrackPoint } from '@/lib/routes/types';
import { buildRouteDeletion, buildRouteWrite } from '@/lib/sync/routeWrite';

import { buildStraightTrack } from './trackBuilders';

type RouteWrite = Schema<'RouteWrite'>;
export type WriteOverrides = Partial<RouteWrite>;

export function buildTrack(points: TrackPoint[] = buildStraightTrack()): RouteTrack {
  return { points, waypoints: [] };
}

/** The argument of `routes.createRoute`: 1 km with 100 m of climb. */
export function buildNewRoute(overrides: Partial<NewRoute> = {}): NewRoute {
  return { name: 'Boucle des lacs', sport: 'hike', track: buildTrack(), ...overrides };
}

export function buildRouteRecord(
  overrides: Partial<RouteRecord> = {},
  track = buildTrack(),
): RouteRecord {
  const record = buildNewRecord(buildNewRoute({ track }), {
    createId: randomUUID,
    getNowMs: Date.now,
  });
  return { ...record, ...overrides };
}

/** The request body that creates a route. */
export function buildWrite(overrides: WriteOverrides = {}): RouteWrite {
  const track = buildTrack(overrides.points);
  return { ...buildRouteWrite(buildRouteRecord({}, track), track), ...overrides };
}

/** The request body of a device that applies `changes` to `base`. */
export function buildNextWrite(base: RouteWrite, changes: WriteOverrides): RouteWrite {
  const { visibility, isPrivacyTrimEnabled, ...content } = changes;
  const hasSharingChange = visibility !== undefined || isPrivacyTrimEnabled !== undefined;
  return {
    ...buildRouteWrite(base, base),
    ...(Object.keys(content).length > 0 && {
      updatedAt: new Date().toISOString(),
      contentEditIds: [...base.contentEditIds, randomUUID()],
    }),
    ...(hasSharingChange && { visibilityEditIds: [...base.visibilityEditIds, randomUUID()] }),
    ...(changes.points && computeTrackStats(changes.points)),
    ...changes,
  };
}

export function buildDeletion(
  base: RouteWrite,
  updatedAt = new Date().toISOString(),
): Schema<'RouteDeletion'> {
  return buildRouteDeletion(buildNextWrite(base, { updatedAt }));
}
