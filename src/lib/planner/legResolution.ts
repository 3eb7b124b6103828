import type { ApiErrorCode } from '@/lib/api/errors';
import type { Schema } from '@/lib/api/schema';
import { computeDistanceM } from '@/lib/geo/distance';
import type { Coordinate, TrackPoint } from '@/lib/routes/types';

import { createLeg, sampleStraightLine } from './leg';
import { getLinkedIndices, moveLinkedWaypoints, type Plan } from './plan';
import { isSnapRefusal } from './snapApi';

/** Absorbs the rounding of the server's coordinates. */
const SAME_POSITION_TOLERANCE_M = 1;

/**
 * The server's line runs between the points on a way nearest to the two waypoints. A waypoint
 * moves there, unless a settled leg already ends at it: then a straight step joins it to the way.
 */
export function applySnapResult(plan: Plan, legId: number, result: Schema<'SnappedLeg'>): Plan {
  const legIndex = findLegAwaitingSnap(plan, legId);
  const wayStart = result.points[0];
  const wayEnd = result.points.at(-1);
  if (legIndex === -1 || !wayStart || !wayEnd) return plan;

  const { waypoints, legs } = moveOntoWay(
    moveOntoWay(plan, legIndex, wayStart),
    legIndex + 1,
    wayEnd,
  );
  const points = joinToWay(waypoints[legIndex] ?? wayStart, wayStart).concat(
    result.points.slice(1, -1),
    joinToWay(waypoints[legIndex + 1] ?? wayEnd, wayEnd).reverse(),
  );
  const leg = createLeg(points, {
    id: legId,
    status: 'resolved',
    isSnapped: true,
    hasAlpineSection: result.hasAlpineSection,
  });
  return { waypoints, legs: legs.toSpliced(legIndex, 1, leg) };
}

/** The leg keeps its provisional points. */
export function applySnapFailure(plan: Plan, legId: number, errorCode: ApiErrorCode): Plan {
  const legIndex = findLegAwaitingSnap(plan, legId);
  const leg = plan.legs[legIndex];
  if (!leg) return plan;
  const { id, isSnapped, hasAlpineSection } = leg;
  const canRetrySnap = !isSnapped && !isSnapRefusal(errorCode);
  const settledLeg = createLeg(leg.points, { id, isSnapped, canRetrySnap, hasAlpineSection });
  return { ...plan, legs: plan.legs.toSpliced(legIndex, 1, settledLeg) };
}

/** Matches by `requestedPoints`: one leg id can have different ends in different undo steps. */
export function applyElevations(
  plan: Plan,
  requestedPoints: TrackPoint[],
  filledPoints: TrackPoint[],
): Plan {
  const legIndex = plan.legs.findIndex((leg) => leg.points === requestedPoints);
  const leg = plan.legs[legIndex];
  if (!leg) return plan;
  const { id, isSnapped, canRetrySnap, hasAlpineSection } = leg;
  const filledLeg = createLeg(filledPoints, {
    id,
    isSnapped,
    canRetrySnap,
    hasAlpineSection,
    status: 'resolved',
  });
  return { ...plan, legs: plan.legs.toSpliced(legIndex, 1, filledLeg) };
}

function findLegAwaitingSnap(plan: Plan, legId: number): number {
  return plan.legs.findIndex((leg) => leg.id === legId && leg.status === 'awaitingSnap');
}

function isSamePosition(a: Coordinate, b: Coordinate): boolean {
  return computeDistanceM(a, b) <= SAME_POSITION_TOLERANCE_M;
}

function moveOntoWay(plan: Plan, index: number, pointOnWay: Coordinate): Plan {
  const waypoint = plan.waypoints[index];
  const adjacentLegIndices = getLinkedIndices(plan, index).flatMap((linkedIndex) => [
    linkedIndex - 1,
    linkedIndex,
  ]);
  const isFixed = plan.legs.some(
    (leg, legIndex) => adjacentLegIndices.includes(legIndex) && leg.status !== 'awaitingSnap',
  );
  if (!waypoint || isFixed || isSamePosition(waypoint, pointOnWay)) return plan;

  const waypoints = moveLinkedWaypoints(plan, index, pointOnWay);
  const legs = plan.legs.map((leg, legIndex) => {
    const start = waypoints[legIndex];
    const end = waypoints[legIndex + 1];
    if (!start || !end || !adjacentLegIndices.includes(legIndex)) return leg;
    return createLeg(sampleStraightLine(start, end), { id: leg.id, status: 'awaitingSnap' });
  });
  return { waypoints, legs };
}

/** The points from `waypoint` to `pointOnWay`, at the elevation of the latter. */
function joinToWay(waypoint: Coordinate, pointOnWay: TrackPoint): TrackPoint[] {
  const endpoint = { ...pointOnWay, lat: waypoint.lat, lon: waypoint.lon };
  return isSamePosition(waypoint, pointOnWay) ? [endpoint] : [endpoint, pointOnWay];
}
