import type { Coordinate } from '@/lib/routes/types';

import { RADIANS_PER_DEGREE } from './distance';

/** Initial great-circle bearing, clockwise from north, in [0, 360). */
export function computeBearingDeg(start: Coordinate, end: Coordinate): number {
  const startLat = start.lat * RADIANS_PER_DEGREE;
  const endLat = end.lat * RADIANS_PER_DEGREE;
  const deltaLon = (end.lon - start.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(deltaLon) * Math.cos(endLat);
  const north =
    Math.cos(startLat) * Math.sin(endLat) -
    Math.sin(startLat) * Math.cos(endLat) * Math.cos(deltaLon);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}
