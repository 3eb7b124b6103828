import type { Bbox, Coordinate } from '@/lib/routes/types';

import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from './distance';

export function computeBbox(points: readonly Coordinate[]): Bbox {
  if (points.length === 0) throw new RangeError('points must not be empty');
  let minLat = Infinity;
  let minLon = Infinity;
  let maxLat = -Infinity;
  let maxLon = -Infinity;
  for (const { lat, lon } of points) {
    if (lat < minLat) minLat = lat;
    if (lat > maxLat) maxLat = lat;
    if (lon < minLon) minLon = lon;
    if (lon > maxLon) maxLon = lon;
  }
  return [minLat, minLon, maxLat, maxLon];
}

/** Extends each side by at least `bufferM`, clamped to valid coordinates. */
export function bufferBbox([minLat, minLon, maxLat, maxLon]: Bbox, bufferM: number): Bbox {
  const latBuffer = bufferM / METERS_PER_DEGREE;
  const polewardLat = Math.max(Math.abs(minLat), Math.abs(maxLat));
  const lonBuffer = latBuffer / Math.cos(polewardLat * RADIANS_PER_DEGREE);
  return [
    Math.max(minLat - latBuffer, -90),
    Math.max(minLon - lonBuffer, -180),
    Math.min(maxLat + latBuffer, 90),
    Math.min(maxLon + lonBuffer, 180),
  ];
}

export function containsCoordinate(
  [minLat, minLon, maxLat, maxLon]: Bbox,
  { lat, lon }: Coordinate,
): boolean {
  return lat >= minLat && lat <= maxLat && lon >= minLon && lon <= maxLon;
}

export function containsBbox(outer: Bbox, [minLat, minLon, maxLat, maxLon]: Bbox): boolean {
  return (
    containsCoordinate(outer, { lat: minLat, lon: minLon }) &&
    containsCoordinate(outer, { lat: maxLat, lon: maxLon })
  );
}
