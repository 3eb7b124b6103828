import { z } from 'zod';

import type { ApiClient } from '@/lib/api/client';
import type { MapCamera } from '@/platform/map';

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

const styleSchema = z.object({
  center: z.tuple([z.number(), z.number()]),
  zoom: z.number(),
  metadata: z.object({ 'lacet:averageTileBytes': z.number() }),
  sources: z.object({
    topo: z.object({ tiles: z.tuple([z.string()]), attribution: z.string() }),
  }),
});

export function parseTileSource(style: unknown): TileSource {
  const { center, zoom, metadata, sources } = styleSchema.parse(style);
  return {
    urlTemplate: sources.topo.tiles[0],
    attribution: sources.topo.attribution,
    averageTileBytes: metadata['lacet:averageTileBytes'],
    defaultCamera: { center: { lon: center[0], lat: center[1] }, zoom },
  };
}

export async function fetchTileSource(api: ApiClient): Promise<TileSource> {
  const response = await api.http.get<unknown>(STYLE_PATH);
  return parseTileSource(response.data);
}
