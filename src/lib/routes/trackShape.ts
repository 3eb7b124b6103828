import { computeCumulativeDistancesM, computeDistanceM } from '@/lib/geo/distance';
import { getPointAtDistance } from '@/lib/geo/interpolation';
import { isLoop } from '@/lib/geo/loop';

import type { TrackPoint } from './types';

const OUTBOUND_FRACTIONS = [0.1, 0.2, 0.3, 0.4];
/** Of the total distance: in a recorded track, the two directions never measure the same. */
const MAX_GAP_RATIO = 0.02;

/** An out-and-back is a closed track whose second half mirrors its first. Null for an open one. */
export function getTrackShape(points: readonly TrackPoint[]): 'loop' | 'outAndBack' | null {
  if (!isLoop(points)) return null;

  const distancesM = computeCumulativeDistancesM(points);
  const totalM = distancesM.at(-1) ?? 0;
  const getPoint = (fraction: number) => getPointAtDistance(points, distancesM, fraction * totalM);
  const isMirrored = OUTBOUND_FRACTIONS.every(
    (fraction) =>
      computeDistanceM(getPoint(fraction), getPoint(1 - fraction)) <= MAX_GAP_RATIO * totalM,
  );
  return isMirrored ? 'outAndBack' : 'loop';
}
