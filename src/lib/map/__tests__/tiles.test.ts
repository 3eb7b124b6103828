import { buildTileUrl, countTiles, getTileRanges, listTiles } from '../tiles';

it('finds the tile of the Eiffel Tower', () => {
  const ranges = getTileRanges([48.8584, 2.2945, 48.8584, 2.2945], 16, 16);

  expect(ranges.flatMap(listTiles)).toEqual([{ z: 16, x: 33185, y: 22545 }]);
});

it('covers the world without leaving the tile grid', () => {
  expect(getTileRanges([-90, -180, 90, 180], 0, 2).map(countTiles)).toEqual([1, 4, 16]);
});

it('fills in a URL template', () => {
  expect(buildTileUrl('/tiles/{z}/{x}/{y}', { z: 3, x: 4, y: 2 })).toBe('/tiles/3/4/2');
});
