import type { TrackPoint } from '@/lib/routes/types';
import { buildTrackFromElevations, joinSegments } from '@test/builders/trackBuilders';

import { computeCumulativeDistancesM } from '../distance';
import { getPointAtDistance } from '../interpolation';

function getElevationAtDistance(points: TrackPoint[], distanceM: number) {
  return getPointAtDistance(points, computeCumulativeDistancesM(points), distanceM).ele;
}

describe('getPointAtDistance', () => {
  it('interpolates between the surrounding points', () => {
    expect(getElevationAtDistance(buildTrackFromElevations([0, 100, 300]), 125)).toBeCloseTo(150);
  });

  it.each([
    [-50, 10],
    [5000, 20],
  ])('clamps a distance of %d m to the track', (distanceM, expectedElevationM) => {
    expect(getElevationAtDistance(buildTrackFromElevations([10, 20]), distanceM)).toBe(
      expectedElevationM,
    );
  });

  it('skips the gap between two segments', () => {
    const points = joinSegments(
      buildTrackFromElevations([0, 10]),
      buildTrackFromElevations([500, 600]),
    );

    expect(getElevationAtDistance(points, 150)).toBeCloseTo(550);
  });

  it('omits the elevation when a surrounding point has none', () => {
    expect(getElevationAtDistance(buildTrackFromElevations([10, undefined]), 50)).toBeUndefined();
  });
});
