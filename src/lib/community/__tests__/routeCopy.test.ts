import { buildPublicRoute } from '@test/builders/communityBuilders';
import { buildRouteRecord, buildTrack } from '@test/builders/routeBuilders';
import { buildStraightTrack } from '@test/builders/trackBuilders';

import { buildRouteCopy, findUnchangedCopy } from '../routeCopy';

describe('buildRouteCopy', () => {
  it('turns an activity into a planned route that keeps the privacy trim', () => {
    const copy = buildRouteCopy(buildPublicRoute({ kind: 'recorded' }));

    expect(copy).toMatchObject({ kind: 'planned', isPrivacyTrimEnabled: true });
  });
});

describe('findUnchangedCopy', () => {
  const source = buildPublicRoute();

  it('finds a copy that was only renamed', () => {
    const copy = buildRouteRecord({ sourceRouteId: source.id, name: 'Samedi' });

    expect(findUnchangedCopy([copy], source)).toBe(copy);
  });

  it.each([
    ['extended', buildStraightTrack({ distanceM: 1200 })],
    ['reversed', source.points.toReversed()],
  ])('ignores a copy whose track was %s', (_description, points) => {
    const copy = buildRouteRecord({ sourceRouteId: source.id }, buildTrack(points));

    expect(findUnchangedCopy([copy], source)).toBeUndefined();
  });

  it('ignores the same track from another source', () => {
    expect(findUnchangedCopy([buildRouteRecord()], source)).toBeUndefined();
  });
});
