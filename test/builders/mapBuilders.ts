import type { Schema } from '@/lib/api/schema';

export const AVERAGE_TILE_BYTES = 20_000;

/** The body of `GET /tiles/style.json`. */
export function buildTileStyle(): Schema<'MapStyle'> {
  return {
    version: 8,
    center: [6.1, 45.2],
    zoom: 12,
    metadata: { 'lacet:averageTileBytes': AVERAGE_TILE_BYTES },
    sources: {
      topo: {
        type: 'raster',
        tiles: ['https://api.lacet.test/tiles/{z}/{x}/{y}'],
        tileSize: 256,
        maxzoom: 16,
        attribution: 'Carte de test',
      },
    },
    layers: [{ id: 'topo', type: 'raster', source: 'topo' }],
  };
}
