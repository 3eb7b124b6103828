import {
  buildPlan,
  buildSnappedPlan,
  NORTH_EAST,
  NORTH_WEST,
  pickCoordinates,
  SNAP_OPTIONS,
  SOUTH_EAST,
  SOUTH_WEST,
  STRAIGHT_OPTIONS,
} from '@test/builders/planBuilders';
import { buildCoordinate } from '@test/builders/trackBuilders';

import { applyEdit, type PlanEdit } from '../planEdits';
import { summarizePlan } from '../planSummary';
import { getPlanPoints } from '../planTrack';

const SQUARE = [SOUTH_WEST, NORTH_WEST, NORTH_EAST, SOUTH_EAST];
const TRIANGLE_LOOP = [SOUTH_WEST, NORTH_WEST, NORTH_EAST, SOUTH_WEST];

describe('applyEdit', () => {
  it.each<{ edit: PlanEdit; expected: typeof SQUARE }>([
    { edit: { type: 'append', coordinate: SOUTH_EAST }, expected: SQUARE },
    {
      edit: { type: 'move', index: 1, coordinate: SOUTH_EAST },
      expected: [SOUTH_WEST, SOUTH_EAST, NORTH_EAST],
    },
    {
      edit: { type: 'insert', legIndex: 0, coordinate: SOUTH_EAST },
      expected: [SOUTH_WEST, SOUTH_EAST, NORTH_WEST, NORTH_EAST],
    },
    { edit: { type: 'delete', index: 1 }, expected: [SOUTH_WEST, NORTH_EAST] },
    {
      edit: { type: 'reorder', fromIndex: 0, toIndex: 2 },
      expected: [NORTH_WEST, NORTH_EAST, SOUTH_WEST],
    },
    { edit: { type: 'closeLoop' }, expected: TRIANGLE_LOOP },
    {
      edit: { type: 'outAndBack' },
      expected: [SOUTH_WEST, NORTH_WEST, NORTH_EAST, NORTH_WEST, SOUTH_WEST],
    },
    { edit: { type: 'reverse' }, expected: [NORTH_EAST, NORTH_WEST, SOUTH_WEST] },
    { edit: { type: 'clear' }, expected: [] },
  ])('orders the waypoints after $edit.type', ({ edit, expected }) => {
    const plan = applyEdit(buildPlan(), edit, STRAIGHT_OPTIONS);

    expect(pickCoordinates(plan.waypoints)).toEqual(expected);
  });

  it.each<{ edit: PlanEdit; expectedIndices: number[] }>([
    { edit: { type: 'append', coordinate: SOUTH_WEST }, expectedIndices: [3] },
    { edit: { type: 'move', index: 1, coordinate: SOUTH_EAST }, expectedIndices: [0, 1] },
    { edit: { type: 'insert', legIndex: 1, coordinate: SOUTH_EAST }, expectedIndices: [1, 2] },
    { edit: { type: 'delete', index: 2 }, expectedIndices: [1] },
    { edit: { type: 'reorder', fromIndex: 0, toIndex: 3 }, expectedIndices: [2] },
    { edit: { type: 'split', legIndex: 1 }, expectedIndices: [] },
    { edit: { type: 'reverse' }, expectedIndices: [] },
  ])('snaps only legs $expectedIndices after $edit.type', ({ edit, expectedIndices }) => {
    const { legs } = applyEdit(buildSnappedPlan(SQUARE), edit, SNAP_OPTIONS);

    expect(legs.flatMap((leg, index) => (leg.status === 'awaitingSnap' ? index : []))).toEqual(
      expectedIndices,
    );
  });

  it('mixes snapped and straight legs in one plan', () => {
    const { legs } = applyEdit(buildSnappedPlan(), { type: 'closeLoop' }, STRAIGHT_OPTIONS);

    expect(legs.map((leg) => leg.isSnapped)).toEqual([true, true, false]);
  });

  it.each([
    [990, 41],
    [100_000, 501],
  ])('samples a straight leg of %d m at %d points', (northM, expectedCount) => {
    expect(getPlanPoints(buildPlan([SOUTH_WEST, buildCoordinate({ northM })]))).toHaveLength(
      expectedCount,
    );
  });

  it('splits a leg into halves of equal length', () => {
    const { legs } = applyEdit(buildPlan(), { type: 'split', legIndex: 0 }, STRAIGHT_OPTIONS);

    expect(legs.map((leg) => Math.round(leg.distanceM))).toEqual([500, 500, 1000]);
  });

  it('doubles the distance for an out-and-back', () => {
    const plan = applyEdit(buildPlan(), { type: 'outAndBack' }, STRAIGHT_OPTIONS);

    expect(summarizePlan(plan).distanceM).toBeCloseTo(4000, 0);
  });

  it('keeps a loop closed when its start moves', () => {
    const plan = applyEdit(
      buildPlan(TRIANGLE_LOOP),
      { type: 'move', index: 0, coordinate: SOUTH_EAST },
      STRAIGHT_OPTIONS,
    );

    expect(pickCoordinates(plan.waypoints)).toEqual([
      SOUTH_EAST,
      NORTH_WEST,
      NORTH_EAST,
      SOUTH_EAST,
    ]);
  });

  it('snaps reversed bike legs again, because of one-way streets', () => {
    const { legs } = applyEdit(
      buildSnappedPlan(),
      { type: 'reverse' },
      { ...SNAP_OPTIONS, sport: 'bike' },
    );

    expect(legs.map((leg) => leg.status)).toEqual(['awaitingSnap', 'awaitingSnap']);
  });

  it.each<PlanEdit>([
    { type: 'closeLoop' },
    { type: 'delete', index: 4 },
    { type: 'reorder', fromIndex: 0, toIndex: -1 },
  ])('returns the same plan for an inapplicable $type', (edit) => {
    const plan = buildPlan(TRIANGLE_LOOP);

    expect(applyEdit(plan, edit, STRAIGHT_OPTIONS)).toBe(plan);
  });
});
