import { computeCumulativeDistancesM } from '@/lib/geo/distance';
import { getPointAtDistance } from '@/lib/geo/interpolation';
import { reverseTrack } from '@/lib/geo/segments';
import type { Coordinate, TrackPoint } from '@/lib/routes/types';
import { createGaussianNoise } from '@test/builders/createGaussianNoise';
import {
  buildCoordinate,
  buildLoopTrack,
  buildStraightTrack,
  buildTrackFromOffsets,
} from '@test/builders/trackBuilders';
import { computeDestination } from '@test/support/computeDestination';

import { createRouteIndex } from '../routeIndex';
import {
  getProgressM,
  hasArrived,
  INITIAL_PROGRESS_STATE,
  updateProgressState,
} from '../routeProgress';

const STEP_M = 2;
const LOOP_10_KM = buildLoopTrack({ radiusM: 10_000 / (2 * Math.PI), pointCount: 1001 });
const OUTBOUND_5_KM = buildStraightTrack({ distanceM: 5000, pointCount: 251 });
const OUT_AND_BACK_10_KM = OUTBOUND_5_KM.concat(reverseTrack(OUTBOUND_5_KM));
/** Legs of 100 m whose midpoints are 10 m apart. */
const SWITCHBACKS = buildTrackFromOffsets(
  Array.from({ length: 21 }, (_, index) => [(index % 2) * 100, index * 10]),
);

function createWalker(points: TrackPoint[], { noiseM = 0 } = {}) {
  const routeIndex = createRouteIndex(points);
  const distancesM = computeCumulativeDistancesM(points);
  const getNoise = createGaussianNoise();
  let state = INITIAL_PROGRESS_STATE;

  function moveTo(position: Coordinate) {
    const noisyPosition = computeDestination(
      computeDestination(position, 0, getNoise() * noiseM),
      90,
      getNoise() * noiseM,
    );
    state = updateProgressState(state, routeIndex, noisyPosition);
  }

  /** Returns the largest progress error seen on the way. */
  function walkRoute(startM: number, endM: number): number {
    let maxErrorM = 0;
    for (let step = 0; step * STEP_M <= Math.abs(endM - startM); step++) {
      const distanceM = startM + Math.sign(endM - startM) * step * STEP_M;
      moveTo(getPointAtDistance(points, distancesM, distanceM));
      maxErrorM = Math.max(maxErrorM, Math.abs(getProgressM(state) - distanceM));
    }
    return maxErrorM;
  }

  return {
    moveTo,
    walkRoute,
    getRemainingKm: () => (routeIndex.lengthM - getProgressM(state)) / 1000,
    hasArrived: () => hasArrived(state, routeIndex.lengthM),
  };
}

describe('on a 10 km loop', () => {
  it('starts with 10 km left', () => {
    const walker = createWalker(LOOP_10_KM);

    walker.walkRoute(0, 0);

    expect(walker.getRemainingKm()).toBeCloseTo(10, 1);
  });

  it('starts with 10 km left when the first fix is nearer to the end', () => {
    const walker = createWalker(LOOP_10_KM);

    walker.walkRoute(9975, 9975);

    expect(walker.getRemainingKm()).toBeCloseTo(10, 1);
  });

  it('keeps 10 km left during a noisy wait at the start', () => {
    const walker = createWalker(LOOP_10_KM, { noiseM: 4 });

    for (let second = 0; second < 600; second++) walker.walkRoute(0, 0);

    expect(walker.getRemainingKm()).toBeCloseTo(10, 1);
  });

  it('leaves 6 km after leaving at km 2 and rejoining at km 4', () => {
    const walker = createWalker(LOOP_10_KM);
    walker.walkRoute(0, 2000);

    walker.moveTo(buildCoordinate());
    walker.walkRoute(4000, 4000);

    expect(walker.getRemainingKm()).toBeCloseTo(6, 1);
  });

  it('holds its progress while off route', () => {
    const walker = createWalker(LOOP_10_KM);
    walker.walkRoute(0, 2000);

    walker.moveTo(buildCoordinate({ eastM: -1000 }));

    expect(walker.getRemainingKm()).toBeCloseTo(8, 1);
  });

  it('arrives at the end of the lap', () => {
    const walker = createWalker(LOOP_10_KM, { noiseM: 4 });

    walker.walkRoute(0, 10_000);

    expect(walker.hasArrived()).toBe(true);
  });

  it('does not arrive when the start is reached along the last stretch', () => {
    const walker = createWalker(LOOP_10_KM);

    walker.walkRoute(9700, 10_000);

    expect(walker.hasArrived()).toBe(false);
  });
});

describe('on an out-and-back of 5 km each way', () => {
  it('shows 8 km left at km 2 going', () => {
    const walker = createWalker(OUT_AND_BACK_10_KM, { noiseM: 4 });

    walker.walkRoute(0, 2000);

    expect(walker.getRemainingKm()).toBeCloseTo(8, 1);
  });

  it('shows 2 km left at km 2 returning', () => {
    const walker = createWalker(OUT_AND_BACK_10_KM, { noiseM: 4 });

    walker.walkRoute(0, 8000);

    expect(walker.getRemainingKm()).toBeCloseTo(2, 1);
  });

  it('stays on the outbound leg after 50 m of backtracking', () => {
    const walker = createWalker(OUT_AND_BACK_10_KM);
    walker.walkRoute(0, 2050);

    walker.walkRoute(2050, 2000);

    expect(walker.getRemainingKm()).toBeCloseTo(8, 1);
  });

  it('moves to the return leg after an early turnaround', () => {
    const walker = createWalker(OUT_AND_BACK_10_KM);
    walker.walkRoute(0, 3000);

    walker.walkRoute(3000, 2800);

    expect(walker.getRemainingKm()).toBeCloseTo(2.8, 1);
  });

  it('leaves 6 km after leaving at km 2 and rejoining at km 4', () => {
    const walker = createWalker(OUT_AND_BACK_10_KM);
    walker.walkRoute(0, 2000);

    walker.moveTo(buildCoordinate({ eastM: 500, northM: 3000 }));
    walker.walkRoute(4000, 4000);

    expect(walker.getRemainingKm()).toBeCloseTo(6, 1);
  });
});

it('does not jump between switchbacks under GPS noise', () => {
  const walker = createWalker(SWITCHBACKS, { noiseM: 4 });

  const maxErrorM = walker.walkRoute(0, 2000);

  expect(maxErrorM).toBeLessThan(60);
});

it('counts down from the far end of a reversed route', () => {
  const walker = createWalker(reverseTrack(OUTBOUND_5_KM));

  walker.moveTo(buildCoordinate({ northM: 4000 }));

  expect(walker.getRemainingKm()).toBeCloseTo(4, 1);
});
