import { computeBbox } from '@/lib/geo/bbox';
import type { Coordinate } from '@/lib/routes/types';

import { getRectCenter, projectBboxToWorld, projectToWorld, type Rect } from './mercator';
import { getTileRange, listTiles, MAX_TILE_ZOOM, type Tile } from './tiles';

/** Share of the thumbnail's side that the route's longer dimension takes. */
const ROUTE_SPAN_RATIO = 0.76;

interface ThumbnailLayout {
  /** At most 4 tiles, each with its frame in points. */
  tiles: { tile: Tile; frame: Rect }[];
  /** SVG path data. */
  path: string;
}

export function computeThumbnailLayout(
  points: readonly Coordinate[],
  sizePt: number,
): ThumbnailLayout {
  if (points.length === 0) return { tiles: [], path: '' };

  const routeRect = projectBboxToWorld(computeBbox(points));
  const routeSpan = Math.max(routeRect.width, routeRect.height);
  const span = Math.max(routeSpan / ROUTE_SPAN_RATIO, 2 ** -MAX_TILE_ZOOM);
  const center = getRectCenter(routeRect);
  const viewRect = { x: center.x - span / 2, y: center.y - span / 2, width: span, height: span };
  const scaleX = (worldX: number) => ((worldX - viewRect.x) / span) * sizePt;
  const scaleY = (worldY: number) => ((worldY - viewRect.y) / span) * sizePt;

  const tileZoom = Math.max(0, Math.floor(-Math.log2(span)));
  const tileSpan = 2 ** -tileZoom;
  const tiles = listTiles(getTileRange(viewRect, tileZoom)).map((tile) => {
    // Rounded edges leave no seam between neighbouring tiles.
    const x = Math.round(scaleX(tile.x * tileSpan));
    const y = Math.round(scaleY(tile.y * tileSpan));
    const width = Math.round(scaleX((tile.x + 1) * tileSpan)) - x;
    const height = Math.round(scaleY((tile.y + 1) * tileSpan)) - y;
    return { tile, frame: { x, y, width, height } };
  });

  const vertices = points
    .map(projectToWorld)
    .map(({ x, y }) => `${scaleX(x).toFixed(1)} ${scaleY(y).toFixed(1)}`);
  return { tiles, path: `M${vertices.join('L')}` };
}
