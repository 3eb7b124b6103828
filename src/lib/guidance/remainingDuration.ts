import { accumulateClimb, INITIAL_CLIMB_STATE } from '@/lib/geo/climb';
import { computeCumulativeDistancesM } from '@/lib/geo/distance';
import { findIndexAtDistance } from '@/lib/geo/interpolation';
import { estimateDurationS } from '@/lib/routes/duration';
import type { Sport, TrackPoint } from '@/lib/routes/types';

/** The standard pace weighs as much as this much observed time, which steadies early estimates. */
const STANDARD_PACE_WEIGHT_S = 1200;
/** Limits the effect of a long break taken without pausing. */
const MAX_PACE_RATIO = 2;

interface RouteAdvance {
  /** Where the user joined the route. */
  startM: number;
  progressM: number;
  elapsedS: number;
}

/** Scales the standard duration of the rest of the route by the user's pace so far. */
export function createRemainingDurationEstimator(
  points: readonly TrackPoint[],
  sport: Sport,
): (advance: RouteAdvance) => number {
  const distancesM = computeCumulativeDistancesM(points);
  let climb = INITIAL_CLIMB_STATE;
  const climbs = points.map((point) => {
    climb = accumulateClimb(climb, point);
    return climb;
  });
  const getClimbAt = (distanceM: number) =>
    climbs[findIndexAtDistance(distancesM, distanceM)] ?? INITIAL_CLIMB_STATE;

  function estimateStandardDurationS(startM: number, endM: number): number {
    const start = getClimbAt(startM);
    const end = getClimbAt(endM);
    return estimateDurationS({
      sport,
      distanceM: endM - startM,
      climbM: end.climbM - start.climbM,
      descentM: end.descentM - start.descentM,
    });
  }

  return function estimateRemainingDurationS({ startM, progressM, elapsedS }) {
    const paceRatio =
      (elapsedS + STANDARD_PACE_WEIGHT_S) /
      (estimateStandardDurationS(startM, progressM) + STANDARD_PACE_WEIGHT_S);
    const standardDurationS = estimateStandardDurationS(progressM, distancesM.at(-1) ?? 0);
    return standardDurationS * Math.min(paceRatio, MAX_PACE_RATIO);
  };
}
