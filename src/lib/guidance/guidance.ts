import { computeBearingDeg } from '@/lib/geo/bearing';
import type { Coordinate } from '@/lib/routes/types';

import {
  clearAlert,
  INITIAL_OFF_ROUTE_STATE,
  type OffRouteState,
  updateOffRouteState,
} from './offRoute';
import type { RouteIndex } from './routeIndex';
import {
  hasArrived,
  INITIAL_PROGRESS_STATE,
  type ProgressState,
  updateProgressState,
} from './routeProgress';

/** JSON-serialisable, so that guidance survives a restart. */
export interface Guidance {
  progress: ProgressState;
  offRoute: OffRouteState;
  /** Distance and bearing from the last position to the nearest point of the route. */
  deviationM: number;
  bearingToRouteDeg: number;
  hasArrived: boolean;
}

export const INITIAL_GUIDANCE: Guidance = {
  progress: INITIAL_PROGRESS_STATE,
  offRoute: INITIAL_OFF_ROUTE_STATE,
  deviationM: 0,
  bearingToRouteDeg: 0,
  hasArrived: false,
};

/** Walking on from the finish raises no alert. */
export function updateGuidance(
  guidance: Guidance,
  routeIndex: RouteIndex,
  position: Coordinate & { timestampMs: number },
): Guidance {
  const { coordinate, deviationM } = routeIndex.findNearestMatch(position);
  const progress = updateProgressState(guidance.progress, routeIndex, position);
  const isAtFinish = hasArrived(progress, routeIndex.lengthM);
  return {
    progress,
    offRoute: isAtFinish
      ? clearAlert(guidance.offRoute)
      : updateOffRouteState(guidance.offRoute, { deviationM, timestampMs: position.timestampMs }),
    deviationM,
    bearingToRouteDeg: computeBearingDeg(position, coordinate),
    hasArrived: isAtFinish,
  };
}
