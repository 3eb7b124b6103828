import fc from 'fast-check';

import { buildTrackFromOffsets } from '@test/builders/trackBuilders';

import { computeThumbnailLayout } from '../thumbnailLayout';

it('covers the square with at most 4 existing tiles, whatever the size of the route', () => {
  const offsetM = fc.integer({ min: -500_000, max: 500_000 });

  fc.assert(
    fc.property(offsetM, offsetM, (eastM, northM) => {
      const { tiles } = computeThumbnailLayout(
        buildTrackFromOffsets([
          [0, 0],
          [eastM, northM],
        ]),
        100,
      );

      const getOverlap = (start: number, length: number) =>
        Math.min(start + length, 100) - Math.max(start, 0);
      const coveredArea = tiles.reduce(
        (area, { frame }) =>
          area + getOverlap(frame.x, frame.width) * getOverlap(frame.y, frame.height),
        0,
      );
      expect(coveredArea).toBe(100 * 100);
      expect(tiles.length).toBeLessThanOrEqual(4);
      expect(tiles[0]?.tile.z).toBeLessThanOrEqual(16);
    }),
    { seed: 1, examples: [[0, 0]] },
  );
});

it('centres the line with a margin, north up', () => {
  const { path } = computeThumbnailLayout(
    buildTrackFromOffsets([
      [0, 0],
      [0, 2000],
    ]),
    100,
  );

  expect(path).toBe('M50.0 88.0L50.0 12.0');
});

it('draws nothing for a route without points', () => {
  expect(computeThumbnailLayout([], 100)).toEqual({ tiles: [], path: '' });
});
