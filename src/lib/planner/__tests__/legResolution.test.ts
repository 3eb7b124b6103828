import type { Coordinate } from '@/lib/routes/types';
import {
  buildPlan,
  buildSnappedPlan,
  NORTH_EAST,
  NORTH_WEST,
  pickCoordinates,
  SNAP_OPTIONS,
  SOUTH_WEST,
} from '@test/builders/planBuilders';
import { buildCoordinate } from '@test/builders/trackBuilders';

import { applySnapFailure, applySnapResult } from '../legResolution';
import { isPlanClosed, type Plan } from '../plan';
import { applyEdit } from '../planEdits';
import { getPlanPoints } from '../planTrack';

const WAY_START = buildCoordinate({ eastM: 80 });
const WAY_END = buildCoordinate({ eastM: 80, northM: 1000 });

function snapLegAt(plan: Plan, legIndex: number, points: Coordinate[]): Plan {
  return applySnapResult(plan, plan.legs[legIndex]?.id ?? NaN, { points, hasAlpineSection: false });
}

describe('applySnapResult', () => {
  it('moves tapped waypoints onto the way', () => {
    const plan = snapLegAt(buildPlan([SOUTH_WEST, NORTH_WEST], SNAP_OPTIONS), 0, [
      WAY_START,
      WAY_END,
    ]);

    expect(pickCoordinates(plan.waypoints)).toEqual([WAY_START, WAY_END]);
  });

  it('redraws the next pending leg from the moved waypoint', () => {
    const plan = snapLegAt(buildPlan([SOUTH_WEST, NORTH_WEST, NORTH_EAST], SNAP_OPTIONS), 0, [
      WAY_START,
      WAY_END,
    ]);

    expect(plan.legs[1]).toMatchObject({ status: 'awaitingSnap', start: WAY_END });
  });

  it('joins the end of a straight leg to the way instead of moving it', () => {
    const pendingPlan = applyEdit(
      buildPlan([SOUTH_WEST, NORTH_WEST]),
      { type: 'append', coordinate: NORTH_EAST },
      SNAP_OPTIONS,
    );

    const plan = snapLegAt(pendingPlan, 1, [WAY_END, NORTH_EAST]);

    expect(plan.legs[1]?.points).toEqual([NORTH_WEST, WAY_END, NORTH_EAST]);
  });

  it('keeps a loop closed when its start moves onto the way', () => {
    const pendingLoop = buildPlan([SOUTH_WEST, NORTH_WEST, NORTH_EAST, SOUTH_WEST], SNAP_OPTIONS);

    expect(isPlanClosed(snapLegAt(pendingLoop, 0, [WAY_START, WAY_END]))).toBe(true);
  });
});

describe('applySnapFailure', () => {
  it('keeps the line of a reversed bike leg', () => {
    const snappedPlan = buildSnappedPlan();
    const reversedPlan = applyEdit(
      snappedPlan,
      { type: 'reverse' },
      { ...SNAP_OPTIONS, sport: 'bike' },
    );

    const plan = reversedPlan.legs
      .map((leg) => leg.id)
      .reduce((current, legId) => applySnapFailure(current, legId, 'network_error'), reversedPlan);

    expect(getPlanPoints(plan)).toEqual(getPlanPoints(snappedPlan).reverse());
    expect(plan.legs.map((leg) => leg.status)).toEqual(['resolved', 'resolved']);
  });
});
