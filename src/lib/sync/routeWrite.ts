import { ApiError } from '@/lib/api/errors';
import type { Schema } from '@/lib/api/schema';
import { fillElevations } from '@/lib/elevation/fillElevations';
import { computeClimbTotals } from '@/lib/geo/climb';
import type { RouteTrack } from '@/lib/routes/routeRecord';

import { isRejection } from './rejection';
import type { SyncContext } from './syncContext';

type RouteWrite = Schema<'RouteWrite'>;
type RouteFields = Omit<RouteWrite, keyof RouteTrack>;

export function buildRouteDeletion(record: RouteFields): Schema<'RouteDeletion'> {
  const { updatedAt, visibility, isPrivacyTrimEnabled, contentEditIds, visibilityEditIds } = record;
  return { updatedAt, visibility, isPrivacyTrimEnabled, contentEditIds, visibilityEditIds };
}

export function buildRouteWrite(
  record: RouteFields,
  { points, waypoints }: RouteTrack,
): RouteWrite {
  return {
    ...buildRouteDeletion(record),
    points,
    waypoints,
    name: record.name,
    sport: record.sport,
    description: record.description,
    kind: record.kind,
    distanceM: record.distanceM,
    climbM: record.climbM,
    descentM: record.descentM,
    durationS: record.durationS,
    bbox: record.bbox,
    sourceRouteId: record.sourceRouteId,
    fileKey: record.fileKey,
    photoKeys: record.photoKeys,
    createdAt: record.createdAt,
  };
}

/** Adds no edit id: the fill belongs to the pending edit, so it cannot cause a conflict. */
export async function fillWriteElevations(
  { api, signal }: SyncContext,
  write: RouteWrite,
): Promise<RouteWrite> {
  if (write.climbM !== null) return write;
  try {
    const points = await fillElevations(api, write.points, signal);
    const totals = computeClimbTotals(points);
    return totals.climbM === null ? write : { ...write, ...totals, points };
  } catch (error) {
    // The route uploads without a climb, which its detail screen can fill later.
    if (error instanceof ApiError) return write;
    throw error;
  }
}

/** Replaces local media keys with server keys. */
export async function uploadWriteMedia(
  context: SyncContext,
  write: RouteWrite,
): Promise<RouteWrite> {
  const photoKeys: string[] = [];
  for (const photoKey of write.photoKeys) {
    const serverKey = await context.media.uploadFile(photoKey, context.signal);
    if (serverKey !== null) photoKeys.push(serverKey);
  }
  const fileKey = write.fileKey && (await uploadOriginalFile(context, write.fileKey));
  return { ...write, photoKeys, fileKey };
}

async function uploadOriginalFile(
  { media, signal }: SyncContext,
  fileKey: string,
): Promise<string | null> {
  try {
    return await media.uploadFile(fileKey, signal);
  } catch (error) {
    // The user cannot detach an original, and the route already holds its track.
    if (isRejection(error)) return null;
    throw error;
  }
}
