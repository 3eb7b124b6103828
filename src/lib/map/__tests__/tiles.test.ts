import { buildTileUrl, countTiles, getCenterTile, getTileRanges, listTiles } from '../tiles';

it('finds the tile of the Eiffel Tower', () => {
  const ranges = getTileRanges([48.8584, 2.2945, 48.8584, 2.2945], 16, 16);

  expect(ranges.flatMap(listTiles)).toEqual([{ z: 16, x: 33185, y: 22545 }]);
});

it.each([
  { zoom: 12.2, expected: { z: 13, x: 4148, y: 2818 } },
  { zoom: 17, expected: { z: 16, x: 33185, y: 22545 } },
])('finds the tile that a camera draws at zoom $zoom', ({ zoom, expected }) => {
  expect(getCenterTile({ center: { lat: 48.8584, lon: 2.2945 }, zoom })).toEqual(expected);
});

it('covers the world without leaving the tile grid', () => {
  expect(getTileRanges([-90, -180, 90, 180], 0, 2).map(countTiles)).toEqual([1, 4, 16]);
});

it('fills in a URL template', () => {
  expect(buildTileUrl('/tiles/{z}/{x}/{y}', { z: 3, x: 4, y: 2 })).toBe('/tiles/3/4/2');
});
