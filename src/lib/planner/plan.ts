import type { Coordinate, Sport, TrackPoint } from '@/lib/routes/types';

export interface PlanWaypoint extends Coordinate {
  id: number;
}

type LegStatus = 'awaitingSnap' | 'awaitingElevation' | 'resolved';

export interface Leg {
  id: number;
  status: LegStatus;
  /** Includes both waypoints. Provisional while `status` is 'awaitingSnap'. */
  points: TrackPoint[];
  isSnapped: boolean;
  /** The leg is straight only because its snap request got no answer. */
  canRetrySnap: boolean;
  hasAlpineSection: boolean;
  hasMissingElevations: boolean;
  distanceM: number;
  start: TrackPoint;
  midpoint: TrackPoint;
  end: TrackPoint;
}

/** Immutable. `legs[i]` starts exactly at `waypoints[i]` and ends exactly at `waypoints[i + 1]`. */
export interface Plan {
  waypoints: PlanWaypoint[];
  legs: Leg[];
}

export interface DrawingOptions {
  sport: Sport;
  isSnapEnabled: boolean;
}

export const EMPTY_PLAN: Plan = { waypoints: [], legs: [] };

let lastId = 0;

/** Unique within the process, so that no undone and redone branch of a history shares an id. */
export function createPlanId(): number {
  lastId += 1;
  return lastId;
}

export function createWaypoint({ lat, lon }: Coordinate): PlanWaypoint {
  return { id: createPlanId(), lat, lon };
}

export function isSameCoordinate(a: Coordinate, b: Coordinate): boolean {
  return a.lat === b.lat && a.lon === b.lon;
}

export function isPlanClosed({ waypoints }: Plan): boolean {
  const first = waypoints[0];
  const last = waypoints.at(-1);
  return (
    first !== undefined &&
    last !== undefined &&
    waypoints.length > 2 &&
    isSameCoordinate(first, last)
  );
}

/** The waypoints that move together with the one at `index`: both ends of a closed plan do. */
export function getLinkedIndices(plan: Plan, index: number): number[] {
  const endIndices = [0, plan.waypoints.length - 1];
  return isPlanClosed(plan) && endIndices.includes(index) ? endIndices : [index];
}

export function moveLinkedWaypoints(
  plan: Plan,
  index: number,
  { lat, lon }: Coordinate,
): PlanWaypoint[] {
  const linkedIndices = getLinkedIndices(plan, index);
  return plan.waypoints.map((waypoint, waypointIndex) =>
    linkedIndices.includes(waypointIndex) ? { ...waypoint, lat, lon } : waypoint,
  );
}

export function countPlanPoints({ waypoints, legs }: Plan): number {
  return legs.reduce((count, leg) => count + leg.points.length - 2, waypoints.length);
}
