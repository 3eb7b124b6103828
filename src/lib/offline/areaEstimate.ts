import { bufferBbox } from '@/lib/geo/bbox';
import { computeDistanceM } from '@/lib/geo/distance';
import { countTiles, getTileRanges, MAX_TILE_ZOOM } from '@/lib/map/tiles';
import type { Bbox } from '@/lib/routes/types';

import { getExpectedBytes, type OfflineArea } from './offlineArea';

export const AREA_BUFFER_M = 1000;
const MAX_AREA_TILE_COUNT = 30_000;
export const MAX_TOTAL_BYTES = 2e9;
export const LOW_STORAGE_BYTES = 200e6;
const MIN_AREA_TILE_ZOOM = 10;

export type AreaEstimate = Pick<
  OfflineArea,
  'bbox' | 'minZoom' | 'maxZoom' | 'tileCount' | 'estimatedBytes'
>;

export type DownloadRefusal = 'tile_count_limit' | 'total_size_limit' | 'storage_full';

export function getAreaBbox(routeBbox: Bbox): Bbox {
  return bufferBbox(routeBbox, AREA_BUFFER_M);
}

export function estimateArea(routeBbox: Bbox, averageTileBytes: number): AreaEstimate {
  const bbox = getAreaBbox(routeBbox);
  const tileCount = getTileRanges(bbox, MIN_AREA_TILE_ZOOM, MAX_TILE_ZOOM).reduce(
    (total, range) => total + countTiles(range),
    0,
  );
  return {
    bbox,
    minZoom: MIN_AREA_TILE_ZOOM,
    maxZoom: MAX_TILE_ZOOM,
    tileCount,
    estimatedBytes: tileCount * averageTileBytes,
  };
}

export function computeSurfaceM2([minLat, minLon, maxLat, maxLon]: Bbox): number {
  const lat = (minLat + maxLat) / 2;
  const widthM = computeDistanceM({ lat, lon: minLon }, { lat, lon: maxLon });
  const heightM = computeDistanceM({ lat: minLat, lon: minLon }, { lat: maxLat, lon: minLon });
  return widthM * heightM;
}

/** The surface of `MAX_AREA_TILE_COUNT` tiles at the area's latitude, to 2 significant digits. */
export function estimateMaxSurfaceM2({ bbox, tileCount }: AreaEstimate): number {
  return Number(((computeSurfaceM2(bbox) * MAX_AREA_TILE_COUNT) / tileCount).toPrecision(2));
}

/** Unfinished areas count for their expected size, so that a queue cannot exceed the limit. */
export function findDownloadRefusal(
  { tileCount, estimatedBytes }: AreaEstimate,
  areas: readonly OfflineArea[],
  freeBytes: number,
): DownloadRefusal | null {
  const reservedBytes = areas.reduce((total, area) => total + getExpectedBytes(area), 0);
  if (tileCount > MAX_AREA_TILE_COUNT) return 'tile_count_limit';
  if (reservedBytes + estimatedBytes > MAX_TOTAL_BYTES) return 'total_size_limit';
  if (estimatedBytes > freeBytes) return 'storage_full';
  return null;
}

export function isStorageLow(freeBytes: number): boolean {
  return freeBytes < LOW_STORAGE_BYTES;
}
