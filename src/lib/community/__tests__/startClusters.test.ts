import type { Bbox } from '@/lib/routes/types';
import { buildCommunityRoute } from '@test/builders/communityBuilders';

import { indexStarts, isSingleTrailhead } from '../startClusters';

const VIEW_BBOX: Bbox = [44.5, 5.5, 45.5, 6.5];

function clusterStarts(offsetsM: number[], zoom: number) {
  return indexStarts(offsetsM.map(buildCommunityRoute))(VIEW_BBOX, zoom);
}

describe('indexStarts', () => {
  it.each([
    [9, 1],
    [13, 2],
  ])('at zoom %d, gives starts 1 km apart %d marker(s)', (zoom, expectedCount) => {
    expect(clusterStarts([0, 1000], zoom)).toHaveLength(expectedCount);
  });

  it('keeps identical starts together at the maximum zoom', () => {
    expect(clusterStarts([0, 0], 17)).toHaveLength(1);
  });

  it('orders the routes of a cluster nearest first', () => {
    const [cluster] = clusterStarts([900, 0, 400], 9);

    expect(cluster?.routes.map((route) => route.distanceFromSearchM)).toEqual([0, 400, 900]);
  });

  it('omits starts outside the bbox', () => {
    expect(clusterStarts([100_000], 13)).toEqual([]);
  });
});

it.each([
  [150, true],
  [300, false],
])('isSingleTrailhead for starts %d m apart is %s', (gapM, expected) => {
  expect(clusterStarts([0, gapM], 9).map(isSingleTrailhead)).toEqual([expected]);
});
