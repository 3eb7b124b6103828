import type { Schema } from '@/lib/api/schema';
import type { RouteRecord } from '@/lib/routes/routeRecord';
import type { RouteEntry } from '@/lib/routes/routeRepository';
import { summarizeTrack } from '@/lib/routes/summarizeTrack';

import type { SyncContext } from './syncContext';

/** Replaces the local versions of `routes`. Call it inside `repository.runExclusively`. */
export async function storeServerRoutes(
  { repository, createId }: SyncContext,
  routes: readonly Schema<'Route'>[],
): Promise<void> {
  const entries: RouteEntry[] = [];
  for (const route of routes) {
    const localRecord = repository.getRecord(route.id);
    if (!route.deleted) {
      entries.push(buildEntry(route, localRecord, createId()));
    } else if (localRecord) {
      await repository.removeRecord(localRecord);
    }
  }
  await repository.saveEntries(entries);
}

/** An edit id identifies a track, except for the elevations that an upload fills in. */
function hasSameTrack(route: Schema<'Route'>, record: RouteRecord): boolean {
  return (
    route.contentEditIds.at(-1) === record.contentEditIds.at(-1) && route.climbM === record.climbM
  );
}

function buildEntry(
  route: Schema<'Route'>,
  localRecord: RouteRecord | undefined,
  newTrackId: string,
): RouteEntry {
  const { points, waypoints, ownerId, startGeohash, ...fields } = route;
  const isTrackStored = localRecord !== undefined && hasSameTrack(route, localRecord);
  const isUnopenedCopy = localRecord
    ? localRecord.syncState === 'conflict'
    : route.conflictRouteId !== null;

  return {
    record: {
      ...fields,
      ...summarizeTrack(points, route),
      trackId: isTrackStored ? localRecord.trackId : newTrackId,
      hasPendingContent: false,
      hasPendingVisibility: false,
      syncState: isUnopenedCopy ? 'conflict' : 'synced',
      rejectionCode: null,
    },
    track: isTrackStored ? undefined : { points, waypoints },
  };
}
