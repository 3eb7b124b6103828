import { reportError } from '@/lib/errors/reportError';
import type { OfflinePacks } from '@/platform/offlinePacks';

import { MAX_TOTAL_BYTES } from './areaEstimate';
import type { AreaRepository } from './areaRepository';
import { computeUsedBytes, type DownloadFailure, type OfflineArea } from './offlineArea';

export const POLL_INTERVAL_MS = 500;
export const STALL_TIMEOUT_MS = 30_000;
/** A stall with less free space than this is attributed to storage, not to the network. */
const FULL_STORAGE_BYTES = 10e6;

interface AreaDownloaderDependencies {
  repository: AreaRepository;
  packs: OfflinePacks;
  styleUrl: string;
  getIsOnline: () => boolean;
  getFreeBytes: () => Promise<number>;
}

/** Downloads one area at a time. Calls must not overlap. */
export function createAreaDownloader(dependencies: AreaDownloaderDependencies) {
  const { repository, packs, styleUrl, getIsOnline, getFreeBytes } = dependencies;
  // Counted in polls, not by the clock, so that time spent suspended is not taken for a stall.
  let unchangedPollCount = 0;
  let lastPackProgress = 0;

  function findArea(state: OfflineArea['state']): OfflineArea | undefined {
    return repository.getAreas().find((area) => area.state === state);
  }

  async function startDownload(area: OfflineArea): Promise<void> {
    const [south, west, north, east] = area.bbox;
    unchangedPollCount = 0;
    lastPackProgress = 0;
    await packs.startDownload({
      id: area.id,
      styleUrl,
      bounds: [west, south, east, north],
      minTileZoom: area.minZoom,
      maxTileZoom: area.maxZoom,
    });
    await repository.saveArea({ ...area, state: 'downloading' });
  }

  async function failDownload(area: OfflineArea, failure: DownloadFailure): Promise<void> {
    await Promise.all([
      repository.saveArea({ ...area, state: 'failed', failure }),
      packs.pauseDownload(area.id),
    ]);
  }

  async function completeDownload(area: OfflineArea): Promise<void> {
    if (area.bytes > 0) {
      const downloadedAt = new Date().toISOString();
      await repository.saveArea({ ...area, state: 'ready', progress: 1, downloadedAt });
      return;
    }
    repository.store.setState({ emptyArea: area });
    await repository.removeArea(area.id);
    await packs.deletePack(area.id);
  }

  async function pollDownload(storedArea: OfflineArea): Promise<void> {
    const { isComplete, progress, tileBytes } = await packs.getStatus(storedArea.id);
    if (isComplete) return completeDownload({ ...storedArea, bytes: tileBytes });

    unchangedPollCount = progress === lastPackProgress ? unchangedPollCount + 1 : 0;
    lastPackProgress = progress;
    if (unchangedPollCount * POLL_INTERVAL_MS >= STALL_TIMEOUT_MS) {
      const isStorageFull = (await getFreeBytes()) < FULL_STORAGE_BYTES;
      return failDownload(storedArea, isStorageFull ? 'storage_full' : 'stalled');
    }

    // A resumed pack counts its stored tiles again from 0.
    if (progress <= storedArea.progress) return;
    const area = { ...storedArea, progress, bytes: tileBytes };
    repository.publishProgress(area);
    if (computeUsedBytes(repository.getAreas()) > MAX_TOTAL_BYTES) {
      await failDownload(area, 'total_size_limit');
    }
  }

  function findNextArea(): OfflineArea | undefined {
    return findArea('downloading') ?? (getIsOnline() ? findArea('queued') : undefined);
  }

  return {
    hasWork: () => findNextArea() !== undefined,

    /** Polls the active download, or starts the next one. Call every `POLL_INTERVAL_MS`. */
    async advanceQueue(): Promise<void> {
      const area = findNextArea();
      if (!area) return;
      try {
        await (area.state === 'downloading' ? pollDownload(area) : startDownload(area));
      } catch (error) {
        reportError(error);
        await failDownload(area, 'pack_error');
      }
    },

    async suspendDownload(): Promise<void> {
      const area = findArea('downloading');
      if (!area) return;
      await packs.pauseDownload(area.id);
      await repository.saveArea({ ...area, state: 'queued' });
    },
  };
}
