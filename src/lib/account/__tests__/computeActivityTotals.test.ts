import { buildRouteRecord } from '@test/routeBuilders';

import { computeActivityTotals } from '../computeActivityTotals';

const ACTIVITY = buildRouteRecord({ kind: 'recorded', distanceM: 10_000, climbM: 900 });

it('sums activities, counting an unknown climb as zero', () => {
  const totals = computeActivityTotals([ACTIVITY, { ...ACTIVITY, climbM: null }]);

  expect(totals).toEqual({ activityCount: 2, distanceM: 20_000, climbM: 900 });
});

it('excludes planned routes and conflict copies', () => {
  const totals = computeActivityTotals([
    { ...ACTIVITY, kind: 'planned' },
    { ...ACTIVITY, conflictRouteId: ACTIVITY.id },
  ]);

  expect(totals).toEqual({ activityCount: 0, distanceM: 0, climbM: 0 });
});
