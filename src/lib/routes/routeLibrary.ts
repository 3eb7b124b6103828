import { reportError } from '@/lib/errors/reportError';
import type { UserStorage } from '@/lib/storage/userStorage';

import { MAX_PHOTO_COUNT } from './limits';
import {
  applyContentEdit,
  applySharingEdit,
  buildNewRecord,
  type ContentChanges,
  type EditContext,
  hasContentChanges,
  isDescendantOf,
  type NewRoute,
  omitUnchangedFields,
  type RouteUpdate,
} from './routeEdits';
import {
  RouteNotFoundError,
  type RouteRecord,
  type RouteSharing,
  type RouteTrack,
} from './routeRecord';
import { createRouteRepository } from './routeRepository';

export type RouteLibrary = ReturnType<typeof createRouteLibrary>;

interface RouteLibraryDependencies {
  storage: UserStorage;
  createId: EditContext['createId'];
  getNowMs?: EditContext['getNowMs'];
}

/** The user's routes. Every change is durable on the device when its promise resolves. */
export function createRouteLibrary({
  storage,
  createId,
  getNowMs = () => Date.now(),
}: RouteLibraryDependencies) {
  const context: EditContext = { createId, getNowMs };
  const repository = createRouteRepository(storage);
  const { runExclusively } = repository;

  function getRoute(routeId: string): RouteRecord | undefined {
    const record = repository.getRecord(routeId);
    return record?.deleted ? undefined : record;
  }

  function requireRoute(routeId: string): RouteRecord {
    const record = getRoute(routeId);
    if (!record) throw new RouteNotFoundError(routeId);
    return record;
  }

  async function saveRecord(record: RouteRecord, track?: RouteTrack): Promise<RouteRecord> {
    if (record.photoKeys.length > MAX_PHOTO_COUNT) {
      throw new RangeError(
        `photoKeys.length must be at most ${MAX_PHOTO_COUNT}, got ${record.photoKeys.length}`,
      );
    }
    if (record !== repository.getRecord(record.id))
      await repository.saveEntries([{ record, track }]);
    return record;
  }

  function editRoute(routeId: string, applyEdit: (record: RouteRecord) => RouteRecord) {
    return runExclusively(() => saveRecord(applyEdit(requireRoute(routeId))));
  }

  async function saveChanges(base: RouteRecord, changes: RouteUpdate): Promise<RouteRecord> {
    // Only a change that carries a track can restore a route that was deleted meanwhile.
    const current = changes.track ? (repository.getRecord(base.id) ?? base) : requireRoute(base.id);
    const changedFields = omitUnchangedFields(base, changes);
    const record = applySharingEdit(current, changedFields, context);
    if (!hasContentChanges(changedFields)) return saveRecord(record);
    if (isDescendantOf(record, base)) {
      return saveRecord(applyContentEdit(record, changedFields, context), changes.track);
    }
    if (record.hasPendingContent) return saveAsNewRoute(record, changes);

    // The server holds the newer version, and detects the conflict from the edit ids of `base`.
    const outdatedRecord = { ...record, contentEditIds: base.contentEditIds };
    return saveRecord(applyContentEdit(outdatedRecord, changes, context), changes.track);
  }

  /** Keeps both versions when the one that `changes` conflict with exists only on this device. */
  async function saveAsNewRoute(
    record: RouteRecord,
    changes: ContentChanges,
  ): Promise<RouteRecord> {
    const track = changes.track ?? (await repository.readTrack(record));
    const route: NewRoute = { ...record, ...changes, track, id: createId(), visibility: 'private' };
    return saveRecord(buildNewRecord(route, context), track);
  }

  return {
    store: repository.store,
    repository,
    load: repository.load,
    getRoute,

    start() {
      runExclusively(repository.removeUnusedTracks).catch(reportError);
      return () => undefined;
    },

    /** Resolves once the queued writes are done. */
    close: () => runExclusively(() => Promise.resolve()),

    /** Repeating a call with the same `route.id` updates that route instead of duplicating it. */
    createRoute(route: NewRoute): Promise<RouteRecord> {
      return runExclusively(() => {
        const existingRecord = route.id === undefined ? undefined : repository.getRecord(route.id);
        if (!existingRecord) return saveRecord(buildNewRecord(route, context), route.track);
        const record = applyContentEdit(
          applySharingEdit(existingRecord, route, context),
          route,
          context,
        );
        return saveRecord({ ...record, ...route.stats }, route.track);
      });
    },

    /**
     * `base` is the record that the user started from. If the route changed or was deleted since,
     * both versions are kept, and the resolved record can have a new id.
     */
    updateRoute(base: RouteRecord, changes: RouteUpdate): Promise<RouteRecord> {
      return runExclusively(() => saveChanges(base, changes));
    },

    setSharing(routeId: string, changes: Partial<RouteSharing>): Promise<RouteRecord> {
      return editRoute(routeId, (record) => applySharingEdit(record, changes, context));
    },

    addPhotos(routeId: string, photoKeys: readonly string[]): Promise<RouteRecord> {
      return editRoute(routeId, (record) =>
        applyContentEdit(record, { photoKeys: [...record.photoKeys, ...photoKeys] }, context),
      );
    },

    removePhoto(routeId: string, photoKey: string): Promise<RouteRecord> {
      return editRoute(routeId, (record) => {
        const photoKeys = record.photoKeys.filter((key) => key !== photoKey);
        return applyContentEdit(record, { photoKeys }, context);
      });
    },

    /** Does nothing when the route is already deleted. */
    deleteRoute(routeId: string): Promise<void> {
      return runExclusively(async () => {
        const record = getRoute(routeId);
        if (record) await saveRecord({ ...applyContentEdit(record, {}, context), deleted: true });
      });
    },

    markConflictCopyOpened(routeId: string): Promise<void> {
      return runExclusively(async () => {
        const record = getRoute(routeId);
        if (record?.syncState === 'conflict') await saveRecord({ ...record, syncState: 'synced' });
      });
    },

    loadTrack(routeId: string): Promise<RouteTrack> {
      return runExclusively(() => repository.readTrack(requireRoute(routeId)));
    },

    /** Returns a record and the track of the same version, to pass later to `updateRoute`. */
    loadRoute(routeId: string): Promise<{ record: RouteRecord; track: RouteTrack }> {
      return runExclusively(async () => {
        const record = requireRoute(routeId);
        return { record, track: await repository.readTrack(record) };
      });
    },
  };
}
