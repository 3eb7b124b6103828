import { computeTrackStats } from '@/lib/geo/trackStats';
import { buildSnappedPlan, SOUTH_EAST, STRAIGHT_OPTIONS } from '@test/builders/planBuilders';
import { buildTrack } from '@test/builders/routeBuilders';
import {
  addTimestamps,
  buildStraightTrack,
  buildWindingTrack,
  joinSegments,
} from '@test/builders/trackBuilders';

import { applyEdit } from '../planEdits';
import { summarizePlan } from '../planSummary';
import { convertPlanToTrack, convertTrackToPlan, getPlanPoints } from '../planTrack';

describe('convertPlanToTrack', () => {
  it('gives each waypoint its index in the points and the kind of its incoming leg', () => {
    const { points, waypoints } = convertPlanToTrack(buildSnappedPlan());

    expect(waypoints.map(({ index }) => points[index]?.lat)).toEqual(
      waypoints.map(({ lat }) => lat),
    );
    expect(waypoints.map(({ snapped }) => snapped)).toEqual([false, true, true]);
  });
});

describe('convertTrackToPlan', () => {
  it('reopens a saved plan unchanged', () => {
    const track = convertPlanToTrack(
      applyEdit(buildSnappedPlan(), { type: 'closeLoop' }, STRAIGHT_OPTIONS),
    );

    expect(convertPlanToTrack(convertTrackToPlan(track))).toEqual(track);
  });

  it('restores which legs have an alpine section', () => {
    const plan = buildSnappedPlan();
    const legs = plan.legs.map((leg, index) => ({ ...leg, hasAlpineSection: index === 1 }));

    const reopenedPlan = convertTrackToPlan(convertPlanToTrack({ ...plan, legs }));

    expect(reopenedPlan.legs.map((leg) => leg.hasAlpineSection)).toEqual([false, true]);
  });

  it.each([
    { distanceM: 1000, pointCount: 2, expectedCount: 2 },
    { distanceM: 1000, pointCount: 500, expectedCount: 4 },
    { distanceM: 12_000, pointCount: 500, expectedCount: 7 },
    { distanceM: 200_000, pointCount: 500, expectedCount: 13 },
  ])(
    'gives $expectedCount waypoints to an imported track of $pointCount points over $distanceM m',
    ({ expectedCount, ...size }) => {
      expect(convertTrackToPlan(buildTrack(buildStraightTrack(size))).waypoints).toHaveLength(
        expectedCount,
      );
    },
  );

  it('keeps every point of an activity but not its timestamps', () => {
    const points = buildWindingTrack();

    expect(getPlanPoints(convertTrackToPlan(buildTrack(addTimestamps(points))))).toEqual(points);
  });

  it('keeps a gap that ends on a waypoint through two reversals', () => {
    const points = joinSegments(buildStraightTrack(), buildStraightTrack({ start: SOUTH_EAST }));
    const plan = convertTrackToPlan({
      points,
      waypoints: [{ ...SOUTH_EAST, index: 11, snapped: false }],
    });

    const reversedPlan = applyEdit(plan, { type: 'reverse' }, STRAIGHT_OPTIONS);

    expect(getPlanPoints(applyEdit(reversedPlan, { type: 'reverse' }, STRAIGHT_OPTIONS))).toEqual(
      points,
    );
  });
});

describe('summarizePlan', () => {
  it('agrees with the stats of the saved route', () => {
    const points = buildWindingTrack();
    const { distanceM, climbM, descentM } = computeTrackStats(points);

    const summary = summarizePlan(convertTrackToPlan(buildTrack(points)));

    expect(summary).toMatchObject({ distanceM: expect.closeTo(distanceM), climbM, descentM });
  });

  it.each([
    [1, 'tooFewPoints'],
    [2, null],
    [20_000, null],
    [20_001, 'tooManyPoints'],
  ])('reports %d points as size error %s', (pointCount, expectedError) => {
    const plan = convertTrackToPlan(buildTrack(buildWindingTrack({ pointCount })));

    expect(summarizePlan(plan).sizeError).toBe(expectedError);
  });
});
