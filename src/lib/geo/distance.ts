import type { Coordinate, TrackPoint } from '@/lib/routes/types';

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Haversine distance. */
export function computeDistanceM(start: Coordinate, end: Coordinate): number {
  const sinHalfLat = Math.sin(((end.lat - start.lat) * RADIANS_PER_DEGREE) / 2);
  const sinHalfLon = Math.sin(((end.lon - start.lon) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(start.lat * RADIANS_PER_DEGREE) * Math.cos(end.lat * RADIANS_PER_DEGREE);
  const haversine = sinHalfLat * sinHalfLat + cosineProduct * sinHalfLon * sinHalfLon;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Distance from the first point to each point. A step onto a segment start adds no distance. */
export function computeCumulativeDistancesM(points: readonly TrackPoint[]): number[] {
  let distanceM = 0;
  let previous: TrackPoint | undefined;
  return points.map((point) => {
    if (previous && !point.isSegmentStart) distanceM += computeDistanceM(previous, point);
    previous = point;
    return distanceM;
  });
}

export function computeTrackDistanceM(points: readonly TrackPoint[]): number {
  return computeCumulativeDistancesM(points).at(-1) ?? 0;
}
