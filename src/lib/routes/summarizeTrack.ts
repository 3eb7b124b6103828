import { encodePolyline } from '@/lib/geo/polyline';
import { simplifyTrack } from '@/lib/geo/simplifyTrack';
import { computeTrackStats, type TrackStats } from '@/lib/geo/trackStats';

import { MAX_POINT_COUNT, MIN_POINT_COUNT } from './limits';
import type { TrackSummary } from './routeRecord';
import type { Bbox, TrackPoint } from './types';

const PREVIEW_POINT_COUNT = 80;
/** About 2 pt on a thumbnail. */
const MIN_PREVIEW_STEP_RATIO = 1 / 80;

/** Pass `stats` when they are already known. Throws a RangeError for an invalid point count. */
export function summarizeTrack(points: readonly TrackPoint[], stats?: TrackStats): TrackSummary {
  const [firstPoint] = points;
  if (!firstPoint || points.length < MIN_POINT_COUNT || points.length > MAX_POINT_COUNT) {
    throw new RangeError(
      `points.length must be between ${MIN_POINT_COUNT} and ${MAX_POINT_COUNT}, got ${points.length}`,
    );
  }
  const { distanceM, climbM, descentM, bbox } = stats ?? computeTrackStats(points);
  return {
    distanceM,
    climbM,
    descentM,
    bbox,
    start: { lat: firstPoint.lat, lon: firstPoint.lon },
    startedAt: firstPoint.t ?? null,
    previewPolyline: encodePolyline(
      simplifyTrack(dropClosePoints(points, bbox), PREVIEW_POINT_COUNT),
    ),
  };
}

/** One cheap pass that leaves `simplifyTrack` little to do, since a first sync summarizes every route. */
function dropClosePoints(
  points: readonly TrackPoint[],
  [minLat, minLon, maxLat, maxLon]: Bbox,
): TrackPoint[] {
  const minStepDeg = (maxLat - minLat + maxLon - minLon) * MIN_PREVIEW_STEP_RATIO;
  const lastPoint = points.at(-1);
  const keptPoints: TrackPoint[] = [];
  let previous: TrackPoint | undefined;
  for (const point of points) {
    const isClose =
      previous &&
      Math.abs(point.lat - previous.lat) + Math.abs(point.lon - previous.lon) < minStepDeg;
    if (isClose && point !== lastPoint) continue;
    keptPoints.push(point);
    previous = point;
  }
  return keptPoints;
}
