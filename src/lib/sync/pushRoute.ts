import type { ApiErrorCode } from '@/lib/api/errors';
import type { Schema } from '@/lib/api/schema';
import { isLocalMediaKey } from '@/lib/media/mediaLibrary';
import type { RouteRecord, RouteTrack } from '@/lib/routes/routeRecord';
import type { RouteEntry, RouteRepository } from '@/lib/routes/routeRepository';

import { isRejection } from './rejection';
import {
  buildRouteDeletion,
  buildRouteWrite,
  fillWriteElevations,
  uploadWriteMedia,
} from './routeWrite';
import { storeServerRoutes } from './storeServerRoutes';
import { deleteRoute, putRoute, type WriteResult } from './syncApi';
import type { SyncContext } from './syncContext';

/** Uploads one pending route. Rejects when the failure is temporary, leaving the route pending. */
export async function pushRoute(
  context: SyncContext,
  routeId: string,
): Promise<{ hasConflict: boolean }> {
  const { repository } = context;
  const entry = await repository.runExclusively(() => readEntry(repository, routeId));
  if (!entry) return { hasConflict: false };
  const { record, track } = entry;

  // An edit made during the upload stays pending, and its own upload brings the server's version.
  const saveUnlessEdited = (save: () => Promise<void>) =>
    repository.runExclusively(async () => {
      if (repository.getRecord(routeId) === record) await save();
    });

  try {
    const { currentRoute, hasConflict } = track
      ? await uploadRoute(context, record, track)
      : await deleteRoute(context, routeId, buildRouteDeletion(record));
    await saveUnlessEdited(() => storeServerRoutes(context, [currentRoute]));
    return { hasConflict };
  } catch (error) {
    if (!isRejection(error)) throw error;
    await saveUnlessEdited(() => storeRejection(repository, record, error.code));
    return { hasConflict: false };
  }
}

/** The entry of a deletion has no track. */
async function readEntry(repository: RouteRepository, routeId: string): Promise<RouteEntry | null> {
  const record = repository.getRecord(routeId);
  if (!record) return null;
  return record.deleted ? { record } : { record, track: await repository.readTrack(record) };
}

async function uploadRoute(
  context: SyncContext,
  record: RouteRecord,
  track: RouteTrack,
): Promise<WriteResult> {
  const write = buildRouteWrite(record, track);
  if (!record.hasPendingContent) return putRoute(context, record.id, write);

  await revokeSharingBeforePhotos(context, record, write);
  const writeWithMedia = await uploadWriteMedia(context, write);
  return putRoute(context, record.id, await fillWriteElevations(context, writeWithMedia));
}

/** A slow or refused photo must not keep a route shared after the user made it private. */
async function revokeSharingBeforePhotos(
  context: SyncContext,
  record: RouteRecord,
  write: Schema<'RouteWrite'>,
): Promise<void> {
  const isRevocation = record.shareToken !== null && record.visibility === 'private';
  if (!isRevocation || !record.photoKeys.some(isLocalMediaKey)) return;
  // With only the last synced edit id, the server ignores this write's content.
  const contentEditIds = record.contentEditIds.slice(0, 1);
  await putRoute(context, record.id, { ...write, contentEditIds, photoKeys: [] });
}

function storeRejection(
  repository: RouteRepository,
  record: RouteRecord,
  rejectionCode: ApiErrorCode,
): Promise<void> {
  if (record.deleted && rejectionCode === 'not_found') return repository.removeRecord(record);
  return repository.saveEntries([{ record: { ...record, syncState: 'local', rejectionCode } }]);
}
