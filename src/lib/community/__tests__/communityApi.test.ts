import { TRACK_ORIGIN } from '@test/builders/trackBuilders';

import { buildSearchParams } from '../communityApi';
import { EMPTY_SEARCH_FILTERS, type SearchFilters } from '../searchFilters';

const FILTERS: SearchFilters = { sport: 'trail', distance: [2, 4], climb: [3, 7] };

describe('buildSearchParams', () => {
  it.each(['metric', 'imperial'] as const)('sends no bound for full %s ranges', (units) => {
    const params = buildSearchParams({ lat: 57.64911, lon: 10.40744 }, EMPTY_SEARCH_FILTERS, units);

    expect(params).toEqual({ geohash: 'u4pruydqq' });
  });

  it('sends metric bounds unchanged', () => {
    expect(buildSearchParams(TRACK_ORIGIN, FILTERS, 'metric')).toMatchObject({
      sport: 'trail',
      minKm: 5,
      maxKm: 10,
      minClimb: 300,
      maxClimb: 800,
    });
  });

  it('converts miles and feet', () => {
    expect(buildSearchParams(TRACK_ORIGIN, FILTERS, 'imperial')).toMatchObject({
      minKm: expect.closeTo(4.83),
      maxKm: expect.closeTo(9.66),
      minClimb: expect.closeTo(304.8),
      maxClimb: expect.closeTo(762),
    });
  });
});
