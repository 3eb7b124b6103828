import type { Coordinate } from '@/lib/routes/types';

import { computeDistanceM } from './distance';

const MAX_LOOP_GAP_M = 100;

/** True when the track leaves a `MAX_LOOP_GAP_M` radius around its start and ends inside it. */
export function isLoop(points: readonly Coordinate[]): boolean {
  const start = points[0];
  const end = points.at(-1);
  if (!start || !end) return false;
  const isFarFromStart = (point: Coordinate) => computeDistanceM(start, point) > MAX_LOOP_GAP_M;
  return !isFarFromStart(end) && points.some(isFarFromStart);
}
