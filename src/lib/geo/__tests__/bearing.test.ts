import { TRACK_ORIGIN } from '@test/builders/trackBuilders';

import { computeBearingDeg, computeDestination } from '../bearing';
import { computeDistanceM } from '../distance';

describe('computeBearingDeg', () => {
  it.each([
    [0, { lat: 1, lon: 0 }],
    [90, { lat: 0, lon: 1 }],
    [180, { lat: -1, lon: 0 }],
    [270, { lat: 0, lon: -1 }],
  ])('returns %d degrees towards %o', (expectedDeg, end) => {
    expect(computeBearingDeg({ lat: 0, lon: 0 }, end)).toBeCloseTo(expectedDeg);
  });
});

describe('computeDestination', () => {
  it('is the inverse of distance and bearing', () => {
    const destination = computeDestination(TRACK_ORIGIN, 130, 2500);

    expect(computeDistanceM(TRACK_ORIGIN, destination)).toBeCloseTo(2500);
    expect(computeBearingDeg(TRACK_ORIGIN, destination)).toBeCloseTo(130);
  });

  it('wraps the longitude at the antimeridian', () => {
    expect(computeDestination({ lat: 0, lon: 179.5 }, 90, 111_195).lon).toBeCloseTo(-179.5);
  });
});
