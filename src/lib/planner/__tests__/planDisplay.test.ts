import { bufferBbox, computeBbox } from '@/lib/geo/bbox';
import {
  buildPlan,
  NORTH_EAST,
  NORTH_WEST,
  SNAP_OPTIONS,
  SOUTH_EAST,
  SOUTH_WEST,
} from '@test/builders/planBuilders';

import type { Plan } from '../plan';
import { type Handle, joinLines, listDraggedLegs, selectVisibleHandles } from '../planDisplay';

const LOOP = buildPlan([SOUTH_WEST, NORTH_WEST, NORTH_EAST, SOUTH_WEST]);
const WIDE_BBOX = bufferBbox(computeBbox([SOUTH_WEST]), 5000);

function listVisibleIndices(
  plan: Plan,
  type: Handle['type'],
  { bbox = WIDE_BBOX, metersPerPoint = 5, selectedIndex = -1 } = {},
) {
  return selectVisibleHandles(
    plan,
    { bbox, metersPerPoint },
    plan.waypoints[selectedIndex]?.id ?? null,
  )
    .filter((handle) => handle.type === type)
    .map((handle) => handle.index);
}

describe('selectVisibleHandles', () => {
  it('hides the finish of a loop under its start', () => {
    expect(listVisibleIndices(LOOP, 'waypoint')).toEqual([0, 1, 2]);
  });

  it('shows the selected waypoint instead of one that overlaps it', () => {
    expect(listVisibleIndices(LOOP, 'waypoint', { selectedIndex: 3 })).toEqual([1, 2, 3]);
  });

  it('omits handles outside the bbox', () => {
    expect(listVisibleIndices(LOOP, 'waypoint', { bbox: computeBbox([NORTH_EAST]) })).toEqual([2]);
  });

  it.each([
    [5, [0, 1, 2]],
    [40, []],
  ])('at %d m per point shows the midpoints of legs %j', (metersPerPoint, expectedIndices) => {
    expect(listVisibleIndices(LOOP, 'midpoint', { metersPerPoint })).toEqual(expectedIndices);
  });

  it('gives no midpoint to a leg that awaits its line', () => {
    expect(
      listVisibleIndices(buildPlan([SOUTH_WEST, NORTH_WEST], SNAP_OPTIONS), 'midpoint'),
    ).toEqual([]);
  });
});

describe('listDraggedLegs', () => {
  it.each([
    { type: 'waypoint', index: 1, expectedEnds: [SOUTH_WEST, NORTH_EAST] },
    { type: 'waypoint', index: 0, expectedEnds: [NORTH_WEST, NORTH_EAST] },
    { type: 'midpoint', index: 0, expectedEnds: [SOUTH_WEST, NORTH_WEST] },
  ] as const)(
    'lists the fixed ends around $type $index of a loop',
    ({ type, index, expectedEnds }) => {
      const draggedLegs = listDraggedLegs(LOOP, { type, index });

      expect(draggedLegs.flatMap(({ fixedEnds }) => fixedEnds)).toEqual(expectedEnds);
    },
  );
});

describe('joinLines', () => {
  it('merges the shared end of consecutive lines', () => {
    expect(
      joinLines([
        [SOUTH_WEST, NORTH_WEST],
        [NORTH_WEST, NORTH_EAST],
      ]),
    ).toEqual([SOUTH_WEST, NORTH_WEST, NORTH_EAST]);
  });

  it('starts a segment after a gap', () => {
    const points = joinLines([
      [SOUTH_WEST, NORTH_WEST],
      [NORTH_EAST, SOUTH_EAST],
    ]);

    expect(points[2]).toEqual({ ...NORTH_EAST, isSegmentStart: true });
  });
});
