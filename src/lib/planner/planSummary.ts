import { accumulateClimb, INITIAL_CLIMB_STATE } from '@/lib/geo/climb';
import { MAX_POINT_COUNT } from '@/lib/routes/limits';
import type { TrackPoint } from '@/lib/routes/types';

import type { Plan } from './plan';
import { getPlanPoints } from './planTrack';

type PlanSizeError = 'tooFewPoints' | 'tooManyPoints';

interface PlanSummary {
  points: TrackPoint[];
  distanceM: number;
  /** `climbM` and `descentM` are partial sums while `hasMissingElevations` is true. */
  climbM: number;
  descentM: number;
  hasMissingElevations: boolean;
  sizeError: PlanSizeError | null;
}

/** Climb is not cached by leg: the hysteresis carries across waypoints in the saved route. */
export function summarizePlan(plan: Plan): PlanSummary {
  const points = getPlanPoints(plan);
  const distanceM = plan.legs.reduce((totalM, leg) => totalM + leg.distanceM, 0);
  const { climbM, descentM } = points.reduce(accumulateClimb, INITIAL_CLIMB_STATE);
  return {
    points,
    distanceM,
    climbM,
    descentM,
    hasMissingElevations: plan.legs.some((leg) => leg.hasMissingElevations),
    sizeError: findSizeError(points.length, distanceM),
  };
}

function findSizeError(pointCount: number, distanceM: number): PlanSizeError | null {
  if (distanceM === 0) return 'tooFewPoints';
  return pointCount > MAX_POINT_COUNT ? 'tooManyPoints' : null;
}
