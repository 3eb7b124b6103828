import { createTaskQueue } from '@/lib/async/createTaskQueue';
import { reportError } from '@/lib/errors/reportError';
import { STYLE_PATH } from '@/lib/map/tileSourceApi';
import type { UserContext, UserService } from '@/lib/services/types';

import { createAreaDownloader, POLL_INTERVAL_MS } from './areaDownloader';
import { findDownloadRefusal, type AreaEstimate, type DownloadRefusal } from './areaEstimate';
import { createAreaRepository, type AreaRepository } from './areaRepository';
import { findCoveringArea, type OfflineArea } from './offlineArea';
import { createUserPacks } from './userPacks';

export type AreaRequest = AreaEstimate & Pick<OfflineArea, 'name' | 'previewPolyline'>;

interface OfflineAreas extends Required<UserService> {
  store: AreaRepository['store'];
  /** Queues the area unless another already covers it. Resolves to the reason if it is refused. */
  requestArea(request: AreaRequest): Promise<DownloadRefusal | null>;
  retryArea(id: string): Promise<void>;
  /** Cancels a download, or deletes a ready area. */
  removeArea(id: string): Promise<void>;
  dismissEmptyArea(): void;
}

type OfflineAreasDependencies = Pick<
  UserContext,
  'config' | 'network' | 'platform' | 'storage' | 'userId'
> & { createId: () => string };

export function createOfflineAreas(dependencies: OfflineAreasDependencies): OfflineAreas {
  const { config, createId, network, platform, storage, userId } = dependencies;
  const enqueueTask = createTaskQueue();
  const repository = createAreaRepository(storage.records);
  const packs = createUserPacks(platform.offlinePacks, userId);
  const downloader = createAreaDownloader({
    repository,
    packs,
    styleUrl: config.apiUrl + STYLE_PATH,
    getIsOnline: () => network.store.getState().isOnline,
    getFreeBytes: () => platform.files.getFreeBytes(),
  });

  function dismissEmptyArea(): void {
    repository.store.setState({ emptyArea: null });
  }

  async function requestArea(request: AreaRequest): Promise<DownloadRefusal | null> {
    const areas = repository.getAreas();
    if (findCoveringArea(areas, request.bbox)) return null;
    const refusal = findDownloadRefusal(request, areas, await platform.files.getFreeBytes());
    if (refusal) return refusal;
    dismissEmptyArea();
    await repository.addArea({
      ...request,
      id: createId(),
      state: 'queued',
      bytes: 0,
      progress: 0,
    });
    return null;
  }

  async function retryArea(id: string): Promise<void> {
    const area = repository.getAreas().find((storedArea) => storedArea.id === id);
    if (area?.state === 'failed') await repository.saveArea({ ...area, state: 'queued' });
  }

  async function removeArea(id: string): Promise<void> {
    // In this order, a kill leaves an orphaned pack, never a ready area without its tiles.
    try {
      await repository.removeArea(id);
    } finally {
      // A full disk can fail the write above, and deleting the pack is what frees it.
      await packs.deletePack(id);
    }
  }

  async function reconcilePacks(): Promise<void> {
    const areas = repository.getAreas();
    const packIds = await packs.listPackIds();
    for (const id of packIds) {
      if (!areas.some((area) => area.id === id)) await packs.deletePack(id);
    }
    for (const area of areas) {
      if (area.state !== 'ready' || packIds.includes(area.id)) continue;
      await repository.saveArea({
        ...area,
        bytes: 0,
        progress: 0,
        state: 'failed',
        failure: 'pack_missing',
      });
    }
  }

  /** No timer runs while the queue has no work. Returns the function that stops polling. */
  function startPolling(): () => void {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    let isStopped = false;

    function schedulePoll(delayMs: number): void {
      if (isStopped || timeout !== undefined || !downloader.hasWork()) return;
      timeout = setTimeout(() => void pollQueue(), delayMs);
    }

    async function pollQueue(): Promise<void> {
      await enqueueTask(downloader.advanceQueue).catch(reportError);
      timeout = undefined;
      schedulePoll(POLL_INTERVAL_MS);
    }

    const unsubscribeFromAreas = repository.store.subscribe(() => schedulePoll(0));
    const unsubscribeFromNetwork = network.store.subscribe(() => schedulePoll(0));
    schedulePoll(0);
    return () => {
      isStopped = true;
      clearTimeout(timeout);
      unsubscribeFromAreas();
      unsubscribeFromNetwork();
    };
  }

  let stopPolling: (() => void) | undefined;

  return {
    store: repository.store,
    load: repository.loadAreas,
    requestArea: (request) => enqueueTask(() => requestArea(request)),
    retryArea: (id) => enqueueTask(() => retryArea(id)),
    removeArea: (id) => enqueueTask(() => removeArea(id)),
    dismissEmptyArea,

    start() {
      enqueueTask(reconcilePacks).catch(reportError);
      stopPolling = startPolling();
      return stopPolling;
    },

    close() {
      stopPolling?.();
      return enqueueTask(downloader.suspendDownload);
    },

    async erase() {
      for (const id of await packs.listPackIds()) await packs.deletePack(id);
    },
  };
}
