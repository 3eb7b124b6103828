import type { Bbox } from '@/lib/routes/types';

import { bufferBbox, computeBbox, containsBbox } from '../bbox';
import { computeDistanceM } from '../distance';

const BBOX: Bbox = [45, 6, 46, 7];

describe('computeBbox', () => {
  it('returns latitudes before longitudes', () => {
    expect(
      computeBbox([
        { lat: 46, lon: 6 },
        { lat: 45, lon: 7 },
      ]),
    ).toEqual(BBOX);
  });
});

describe('bufferBbox', () => {
  it('extends both axes by the buffer distance', () => {
    const corner = { lat: 46, lon: 7 };

    const [, , maxLat, maxLon] = bufferBbox(BBOX, 1000);

    expect(computeDistanceM(corner, { ...corner, lat: maxLat })).toBeCloseTo(1000);
    expect(computeDistanceM(corner, { ...corner, lon: maxLon })).toBeCloseTo(1000);
  });

  it('clamps to valid coordinates', () => {
    expect(bufferBbox([-90, -179, 90, 179], 1000)).toEqual([-90, -180, 90, 180]);
  });
});

describe('containsBbox', () => {
  it('accepts an equal bbox', () => {
    expect(containsBbox(BBOX, BBOX)).toBe(true);
  });

  it('rejects a bbox that only overlaps', () => {
    expect(containsBbox(BBOX, [45.5, 6.5, 45.8, 7.1])).toBe(false);
  });
});
