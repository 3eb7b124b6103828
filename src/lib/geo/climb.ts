import type { TrackPoint } from '@/lib/routes/types';

const HYSTERESIS_M = 3;

/** Immutable and JSON-serialisable, so that a recording can persist it. */
export interface ClimbState {
  climbM: number;
  descentM: number;
  acceptedElevationM: number | null;
}

export const INITIAL_CLIMB_STATE: ClimbState = { climbM: 0, descentM: 0, acceptedElevationM: null };

/**
 * Counts a step once it exceeds `HYSTERESIS_M` from the last accepted elevation, not from the
 * previous point: a long slope sampled in small steps would otherwise count for nothing.
 */
export function accumulateClimb(
  state: ClimbState,
  point: Pick<TrackPoint, 'ele' | 'isSegmentStart'>,
): ClimbState {
  if (point.isSegmentStart) return { ...state, acceptedElevationM: point.ele ?? null };
  if (point.ele === undefined) return state;
  if (state.acceptedElevationM === null) return { ...state, acceptedElevationM: point.ele };

  const stepM = point.ele - state.acceptedElevationM;
  if (Math.abs(stepM) <= HYSTERESIS_M) return state;
  return {
    climbM: state.climbM + Math.max(stepM, 0),
    descentM: state.descentM + Math.max(-stepM, 0),
    acceptedElevationM: point.ele,
  };
}

export function hasMissingElevations(points: readonly TrackPoint[]): boolean {
  return points.some((point) => point.ele === undefined);
}

export interface ClimbTotals {
  climbM: number | null;
  descentM: number | null;
}

/** Both totals are null when any point lacks `ele`, since a partial sum would understate them. */
export function computeClimbTotals(points: readonly TrackPoint[]): ClimbTotals {
  if (hasMissingElevations(points)) return { climbM: null, descentM: null };
  const { climbM, descentM } = points.reduce(accumulateClimb, INITIAL_CLIMB_STATE);
  return { climbM, descentM };
}
