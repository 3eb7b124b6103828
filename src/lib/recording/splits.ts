import { accumulateClimb, INITIAL_CLIMB_STATE } from '@/lib/geo/climb';
import { computeDistanceM } from '@/lib/geo/distance';

import type { RecordedPoint } from './sampling';

/** A shorter remainder has no meaningful pace. */
const MIN_LAST_SPLIT_M = 50;

export interface Split {
  distanceM: number;
  durationS: number;
  climbM: number;
  descentM: number;
}

/** One split per `splitLengthM`, then the remainder. Pauses count for nothing. */
export function computeSplits(points: readonly RecordedPoint[], splitLengthM: number): Split[] {
  const splits: Split[] = [];
  let totals: Split = { distanceM: 0, durationS: 0, climbM: 0, descentM: 0 };
  let splitStart = totals;
  let climb = INITIAL_CLIMB_STATE;

  points.forEach((point, index) => {
    climb = accumulateClimb(climb, point);
    const previous = points[index - 1];
    if (!previous || point.isSegmentStart) return;

    const stepM = computeDistanceM(previous, point);
    const stepS = (Date.parse(point.t) - Date.parse(previous.t)) / 1000;
    totals = {
      distanceM: totals.distanceM + stepM,
      durationS: totals.durationS + stepS,
      climbM: climb.climbM,
      descentM: climb.descentM,
    };
    while (totals.distanceM >= splitStart.distanceM + splitLengthM) {
      const distanceM = splitStart.distanceM + splitLengthM;
      const excessS = (stepS * (totals.distanceM - distanceM)) / stepM;
      const splitEnd = { ...totals, distanceM, durationS: totals.durationS - excessS };
      splits.push(subtractTotals(splitEnd, splitStart));
      splitStart = splitEnd;
    }
  });

  const remainder = subtractTotals(totals, splitStart);
  return remainder.distanceM >= MIN_LAST_SPLIT_M ? splits.concat(remainder) : splits;
}

function subtractTotals(end: Split, start: Split): Split {
  return {
    distanceM: end.distanceM - start.distanceM,
    durationS: end.durationS - start.durationS,
    climbM: end.climbM - start.climbM,
    descentM: end.descentM - start.descentM,
  };
}
