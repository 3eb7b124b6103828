import type { TrackPoint } from '@/lib/routes/types';

/** Linear interpolation. The result has `ele` only when both ends do. */
export function interpolatePoint(start: TrackPoint, end: TrackPoint, fraction: number): TrackPoint {
  const point: TrackPoint = {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lon: start.lon + (end.lon - start.lon) * fraction,
  };
  if (start.ele !== undefined && end.ele !== undefined) {
    point.ele = start.ele + (end.ele - start.ele) * fraction;
  }
  return point;
}

/** Binary search for the last point at or before `distanceM`; 0 when there is none. */
export function findIndexAtDistance(
  cumulativeDistancesM: readonly number[],
  distanceM: number,
): number {
  let low = 0;
  let high = cumulativeDistancesM.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if ((cumulativeDistancesM[middle] ?? Infinity) <= distanceM) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** `distanceM` is clamped to the track's ends. Throws a RangeError when `points` is empty. */
export function getPointAtDistance(
  points: readonly TrackPoint[],
  cumulativeDistancesM: readonly number[],
  distanceM: number,
): TrackPoint {
  const index = findIndexAtDistance(cumulativeDistancesM, distanceM);
  const start = points[index];
  if (!start) throw new RangeError('points must not be empty');
  const end = points[index + 1];
  const startM = cumulativeDistancesM[index] ?? 0;
  const endM = cumulativeDistancesM[index + 1];
  if (!end || endM === undefined || distanceM <= startM) return start;
  return interpolatePoint(start, end, (distanceM - startM) / (endM - startM));
}
