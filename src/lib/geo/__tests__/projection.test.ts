import { buildCoordinate, TRACK_ORIGIN } from '@test/builders/trackBuilders';

import { projectOnSegment } from '../projection';

const SEGMENT_END = buildCoordinate({ northM: 1000 });

describe('projectOnSegment', () => {
  it('projects perpendicularly inside the segment', () => {
    const projection = projectOnSegment(
      buildCoordinate({ eastM: 80, northM: 250 }),
      TRACK_ORIGIN,
      SEGMENT_END,
    );

    expect(projection.fraction).toBeCloseTo(0.25);
    expect(projection.distanceM).toBeCloseTo(80, 1);
  });

  it('clamps to the nearest end', () => {
    const projection = projectOnSegment(
      buildCoordinate({ northM: 1300 }),
      TRACK_ORIGIN,
      SEGMENT_END,
    );

    expect(projection.fraction).toBe(1);
    expect(projection.distanceM).toBeCloseTo(300);
  });

  it('measures to the start of a zero-length segment', () => {
    expect(projectOnSegment(SEGMENT_END, TRACK_ORIGIN, TRACK_ORIGIN).distanceM).toBeCloseTo(1000);
  });
});
