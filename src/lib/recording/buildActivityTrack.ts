import { simplifyTrack } from '@/lib/geo/simplifyTrack';
import { computeTrackStats, type TrackStats } from '@/lib/geo/trackStats';
import { MAX_POINT_COUNT, MIN_POINT_COUNT } from '@/lib/routes/limits';

import { listPoints, type RecordedTrack } from './recordedTrack';
import type { RecordedPoint } from './sampling';

export interface ActivityTrack {
  points: RecordedPoint[];
  /** Computed before simplification, so that they equal the live figures. */
  stats: TrackStats;
  highPointM: number | null;
}

/** Returns null when the track has too few points to be saved. */
export function buildActivityTrack(track: RecordedTrack): ActivityTrack | null {
  const points = backfillElevations(listPoints(track));
  if (points.length < MIN_POINT_COUNT) return null;
  const highPointM = points.reduce((maxM, { ele }) => Math.max(maxM, ele ?? -Infinity), -Infinity);
  return {
    points: simplifyTrack(points, MAX_POINT_COUNT),
    stats: computeTrackStats(points),
    highPointM: Number.isFinite(highPointM) ? highPointM : null,
  };
}

/** A receiver often has a position before it has an altitude, at the start of each segment. */
function backfillElevations(points: readonly RecordedPoint[]): RecordedPoint[] {
  let nextElevationM = points.findLast((point) => point.ele !== undefined)?.ele;
  return points
    .toReversed()
    .map((point) => {
      nextElevationM = point.ele ?? nextElevationM;
      return nextElevationM === undefined ? point : { ...point, ele: nextElevationM };
    })
    .reverse();
}
