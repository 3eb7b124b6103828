import { reportError } from '@/lib/errors/reportError';
import type { OfflinePacks, OfflinePackStatus } from '@/platform/offlinePacks';

import { downloadPack } from './downloadPack';

const CACHE_NAME_PREFIX = 'offline-pack:';
const INITIAL_STATUS: OfflinePackStatus = { isComplete: false, progress: 0, tileBytes: 0 };

const statuses = new Map<string, OfflinePackStatus>();
const abortControllers = new Map<string, AbortController>();

/** Each pack is a Cache Storage cache of real tiles, which the preview's map falls back on. */
export const previewOfflinePacks: OfflinePacks = {
  async startDownload(definition) {
    const { id } = definition;
    const cache = await caches.open(`${CACHE_NAME_PREFIX}${id}`);
    const abortController = new AbortController();
    const { signal } = abortController;
    abortControllers.get(id)?.abort();
    abortControllers.set(id, abortController);
    statuses.set(id, INITIAL_STATUS);

    const onStatus = (status: OfflinePackStatus) => statuses.set(id, status);
    downloadPack(definition, { cache, signal, onStatus }).catch((error: unknown) => {
      if (!signal.aborted) reportError(error);
    });
  },

  pauseDownload(id) {
    abortControllers.get(id)?.abort();
    return Promise.resolve();
  },

  getStatus(id) {
    const status = statuses.get(id);
    return status
      ? Promise.resolve(status)
      : Promise.reject(new Error(`No offline pack has id ${id}`));
  },

  async deletePack(id) {
    abortControllers.get(id)?.abort();
    statuses.delete(id);
    await caches.delete(`${CACHE_NAME_PREFIX}${id}`);
  },

  async listPackIds() {
    const cacheNames = await caches.keys();
    return cacheNames
      .filter((name) => name.startsWith(CACHE_NAME_PREFIX))
      .map((name) => name.slice(CACHE_NAME_PREFIX.length));
  },
};
