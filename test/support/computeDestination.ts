import { EARTH_RADIUS_M, RADIANS_PER_DEGREE } from '@/lib/geo/distance';
import type { Coordinate } from '@/lib/routes/types';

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
