import {
  buildStraightTrack,
  buildTrackFromElevations,
  joinSegments,
} from '@test/builders/trackBuilders';

import { computeTrackStats } from '../trackStats';

describe('computeTrackStats', () => {
  it('sums the distances between consecutive points', () => {
    expect(computeTrackStats(buildStraightTrack({ distanceM: 2000 })).distanceM).toBeCloseTo(2000);
  });

  it('sums climb and descent separately', () => {
    const points = buildTrackFromElevations([1000, 1100, 1060, 1080]);

    expect(computeTrackStats(points)).toMatchObject({ climbM: 120, descentM: 40 });
  });

  it('ignores oscillations within the 3 m hysteresis', () => {
    const points = buildTrackFromElevations([1000, 1003, 998, 1002, 997]);

    expect(computeTrackStats(points)).toMatchObject({ climbM: 0, descentM: 0 });
  });

  it('counts a slope climbed in steps smaller than the hysteresis', () => {
    const points = buildStraightTrack({ climbM: 1000, pointCount: 2001 });

    expect(computeTrackStats(points).climbM).toBeGreaterThanOrEqual(997);
  });

  it('adds no climb for the step onto a segment start', () => {
    const points = joinSegments(
      buildTrackFromElevations([1000, 1010]),
      buildTrackFromElevations([1500, 1520]),
    );

    expect(computeTrackStats(points).climbM).toBe(30);
  });

  it('returns null climb and descent when an elevation is missing', () => {
    const points = buildTrackFromElevations([1000, undefined, 1100]);

    expect(computeTrackStats(points)).toMatchObject({ climbM: null, descentM: null });
  });

  it('treats an elevation of 0 as present', () => {
    expect(computeTrackStats(buildTrackFromElevations([0, 50])).climbM).toBe(50);
  });

  it('rejects an empty track', () => {
    expect(() => computeTrackStats([])).toThrow(RangeError);
  });
});
