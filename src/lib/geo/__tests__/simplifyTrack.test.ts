import {
  buildStraightTrack,
  buildTrackFromOffsets,
  buildWindingTrack,
  joinSegments,
} from '@test/builders/trackBuilders';

import { computeTrackDistanceM } from '../distance';
import { simplifyTrack } from '../simplifyTrack';

describe('simplifyTrack', () => {
  it('keeps a track that is within the limit', () => {
    const points = buildStraightTrack({ pointCount: 10 });

    expect(simplifyTrack(points, 10)).toEqual(points);
  });

  it.each([2, 50, 999])('reduces a longer track to %d points', (maxPointCount) => {
    expect(simplifyTrack(buildWindingTrack({ pointCount: 1000 }), maxPointCount)).toHaveLength(
      maxPointCount,
    );
  });

  it('keeps the point with the largest deviation first', () => {
    const points = buildTrackFromOffsets([
      [0, 0],
      [5, 100],
      [300, 200],
      [5, 300],
      [0, 400],
    ]);

    expect(simplifyTrack(points, 3)).toEqual([points[0], points[2], points[4]]);
  });

  it('keeps both ends of every segment', () => {
    const points = joinSegments(
      buildWindingTrack({ pointCount: 50 }),
      buildWindingTrack({ pointCount: 50 }),
    );

    expect(simplifyTrack(points, 4)).toEqual([points[0], points[49], points[50], points[99]]);
  });

  it('preserves the distance within 1 % when it removes four points in five', () => {
    const points = buildWindingTrack({ pointCount: 5000 });

    const distanceM = computeTrackDistanceM(simplifyTrack(points, 1000));

    expect(distanceM / computeTrackDistanceM(points)).toBeGreaterThan(0.99);
  });
});
