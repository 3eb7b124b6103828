import type { Coordinate } from '@/lib/routes/types';

import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from './distance';

interface SegmentProjection {
  /** Position of the nearest point: 0 at `start`, 1 at `end`. */
  fraction: number;
  distanceM: number;
}

/** Uses an equirectangular plane centred on `point`, which is accurate up to tens of kilometres. */
export function projectOnSegment(
  point: Coordinate,
  start: Coordinate,
  end: Coordinate,
): SegmentProjection {
  const lonScale = Math.cos(point.lat * RADIANS_PER_DEGREE);
  const startX = (start.lon - point.lon) * lonScale;
  const startY = start.lat - point.lat;
  const deltaX = (end.lon - start.lon) * lonScale;
  const deltaY = end.lat - start.lat;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  const lineFraction =
    squaredLength === 0 ? 0 : -(startX * deltaX + startY * deltaY) / squaredLength;
  const fraction = Math.min(1, Math.max(0, lineFraction));
  const x = startX + deltaX * fraction;
  const y = startY + deltaY * fraction;
  return { fraction, distanceM: Math.sqrt(x * x + y * y) * METERS_PER_DEGREE };
}
