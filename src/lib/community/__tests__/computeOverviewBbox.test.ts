import { containsCoordinate } from '@/lib/geo/bbox';
import { buildCommunityRoute } from '@test/builders/communityBuilders';
import { buildCoordinate, TRACK_ORIGIN } from '@test/builders/trackBuilders';

import { computeOverviewBbox } from '../computeOverviewBbox';

describe('computeOverviewBbox', () => {
  it.each([
    ['the end of the nearest route', { eastM: 1000, northM: 990 }, true],
    ['the eighth start', { eastM: 8000 }, true],
    ['the ninth start', { eastM: 9000 }, false],
  ])('for %s at %j, containment is %s', (_description, offsets, expected) => {
    const routes = Array.from({ length: 9 }, (_, index) => buildCommunityRoute((index + 1) * 1000));

    const bbox = computeOverviewBbox(TRACK_ORIGIN, routes);

    expect(containsCoordinate(bbox, buildCoordinate(offsets))).toBe(expected);
  });

  it('covers the surroundings of a centre without routes', () => {
    const bbox = computeOverviewBbox(TRACK_ORIGIN, []);

    expect(containsCoordinate(bbox, buildCoordinate({ northM: 900 }))).toBe(true);
  });
});
