import type { Coordinate } from '@/lib/routes/types';

import { drawLeg, retryLegSnap, reverseLeg, splitLeg } from './leg';
import {
  createWaypoint,
  type DrawingOptions,
  EMPTY_PLAN,
  isPlanClosed,
  moveLinkedWaypoints,
  type Plan,
  type PlanWaypoint,
} from './plan';

/** One user action, and one undo step. */
export type PlanEdit =
  | { type: 'append'; coordinate: Coordinate }
  | { type: 'move'; index: number; coordinate: Coordinate }
  | { type: 'insert'; legIndex: number; coordinate: Coordinate }
  | { type: 'split'; legIndex: number }
  | { type: 'delete'; index: number }
  | { type: 'reorder'; fromIndex: number; toIndex: number }
  | { type: 'closeLoop' }
  | { type: 'outAndBack' }
  | { type: 'reverse' }
  | { type: 'retrySnaps' }
  | { type: 'clear' };

export function canApplyEdit(plan: Plan, edit: PlanEdit): boolean {
  const { waypoints, legs } = plan;
  switch (edit.type) {
    case 'append':
      return true;
    case 'move':
    case 'delete':
      return edit.index in waypoints;
    case 'insert':
    case 'split':
      return edit.legIndex in legs;
    case 'reorder':
      return (
        edit.fromIndex !== edit.toIndex && edit.fromIndex in waypoints && edit.toIndex in waypoints
      );
    case 'closeLoop':
    case 'outAndBack':
      return legs.length > 0 && !isPlanClosed(plan);
    case 'reverse':
      return legs.length > 0;
    case 'retrySnaps':
      return legs.some((leg) => leg.canRetrySnap);
    case 'clear':
      return waypoints.length > 0;
  }
}

/** Returns `plan` itself when `edit` does not apply to it. */
export function applyEdit(plan: Plan, edit: PlanEdit, options: DrawingOptions): Plan {
  if (!canApplyEdit(plan, edit)) return plan;

  const { waypoints } = plan;
  const connect = (nextWaypoints: PlanWaypoint[]) => connectWaypoints(plan, nextWaypoints, options);
  switch (edit.type) {
    case 'append':
      return connect(waypoints.concat(createWaypoint(edit.coordinate)));
    case 'move':
      return connect(moveLinkedWaypoints(plan, edit.index, edit.coordinate));
    case 'insert':
      return connect(waypoints.toSpliced(edit.legIndex + 1, 0, createWaypoint(edit.coordinate)));
    case 'split':
      return splitPlanLeg(plan, edit.legIndex);
    case 'delete':
      return connect(waypoints.toSpliced(edit.index, 1));
    case 'reorder':
      return connect(reorderWaypoints(waypoints, edit.fromIndex, edit.toIndex));
    case 'closeLoop':
      return connect(waypoints.concat(waypoints.slice(0, 1).map(createWaypoint)));
    case 'outAndBack':
      return appendReturnTrip(plan, options);
    case 'reverse':
      return reversePlan(plan, options);
    case 'retrySnaps':
      return { waypoints, legs: plan.legs.map(retryLegSnap) };
    case 'clear':
      return EMPTY_PLAN;
  }
}

/** Keeps each leg of `plan` whose two waypoints are unchanged and still consecutive. */
function connectWaypoints(plan: Plan, waypoints: PlanWaypoint[], options: DrawingOptions): Plan {
  const previousIndices = new Map(plan.waypoints.map((waypoint, index) => [waypoint, index]));
  const findLeg = (start: PlanWaypoint, end: PlanWaypoint) => {
    const index = previousIndices.get(start);
    return index !== undefined && plan.waypoints[index + 1] === end ? plan.legs[index] : undefined;
  };
  const legs = waypoints.flatMap((start, index) => {
    const end = waypoints[index + 1];
    return end ? [findLeg(start, end) ?? drawLeg(start, end, options)] : [];
  });
  return { waypoints, legs };
}

function reorderWaypoints(
  waypoints: PlanWaypoint[],
  fromIndex: number,
  toIndex: number,
): PlanWaypoint[] {
  const waypoint = waypoints[fromIndex];
  return waypoint ? waypoints.toSpliced(fromIndex, 1).toSpliced(toIndex, 0, waypoint) : waypoints;
}

function splitPlanLeg(plan: Plan, legIndex: number): Plan {
  const leg = plan.legs[legIndex];
  if (!leg) return plan;
  return {
    waypoints: plan.waypoints.toSpliced(legIndex + 1, 0, createWaypoint(leg.midpoint)),
    legs: plan.legs.toSpliced(legIndex, 1, ...splitLeg(leg)),
  };
}

function reversePlan(plan: Plan, options: DrawingOptions): Plan {
  return {
    waypoints: plan.waypoints.toReversed(),
    legs: plan.legs.map((leg) => reverseLeg(leg, options)).reverse(),
  };
}

function appendReturnTrip(plan: Plan, options: DrawingOptions): Plan {
  const returnTrip = reversePlan(plan, options);
  return {
    waypoints: plan.waypoints.concat(returnTrip.waypoints.slice(1).map(createWaypoint)),
    legs: plan.legs.concat(returnTrip.legs),
  };
}
