import { computeDistanceM } from '@/lib/geo/distance';
import type { Coordinate } from '@/lib/routes/types';

import { OFF_ROUTE_THRESHOLD_M } from './offRoute';
import type { RouteIndex, RouteMatch } from './routeIndex';

/** Shorter moves are mostly GPS noise and say nothing of the direction of travel. */
const MIN_STEP_M = 10;
/** Deviations up to this value are ordinary GPS or map error, and cost nothing. */
const DEVIATION_TOLERANCE_M = 10;
const DEVIATION_COST_PER_M = 0.5;
/** Caps the cost of a jump along the route, so a wrong hypothesis loses within about 100 m. */
const MAX_STEP_COST = 200;
const MAX_HYPOTHESIS_COUNT = 16;
const ARRIVAL_RADIUS_M = 30;
const MIN_PROGRESS_BEFORE_ARRIVAL_M = 500;

interface ProgressHypothesis {
  progressM: number;
  /** Relative to the best hypothesis, whose cost is 0. */
  cost: number;
}

/** JSON-serialisable, so that progress survives a restart. */
export interface ProgressState {
  /** Best first. */
  hypotheses: ProgressHypothesis[];
  lastMatchedPosition: Coordinate | null;
  minProgressM: number | null;
}

export const INITIAL_PROGRESS_STATE: ProgressState = {
  hypotheses: [{ progressM: 0, cost: 0 }],
  lastMatchedPosition: null,
  minProgressM: null,
};

/**
 * Online Viterbi map matching. Where a route passes the same place several times (loop ends,
 * out-and-back, switchbacks), the nearest point is ambiguous. Each pass is kept as a hypothesis,
 * and the best is the one whose advance along the route has agreed with the distance moved.
 */
export function updateProgressState(
  state: ProgressState,
  routeIndex: RouteIndex,
  position: Coordinate,
): ProgressState {
  const { lastMatchedPosition } = state;
  const stepM = lastMatchedPosition ? computeDistanceM(lastMatchedPosition, position) : 0;
  if (lastMatchedPosition && stepM < MIN_STEP_M) return state;

  const hypotheses = routeIndex
    .findMatches(position, OFF_ROUTE_THRESHOLD_M)
    .map((match) => buildHypothesis(state.hypotheses, match, stepM))
    .sort((a, b) => a.cost - b.cost || a.progressM - b.progressM)
    .slice(0, MAX_HYPOTHESIS_COUNT);
  const best = hypotheses[0];
  if (!best) return state;

  return {
    hypotheses: hypotheses.map(({ progressM, cost }) => ({ progressM, cost: cost - best.cost })),
    lastMatchedPosition: { lat: position.lat, lon: position.lon },
    minProgressM: Math.min(state.minProgressM ?? Infinity, best.progressM),
  };
}

/** Costs are rounded so that equivalent passes tie exactly, and the earlier one wins. */
function buildHypothesis(
  predecessors: readonly ProgressHypothesis[],
  { progressM, deviationM }: RouteMatch,
  stepM: number,
): ProgressHypothesis {
  const pathCost = predecessors.reduce((minCost, predecessor) => {
    const stepCost = Math.abs(progressM - predecessor.progressM - stepM);
    return Math.min(minCost, predecessor.cost + Math.min(stepCost, MAX_STEP_COST));
  }, Infinity);
  const deviationCost = Math.max(0, deviationM - DEVIATION_TOLERANCE_M) * DEVIATION_COST_PER_M;
  return { progressM, cost: Math.round(pathCost + deviationCost) };
}

export function getProgressM(state: ProgressState): number {
  return state.hypotheses[0]?.progressM ?? 0;
}

/** Reaching the start of a loop along its last stretch is not an arrival. */
export function hasArrived(state: ProgressState, routeLengthM: number): boolean {
  const progressM = getProgressM(state);
  const coveredM = progressM - (state.minProgressM ?? progressM);
  return (
    routeLengthM - progressM <= ARRIVAL_RADIUS_M &&
    coveredM > Math.min(MIN_PROGRESS_BEFORE_ARRIVAL_M, routeLengthM / 2)
  );
}
