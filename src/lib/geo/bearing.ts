import type { Coordinate } from '@/lib/routes/types';

import { EARTH_RADIUS_M, RADIANS_PER_DEGREE } from './distance';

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

export function computeDestination(
  start: Coordinate,
  bearingDeg: number,
  distanceM: number,
): Coordinate {
  const startLat = start.lat * RADIANS_PER_DEGREE;
  const bearing = bearingDeg * RADIANS_PER_DEGREE;
  const angle = distanceM / EARTH_RADIUS_M;
  const sinEndLat =
    Math.sin(startLat) * Math.cos(angle) + Math.cos(startLat) * Math.sin(angle) * Math.cos(bearing);
  const deltaLon = Math.atan2(
    Math.sin(bearing) * Math.sin(angle) * Math.cos(startLat),
    Math.cos(angle) - Math.sin(startLat) * sinEndLat,
  );
  return {
    lat: Math.asin(sinEndLat) / RADIANS_PER_DEGREE,
    lon: ((start.lon + deltaLon / RADIANS_PER_DEGREE + 540) % 360) - 180,
  };
}
