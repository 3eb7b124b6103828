import { buildRouteRecord } from '@test/builders/routeBuilders';

import { computeActivityTotals } from '../computeActivityTotals';

const ACTIVITY = buildRouteRecord({ kind: 'recorded', distanceM: 10_000, climbM: 900 });
const CONFLICT_COPY = buildRouteRecord({ kind: 'recorded', conflictRouteId: ACTIVITY.id });

it('sums activities, counting an unknown climb as zero', () => {
  const totals = computeActivityTotals([ACTIVITY, { ...ACTIVITY, climbM: null }]);

  expect(totals).toEqual({ activityCount: 2, distanceM: 20_000, climbM: 900 });
});

it('excludes planned routes', () => {
  expect(computeActivityTotals([{ ...ACTIVITY, kind: 'planned' }]).activityCount).toBe(0);
});

it('counts an activity and its conflict copy once', () => {
  expect(computeActivityTotals([ACTIVITY, CONFLICT_COPY]).activityCount).toBe(1);
});

it('counts a conflict copy whose other version is deleted', () => {
  expect(computeActivityTotals([CONFLICT_COPY]).activityCount).toBe(1);
});
