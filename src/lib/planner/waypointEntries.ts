import { isPlanClosed, type Plan, type PlanWaypoint } from './plan';

export interface WaypointEntry {
  waypoint: PlanWaypoint;
  index: number;
  role: 'start' | 'via' | 'finish' | 'loopFinish';
  /** Along the plan, from its start. */
  distanceM: number;
  elevationM: number | null;
}

export function listWaypointEntries(plan: Plan): WaypointEntry[] {
  let distanceM = 0;
  return plan.waypoints.map((waypoint, index) => {
    const incomingLeg = plan.legs[index - 1];
    distanceM += incomingLeg?.distanceM ?? 0;
    const elevationM = incomingLeg?.end.ele ?? plan.legs[index]?.start.ele ?? null;
    return { waypoint, index, role: getWaypointRole(plan, index), distanceM, elevationM };
  });
}

function getWaypointRole(plan: Plan, index: number): WaypointEntry['role'] {
  if (index === 0) return 'start';
  if (index < plan.waypoints.length - 1) return 'via';
  return isPlanClosed(plan) ? 'loopFinish' : 'finish';
}
