import type { LocationFix } from '@/platform/location';
import { buildFixSequence } from '@test/builders/fixBuilders';
import { buildStraightTrack } from '@test/builders/trackBuilders';

import { type Guidance, INITIAL_GUIDANCE, updateGuidance } from '../guidance';
import { createRouteIndex } from '../routeIndex';

const routeIndex = createRouteIndex(buildStraightTrack({ distanceM: 1000 }));

function followFixes(fixes: LocationFix[]): Guidance {
  return fixes.reduce(
    (guidance, fix) => updateGuidance(guidance, routeIndex, fix),
    INITIAL_GUIDANCE,
  );
}

it('points the way to the nearest point of the route', () => {
  const guidance = followFixes(buildFixSequence({ eastM: 120, northM: 500, durationS: 1 }));

  expect(guidance.deviationM).toBeCloseTo(120, 0);
  expect(guidance.bearingToRouteDeg).toBeCloseTo(270, 0);
});

it('raises no alert when walking on from the finish', () => {
  const guidance = followFixes(buildFixSequence({ durationS: 1200 }));

  expect(guidance).toMatchObject({ hasArrived: true, offRoute: { status: 'clear' } });
});
