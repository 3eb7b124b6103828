import type { ApiClient } from '@/lib/api/client';
import type { Schema } from '@/lib/api/schema';
import type { MapCamera } from '@/platform/map';

import type { Tile } from './tiles';

export const TILES_PATH = '/tiles/';
export const STYLE_PATH = `${TILES_PATH}style.json`;

/** What the app needs from the server's style document. */
export interface TileSource {
  /** Offline packs store tiles under this template, so the map must use the same one. */
  urlTemplate: string;
  attribution: string;
  averageTileBytes: number;
  defaultCamera: MapCamera;
}

export function parseTileSource({
  center,
  zoom,
  metadata,
  sources,
}: Schema<'MapStyle'>): TileSource {
  const [urlTemplate] = sources.topo.tiles;
  if (!urlTemplate) throw new TypeError('sources.topo.tiles must not be empty');
  return {
    urlTemplate,
    attribution: sources.topo.attribution,
    averageTileBytes: metadata['lacet:averageTileBytes'],
    defaultCamera: { center: { lon: center[0], lat: center[1] }, zoom },
  };
}

export async function fetchTileSource(api: ApiClient): Promise<TileSource> {
  const response = await api.http.get<Schema<'MapStyle'>>(STYLE_PATH);
  return parseTileSource(response.data);
}

/** Rejects on a network error or a 5xx. A 401 is ignored: without a body, its code is unknown. */
export async function probeTile(api: ApiClient, { z, x, y }: Tile): Promise<void> {
  await api.http.head(`${TILES_PATH}${z}/${x}/${y}`, { validateStatus: (status) => status < 500 });
}
