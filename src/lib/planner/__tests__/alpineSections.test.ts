import { buildPlan } from '@test/builders/planBuilders';
import { buildStraightTrack } from '@test/builders/trackBuilders';

import { listAlpineSections } from '../alpineSections';

it('merges consecutive alpine legs and leaves out the legs between two sections', () => {
  const { waypoints, legs } = buildPlan(buildStraightTrack({ pointCount: 5 }));
  const plan = {
    waypoints,
    legs: legs.map((leg, index) => ({ ...leg, hasAlpineSection: index !== 2 })),
  };

  expect(listAlpineSections(plan)).toEqual([
    { startIndex: 0, endIndex: 2 },
    { startIndex: 3, endIndex: 4 },
  ]);
});
