import { computeBbox } from '@/lib/geo/bbox';
import { computeDistanceM } from '@/lib/geo/distance';
import { buildArea, buildAreaRequest } from '@test/builders/offlineAreaBuilders';
import { buildCoordinate, TRACK_ORIGIN } from '@test/builders/trackBuilders';

import { computeSurfaceM2, estimateArea, findDownloadRefusal, isStorageLow } from '../areaEstimate';

const AMPLE_FREE_BYTES = 10e9;

function estimateSquare(sideM: number) {
  return estimateArea(
    computeBbox([TRACK_ORIGIN, buildCoordinate({ eastM: sideM, northM: sideM })]),
    20_000,
  );
}

describe('estimateArea', () => {
  it('extends the route bounds by 1 km', () => {
    const [minLat, minLon] = estimateSquare(3000).bbox;

    expect(computeDistanceM(TRACK_ORIGIN, { ...TRACK_ORIGIN, lat: minLat })).toBeCloseTo(1000, -1);
    expect(computeDistanceM(TRACK_ORIGIN, { ...TRACK_ORIGIN, lon: minLon })).toBeCloseTo(1000, -1);
  });

  it('covers tile levels 10 to 16', () => {
    expect(estimateSquare(3000)).toMatchObject({ minZoom: 10, maxZoom: 16 });
  });

  it('reaches 30,000 tiles at about 64 km a side', () => {
    expect(estimateSquare(60_000).tileCount).toBeLessThan(30_000);
    expect(estimateSquare(64_000).tileCount).toBeGreaterThan(30_000);
  });

  it('multiplies the tile count by the average tile size', () => {
    const { estimatedBytes, tileCount } = estimateSquare(3000);

    expect(estimatedBytes).toBe(tileCount * 20_000);
  });
});

it('measures the surface of an area', () => {
  expect(computeSurfaceM2(estimateSquare(3000).bbox) / 1e6).toBeCloseTo(25, 1);
});

describe('findDownloadRefusal', () => {
  it.each([
    [30_000, null],
    [30_001, 'tile_count_limit'],
  ])('answers %d tiles with %s', (tileCount, expected) => {
    expect(findDownloadRefusal(buildAreaRequest({ tileCount }), [], AMPLE_FREE_BYTES)).toBe(
      expected,
    );
  });

  it.each([
    [100e6, null],
    [100e6 + 1, 'total_size_limit'],
  ])('answers %d bytes on top of 1.9 GB with %s', (estimatedBytes, expected) => {
    const areas = [buildArea({ bytes: 1.9e9 })];

    expect(findDownloadRefusal(buildAreaRequest({ estimatedBytes }), areas, AMPLE_FREE_BYTES)).toBe(
      expected,
    );
  });

  it('counts a queued area at its estimated size', () => {
    const queuedArea = buildArea(
      { bytes: 0, progress: 0, estimatedBytes: 2e9 },
      { state: 'queued' },
    );

    expect(findDownloadRefusal(buildAreaRequest(), [queuedArea], AMPLE_FREE_BYTES)).toBe(
      'total_size_limit',
    );
  });

  it('refuses an area larger than the free storage', () => {
    expect(findDownloadRefusal(buildAreaRequest({ estimatedBytes: 50e6 }), [], 40e6)).toBe(
      'storage_full',
    );
  });
});

it('considers storage low under 200 MB', () => {
  expect([200e6 - 1, 200e6].map(isStorageLow)).toEqual([true, false]);
});
