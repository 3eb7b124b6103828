import { RADIANS_PER_DEGREE } from '@/lib/geo/distance';
import type { Bbox, Coordinate } from '@/lib/routes/types';

/** Latitude at which the Web Mercator world is square. */
const MAX_LAT = 85.051128;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rect = Point & Size;

/** Web Mercator position, from (0, 0) in the north-west to (1, 1) in the south-east. */
export function projectToWorld({ lat, lon }: Coordinate): Point {
  const latRad = Math.max(-MAX_LAT, Math.min(lat, MAX_LAT)) * RADIANS_PER_DEGREE;
  return { x: (lon + 180) / 360, y: 0.5 - Math.asinh(Math.tan(latRad)) / (2 * Math.PI) };
}

export function unprojectFromWorld({ x, y }: Point): Coordinate {
  const latRad = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI));
  return { lat: latRad / RADIANS_PER_DEGREE, lon: x * 360 - 180 };
}

export function projectBboxToWorld([minLat, minLon, maxLat, maxLon]: Bbox): Rect {
  const northWest = projectToWorld({ lat: maxLat, lon: minLon });
  const southEast = projectToWorld({ lat: minLat, lon: maxLon });
  return { ...northWest, width: southEast.x - northWest.x, height: southEast.y - northWest.y };
}

export function getRectCenter({ x, y, width, height }: Rect): Point {
  return { x: x + width / 2, y: y + height / 2 };
}
