import { mapColors } from '@/lib/theme/tokens';
import type { MapStyle } from '@/platform/map';

import { MAX_TILE_ZOOM, TILE_SIZE_PT } from './tiles';

/**
 * Invisible layers, from bottom to top. Each overlay is inserted below one of them, so the
 * stacking order does not depend on the order in which components mount.
 */
export const LAYER_SLOTS = {
  area: 'slot-area',
  casing: 'slot-casing',
  route: 'slot-route',
  track: 'slot-track',
  point: 'slot-point',
} as const;

/** Needs no request, so the map opens offline. Without `tileUrlTemplate` it is a plain background. */
export function buildMapStyle(tileUrlTemplate: string | undefined): MapStyle {
  const style: MapStyle = {
    version: 8,
    sources: {},
    layers: [
      { id: 'background', type: 'background', paint: { 'background-color': mapColors.background } },
    ],
  };
  if (tileUrlTemplate !== undefined) {
    style.sources.topo = {
      type: 'raster',
      tiles: [tileUrlTemplate],
      tileSize: TILE_SIZE_PT,
      maxzoom: MAX_TILE_ZOOM,
    };
    style.layers.push({ id: 'topo', type: 'raster', source: 'topo' });
  }
  for (const id of Object.values(LAYER_SLOTS)) {
    style.layers.push({ id, type: 'background', layout: { visibility: 'none' } });
  }
  return style;
}
