import { computeDistanceM } from '@/lib/geo/distance';

import type { Coordinate } from './types';

/** The server's radius is secret and differs by user; this is its upper bound. */
const MAX_TRIM_RADIUS_M = 400;

/** True when hiding both ends may leave nothing of the track for others to see. */
export function isTooShortToTrim(points: readonly Coordinate[]): boolean {
  const start = points[0];
  const end = points.at(-1);
  if (!start || !end || computeDistanceM(start, end) > 2 * MAX_TRIM_RADIUS_M) return false;
  return points.every(
    (point) =>
      Math.min(computeDistanceM(start, point), computeDistanceM(end, point)) <= MAX_TRIM_RADIUS_M,
  );
}
