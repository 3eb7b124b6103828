import { containsBbox } from '@/lib/geo/bbox';
import type { Bbox } from '@/lib/routes/types';

export type DownloadFailure =
  | 'stalled'
  | 'storage_full'
  | 'total_size_limit'
  /** The area was ready, but its pack has left the device, as after restoring a backup. */
  | 'pack_missing'
  | 'pack_error';

export type DownloadState =
  | { state: 'queued' }
  | { state: 'downloading' }
  | { state: 'failed'; failure: DownloadFailure }
  | { state: 'ready'; downloadedAt: string };

export type OfflineArea = DownloadState & {
  id: string;
  name: string;
  /** The route as it was at download time. An area outlives its route. */
  previewPolyline: string;
  bbox: Bbox;
  minZoom: number;
  maxZoom: number;
  tileCount: number;
  estimatedBytes: number;
  bytes: number;
  /** From 0 to 1. */
  progress: number;
};

const STATES_BY_READINESS: OfflineArea['state'][] = ['ready', 'downloading', 'queued', 'failed'];

/** Of the areas that contain all of `bbox`, the one closest to being ready. */
export function findCoveringArea(
  areas: readonly OfflineArea[],
  bbox: Bbox,
): OfflineArea | undefined {
  const getRank = (area: OfflineArea) => STATES_BY_READINESS.indexOf(area.state);
  return areas
    .filter((area) => containsBbox(area.bbox, bbox))
    .sort((first, second) => getRank(first) - getRank(second))[0];
}

export function computeUsedBytes(areas: readonly OfflineArea[]): number {
  return areas.reduce((totalBytes, area) => totalBytes + area.bytes, 0);
}

/** The size that the area will have once ready. */
export function getExpectedBytes({ bytes, estimatedBytes, progress }: OfflineArea): number {
  return bytes + estimatedBytes * (1 - progress);
}
