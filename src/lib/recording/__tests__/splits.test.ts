import { buildCoordinate } from '@test/builders/trackBuilders';

import type { RecordedPoint } from '../sampling';
import { computeSplits } from '../splits';

function buildPoint({ northM = 0, timeS = 0, ele = 1000, isSegmentStart = false }): RecordedPoint {
  return {
    ...buildCoordinate({ northM }),
    ele,
    t: new Date(timeS * 1000).toISOString(),
    isSegmentStart,
  };
}

it('interpolates the time at each kilometre and ends with the remainder', () => {
  const splits = computeSplits([buildPoint({}), buildPoint({ northM: 2500, timeS: 1500 })], 1000);

  expect(splits.map((split) => [split.distanceM, split.durationS].map(Math.round))).toEqual([
    [1000, 600],
    [1000, 600],
    [500, 300],
  ]);
});

it('excludes a pause from the time, distance and climb of its split', () => {
  const points = [
    buildPoint({}),
    buildPoint({ northM: 400, timeS: 300 }),
    buildPoint({ northM: 5000, timeS: 4000, ele: 1800, isSegmentStart: true }),
    buildPoint({ northM: 5400, timeS: 4300, ele: 1800 }),
  ];

  expect(computeSplits(points, 1000)).toEqual([
    { distanceM: expect.closeTo(800), durationS: 600, climbM: 0, descentM: 0 },
  ]);
});

it('gives each split its own climb and descent', () => {
  const points = [
    buildPoint({}),
    buildPoint({ northM: 1001, timeS: 900, ele: 1120 }),
    buildPoint({ northM: 1600, timeS: 1300, ele: 1070 }),
  ];

  expect(computeSplits(points, 1000)).toMatchObject([
    { climbM: 120, descentM: 0 },
    { climbM: 0, descentM: 50 },
  ]);
});

it('omits a remainder of a few metres', () => {
  expect(
    computeSplits([buildPoint({}), buildPoint({ northM: 1010, timeS: 600 })], 1000),
  ).toHaveLength(1);
});
