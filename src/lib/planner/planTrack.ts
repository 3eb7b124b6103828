import { computeCumulativeDistancesM } from '@/lib/geo/distance';
import { findIndexAtDistance } from '@/lib/geo/interpolation';
import { removeTimestamp } from '@/lib/geo/segments';
import type { RouteTrack } from '@/lib/routes/routeRecord';
import type { TrackPoint } from '@/lib/routes/types';

import { clearLeadingSegmentStart, createLeg } from './leg';
import { createWaypoint, type Plan } from './plan';

const HANDLE_INTERVAL_M = 2000;
const MIN_IMPORTED_LEG_COUNT = 3;
const MAX_IMPORTED_LEG_COUNT = 12;

export function getPlanPoints({ waypoints, legs }: Plan): TrackPoint[] {
  const start: TrackPoint[] = (legs[0]?.points ?? waypoints).slice(0, 1);
  return start.concat(...legs.map((leg) => leg.points.slice(1)));
}

export function convertPlanToTrack(plan: Plan): RouteTrack {
  let pointIndex = 0;
  const waypoints = plan.waypoints.map(({ lat, lon }, waypointIndex) => {
    const incomingLeg = plan.legs[waypointIndex - 1];
    if (incomingLeg) pointIndex += incomingLeg.points.length - 1;
    const waypoint = { index: pointIndex, lat, lon, snapped: incomingLeg?.isSnapped ?? false };
    return incomingLeg?.hasAlpineSection ? { ...waypoint, hasAlpineSection: true } : waypoint;
  });
  return { points: getPlanPoints(plan), waypoints };
}

/** Keeps the geometry and drops timestamps. A track without waypoints gets evenly spaced ones. */
export function convertTrackToPlan(track: RouteTrack): Plan {
  const points = track.points.map(removeTimestamp);
  const innerIndices =
    track.waypoints.length > 0
      ? track.waypoints.map(({ index }) => index)
      : selectHandleIndices(points);
  const indexSet = new Set(
    innerIndices.concat(0, points.length - 1).filter((index) => index in points),
  );
  const indices = Array.from(indexSet).sort((a, b) => a - b);
  const waypointsByIndex = new Map(track.waypoints.map((waypoint) => [waypoint.index, waypoint]));

  return {
    waypoints: indices.flatMap((index) => points[index] ?? []).map(createWaypoint),
    legs: indices.slice(1).map((endIndex, legIndex) =>
      createLeg(clearLeadingSegmentStart(points.slice(indices[legIndex], endIndex + 1)), {
        isSnapped: waypointsByIndex.get(endIndex)?.snapped ?? false,
        hasAlpineSection: waypointsByIndex.get(endIndex)?.hasAlpineSection ?? false,
      }),
    ),
  };
}

function selectHandleIndices(points: TrackPoint[]): number[] {
  const cumulativeDistancesM = computeCumulativeDistancesM(points);
  const distanceM = cumulativeDistancesM.at(-1) ?? 0;
  const idealLegCount = Math.round(distanceM / HANDLE_INTERVAL_M);
  const legCount = Math.min(
    Math.max(idealLegCount, MIN_IMPORTED_LEG_COUNT),
    MAX_IMPORTED_LEG_COUNT,
  );
  return Array.from({ length: legCount - 1 }, (_, index) =>
    findIndexAtDistance(cumulativeDistancesM, (distanceM * (index + 1)) / legCount),
  );
}
