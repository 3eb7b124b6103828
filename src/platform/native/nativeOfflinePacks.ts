import { OfflineManager, type OfflinePack } from '@maplibre/maplibre-react-native';

import type { OfflinePacks } from '../offlinePacks';

/** A pack's zooms are map zooms, and map zoom N draws level N + 1 of a 256 pt raster source. */
const TILE_ZOOM_OFFSET = 1;

/**
 * Callers poll `getStatus` instead of listening: progress events are throttled and can be missed,
 * and an error event only means that MapLibre will retry a request.
 */
function ignoreEvent(): void {}

/** MapLibre generates its own pack ids, so the caller's id is kept in the metadata. */
async function findPack(id: string): Promise<OfflinePack | undefined> {
  const packs = await OfflineManager.getPacks();
  return packs.find((pack) => pack.metadata.areaId === id);
}

export const nativeOfflinePacks: OfflinePacks = {
  async startDownload({ id, styleUrl, bounds, minTileZoom, maxTileZoom }) {
    const pack = await findPack(id);
    if (pack) {
      await pack.resume();
      return;
    }
    const options = {
      mapStyle: styleUrl,
      bounds,
      minZoom: minTileZoom - TILE_ZOOM_OFFSET,
      maxZoom: maxTileZoom - TILE_ZOOM_OFFSET,
      metadata: { areaId: id },
    };
    await OfflineManager.createPack(options, ignoreEvent, ignoreEvent);
  },

  async pauseDownload(id) {
    const pack = await findPack(id);
    await pack?.pause();
  },

  async getStatus(id) {
    const pack = await findPack(id);
    if (!pack) throw new Error(`No offline pack has id ${id}`);
    const { state, percentage, completedTileSize } = await pack.status();
    return {
      isComplete: state === 'complete',
      progress: percentage / 100,
      tileBytes: completedTileSize,
    };
  },

  async deletePack(id) {
    const pack = await findPack(id);
    if (!pack) return;
    OfflineManager.removeListener(pack.id);
    await OfflineManager.deletePack(pack.id);
  },

  async listPackIds() {
    const packs = await OfflineManager.getPacks();
    return packs.map((pack) => pack.metadata.areaId).filter((id) => typeof id === 'string');
  },
};
