import type { Bbox, TrackPoint } from '@/lib/routes/types';

import { computeBbox } from './bbox';
import { type ClimbTotals, computeClimbTotals } from './climb';
import { computeTrackDistanceM } from './distance';

export interface TrackStats extends ClimbTotals {
  distanceM: number;
  bbox: Bbox;
}

/** Throws a RangeError when `points` is empty. */
export function computeTrackStats(points: readonly TrackPoint[]): TrackStats {
  return {
    distanceM: computeTrackDistanceM(points),
    ...computeClimbTotals(points),
    bbox: computeBbox(points),
  };
}
