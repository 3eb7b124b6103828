import type { Schema } from '@/lib/api/schema';
import { buildTileUrl, getTileRanges, listTiles } from '@/lib/map/tiles';
import { parseTileSource } from '@/lib/map/tileSourceApi';
import type { OfflinePackDefinition, OfflinePackStatus } from '@/platform/offlinePacks';

import { fetchTileResource } from '../map/tileRequests';

const CONCURRENT_REQUEST_COUNT = 6;
const RETRY_DELAY_MS = 2000;

/** Like MapLibre Native, retries a failed request until the download is paused. */
async function fetchWithRetry(url: string, signal: AbortSignal): Promise<Blob> {
  for (;;) {
    try {
      const response = await fetchTileResource(url, signal);
      return await response.blob();
    } catch (error) {
      if (signal.aborted) throw error;
      await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    }
  }
}

async function listTileUrls(definition: OfflinePackDefinition, signal: AbortSignal) {
  const styleBlob = await fetchWithRetry(definition.styleUrl, signal);
  const { urlTemplate } = parseTileSource(JSON.parse(await styleBlob.text()) as Schema<'MapStyle'>);
  const [west, south, east, north] = definition.bounds;
  return getTileRanges([south, west, north, east], definition.minTileZoom, definition.maxTileZoom)
    .flatMap(listTiles)
    .map((tile) => buildTileUrl(urlTemplate, tile));
}

/** Returns the tile's size in bytes. */
async function storeTile(cache: Cache, url: string, signal: AbortSignal): Promise<number> {
  const storedResponse = await cache.match(url);
  if (storedResponse) return (await storedResponse.blob()).size;
  const blob = await fetchWithRetry(url, signal);
  await cache.put(url, new Response(blob));
  return blob.size;
}

interface DownloadOptions {
  cache: Cache;
  signal: AbortSignal;
  onStatus: (status: OfflinePackStatus) => void;
}

export async function downloadPack(
  definition: OfflinePackDefinition,
  { cache, signal, onStatus }: DownloadOptions,
): Promise<void> {
  const tileUrls = await listTileUrls(definition, signal);
  const sharedIterator = tileUrls.values();
  let tileCount = 0;
  let tileBytes = 0;

  async function storeRemainingTiles() {
    for (const url of sharedIterator) {
      const sizeBytes = await storeTile(cache, url, signal);
      signal.throwIfAborted();
      tileBytes += sizeBytes;
      tileCount += 1;
      const progress = tileCount / tileUrls.length;
      onStatus({ isComplete: progress === 1, progress, tileBytes });
    }
  }

  await Promise.all(Array.from({ length: CONCURRENT_REQUEST_COUNT }, storeRemainingTiles));
}
