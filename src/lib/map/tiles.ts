import type { Bbox } from '@/lib/routes/types';
import type { MapCamera } from '@/platform/map';

import { projectBboxToWorld, projectToWorld, type Rect } from './mercator';

export const TILE_SIZE_PT = 256;
export const MAX_TILE_ZOOM = 16;

export interface Tile {
  z: number;
  x: number;
  y: number;
}

/** Inclusive tile indexes at level `z`. */
interface TileRange {
  z: number;
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export function getTileRange({ x, y, width, height }: Rect, z: number): TileRange {
  const tilesPerSide = 2 ** z;
  const getIndex = (worldPosition: number) =>
    Math.max(0, Math.min(Math.floor(worldPosition * tilesPerSide), tilesPerSide - 1));
  return {
    z,
    minX: getIndex(x),
    minY: getIndex(y),
    maxX: getIndex(x + width),
    maxY: getIndex(y + height),
  };
}

/** One range for each level from `minZoom` to `maxZoom`. */
export function getTileRanges(bbox: Bbox, minZoom: number, maxZoom: number): TileRange[] {
  const worldRect = projectBboxToWorld(bbox);
  return Array.from({ length: maxZoom - minZoom + 1 }, (_, index) =>
    getTileRange(worldRect, minZoom + index),
  );
}

/** The tile under the camera's centre. Map zoom N draws tile level N + 1. */
export function getCenterTile({ center, zoom }: MapCamera): Tile {
  const z = Math.min(Math.round(zoom) + 1, MAX_TILE_ZOOM);
  const { minX, minY } = getTileRange({ ...projectToWorld(center), width: 0, height: 0 }, z);
  return { z, x: minX, y: minY };
}

export function countTiles({ minX, minY, maxX, maxY }: TileRange): number {
  return (maxX - minX + 1) * (maxY - minY + 1);
}

export function listTiles({ z, minX, minY, maxX, maxY }: TileRange): Tile[] {
  const tiles: Tile[] = [];
  for (let y = minY; y <= maxY; y += 1) {
    for (let x = minX; x <= maxX; x += 1) tiles.push({ z, x, y });
  }
  return tiles;
}

export function buildTileUrl(urlTemplate: string, { z, x, y }: Tile): string {
  return urlTemplate.replace('{z}', String(z)).replace('{x}', String(x)).replace('{y}', String(y));
}
