import { createStore } from 'zustand/vanilla';

import { createTaskQueue } from '@/lib/async/createTaskQueue';
import { reportError } from '@/lib/errors/reportError';
import type { UserStorage } from '@/lib/storage/userStorage';

import { hasLocalChanges, type RouteRecord, type RouteTrack } from './routeRecord';

const RECORD_KEY_PREFIX = 'routes/';
const TRACK_DIRECTORY = 'tracks';

export interface RoutesState {
  /** Includes deletions that await upload. */
  recordsById: ReadonlyMap<string, RouteRecord>;
  /** Routes that are not deleted, most recently updated first. */
  routes: RouteRecord[];
  /** Records with a pending or rejected change, deletions included. */
  unsyncedRecords: RouteRecord[];
}

export interface RouteEntry {
  record: RouteRecord;
  /** Required when `record.trackId` is new. */
  track?: RouteTrack | undefined;
}

export type RouteRepository = ReturnType<typeof createRouteRepository>;

function buildState(recordsById: ReadonlyMap<string, RouteRecord>): RoutesState {
  const records = Array.from(recordsById.values()).sort(compareByRecency);
  return {
    recordsById,
    routes: records.filter((record) => !record.deleted),
    unsyncedRecords: records.filter(hasLocalChanges),
  };
}

function compareByRecency(first: RouteRecord, second: RouteRecord): number {
  if (first.updatedAt === second.updatedAt) return first.id < second.id ? -1 : 1;
  return first.updatedAt > second.updatedAt ? -1 : 1;
}

const buildTrackFileName = (trackId: string) => `${trackId}.json`;
const buildTrackPath = (trackId: string) => `${TRACK_DIRECTORY}/${buildTrackFileName(trackId)}`;

/** Stores records and tracks. `store` changes only after the disk does. */
export function createRouteRepository({ records, files }: Pick<UserStorage, 'records' | 'files'>) {
  const store = createStore<RoutesState>(() => buildState(new Map()));
  const getRecord = (routeId: string) => store.getState().recordsById.get(routeId);

  /** The change is already durable, so a failure here only leaves a file for `removeUnusedTracks`. */
  async function removeTrack(trackId: string): Promise<void> {
    await files.remove(buildTrackPath(trackId)).catch(reportError);
  }

  return {
    store,
    getRecord,

    /** Wrap every read-modify-write sequence in it, so that edits and sync never interleave. */
    runExclusively: createTaskQueue(),

    async load(): Promise<void> {
      const storedRecords = await records.readAll<RouteRecord>(RECORD_KEY_PREFIX);
      store.setState(buildState(new Map(storedRecords.map((record) => [record.id, record]))));
    },

    async readTrack({ id, trackId }: RouteRecord): Promise<RouteTrack> {
      const json = await files.readText(buildTrackPath(trackId));
      if (json === null) throw new Error(`Track file ${trackId} of route ${id} is missing`);
      return JSON.parse(json) as RouteTrack;
    },

    /** Writes new files, then records, then removes old files: a kill never breaks a record. */
    async saveEntries(entries: readonly RouteEntry[]): Promise<void> {
      if (entries.length === 0) return;
      for (const { record, track } of entries) {
        if (track) await files.writeText(buildTrackPath(record.trackId), JSON.stringify(track));
      }
      await records.writeMany(entries.map(({ record }) => [RECORD_KEY_PREFIX + record.id, record]));

      const previousRecordsById = store.getState().recordsById;
      const recordsById = new Map(previousRecordsById);
      for (const { record } of entries) recordsById.set(record.id, record);
      store.setState(buildState(recordsById));

      for (const { record } of entries) {
        const previousTrackId = previousRecordsById.get(record.id)?.trackId;
        if (previousTrackId && previousTrackId !== record.trackId)
          await removeTrack(previousTrackId);
      }
    },

    async removeRecord(record: RouteRecord): Promise<void> {
      await records.remove(RECORD_KEY_PREFIX + record.id);
      const recordsById = new Map(store.getState().recordsById);
      recordsById.delete(record.id);
      store.setState(buildState(recordsById));
      await removeTrack(record.trackId);
    },

    /** Removes the files that a kill or a failed write left without a record. */
    async removeUnusedTracks(): Promise<void> {
      const usedFileNames = new Set(
        Array.from(store.getState().recordsById.values(), ({ trackId }) =>
          buildTrackFileName(trackId),
        ),
      );
      for (const fileName of await files.list(TRACK_DIRECTORY)) {
        if (!usedFileNames.has(fileName)) await files.remove(`${TRACK_DIRECTORY}/${fileName}`);
      }
    },
  };
}
