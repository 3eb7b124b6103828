import { buildLoopTrack, buildStraightTrack } from '@test/builders/trackBuilders';

import { isTooShortToTrim } from '../privacyTrim';

describe('isTooShortToTrim', () => {
  it('is true when every point is within 400 m of an end', () => {
    expect(isTooShortToTrim(buildStraightTrack({ distanceM: 700 }))).toBe(true);
  });

  it('is false for a loop that leaves the radius', () => {
    expect(isTooShortToTrim(buildLoopTrack({ radiusM: 500 }))).toBe(false);
  });

  it('is false for a long track of two points', () => {
    expect(isTooShortToTrim(buildStraightTrack({ distanceM: 3000, pointCount: 2 }))).toBe(false);
  });
});
