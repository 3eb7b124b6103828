import { TRACK_ORIGIN } from '@test/builders/trackBuilders';
import { computeDestination } from '@test/support/computeDestination';

import { computeBearingDeg } from '../bearing';

describe('computeBearingDeg', () => {
  it.each([
    [0, { lat: 1, lon: 0 }],
    [90, { lat: 0, lon: 1 }],
    [180, { lat: -1, lon: 0 }],
    [270, { lat: 0, lon: -1 }],
  ])('returns %d degrees towards %o', (expectedDeg, end) => {
    expect(computeBearingDeg({ lat: 0, lon: 0 }, end)).toBeCloseTo(expectedDeg);
  });

  it('returns an oblique bearing away from the equator', () => {
    const destination = computeDestination(TRACK_ORIGIN, 130, 2500);

    expect(computeBearingDeg(TRACK_ORIGIN, destination)).toBeCloseTo(130);
  });
});
