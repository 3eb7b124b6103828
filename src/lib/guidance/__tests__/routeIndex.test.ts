import fc from 'fast-check';

import { projectOnSegment } from '@/lib/geo/projection';
import {
  buildCoordinate,
  buildTrackFromOffsets,
  buildWindingTrack,
  joinSegments,
} from '@test/builders/trackBuilders';

import { createRouteIndex } from '../routeIndex';

describe('findNearestMatch', () => {
  it('measures the distance to the line, not to its points', () => {
    const routeIndex = createRouteIndex(
      buildTrackFromOffsets([
        [0, 0],
        [0, 2000],
      ]),
    );

    const match = routeIndex.findNearestMatch(buildCoordinate({ eastM: 30, northM: 1000 }));

    expect(match.deviationM).toBeCloseTo(30, 0);
    expect(match.progressM).toBeCloseTo(1000, 0);
  });

  it('ignores the gap between two segments', () => {
    const points = joinSegments(
      buildTrackFromOffsets([
        [0, 0],
        [0, 100],
      ]),
      buildTrackFromOffsets([
        [0, 900],
        [0, 1000],
      ]),
    );

    const match = createRouteIndex(points).findNearestMatch(buildCoordinate({ northM: 400 }));

    expect(match.deviationM).toBeCloseTo(300, 0);
  });

  it('agrees with an exhaustive search', () => {
    const points = buildWindingTrack({ pointCount: 2000 });
    const routeIndex = createRouteIndex(points);
    const offsetM = fc.integer({ min: -8000, max: 8000 });

    fc.assert(
      fc.property(offsetM, offsetM, (eastM, northM) => {
        const position = buildCoordinate({ eastM, northM });
        const expectedM = points.reduce(
          (minM, end, index) =>
            Math.min(minM, projectOnSegment(position, points[index - 1] ?? end, end).distanceM),
          Infinity,
        );

        expect(routeIndex.findNearestMatch(position).deviationM).toBeCloseTo(expectedM, 0);
      }),
    );
  });
});

describe('findMatches', () => {
  it('returns one match for each pass of the route', () => {
    const routeIndex = createRouteIndex(
      buildTrackFromOffsets([
        [0, 0],
        [0, 190],
        [0, 210],
        [0, 1000],
        [0, 0],
      ]),
    );

    const matches = routeIndex.findMatches(buildCoordinate({ northM: 200 }), 50);

    expect(matches.map((match) => Math.round(match.progressM))).toEqual([200, 1800]);
  });

  it('returns nothing beyond the radius', () => {
    const routeIndex = createRouteIndex(
      buildTrackFromOffsets([
        [0, 0],
        [1000, 1000],
      ]),
    );

    expect(routeIndex.findMatches(buildCoordinate({ northM: 200 }), 50)).toEqual([]);
  });
});
