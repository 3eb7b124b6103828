import { buildStraightTrack, joinSegments, TRACK_ORIGIN } from '@test/builders/trackBuilders';

import { buildElevationProfile, getSampleIndex } from '../elevationProfile';

it.each([2, 20_000])('reduces a track of %d points to 151 samples', (pointCount) => {
  expect(buildElevationProfile(buildStraightTrack({ pointCount }))?.samples).toHaveLength(151);
});

it('interpolates between distant points', () => {
  const profile = buildElevationProfile([
    { lat: 45, lon: 6, ele: 1000 },
    { lat: 45.02, lon: 6, ele: 1400 },
  ]);

  expect(profile?.samples[getSampleIndex(0.5)]).toMatchObject({
    lat: expect.closeTo(45.01, 6),
    ele: expect.closeTo(1200),
  });
});

it('gives no distance to the step across a pause', () => {
  const segment = buildStraightTrack({ distanceM: 1000 });

  expect(buildElevationProfile(joinSegments(segment, segment))?.distanceM).toBeCloseTo(2000, 0);
});

it('keeps a 60 m axis for a flat track', () => {
  const points = buildStraightTrack().map((point) => ({ ...point, ele: 500 }));

  expect(buildElevationProfile(points)?.domainM).toEqual([470, 530]);
});

it.each([
  ['no points', []],
  [
    'no length',
    [
      { ...TRACK_ORIGIN, ele: 10 },
      { ...TRACK_ORIGIN, ele: 20 },
    ],
  ],
  ['no elevations', buildStraightTrack({ climbM: null })],
])('gives no profile for a track with %s', (_description, points) => {
  expect(buildElevationProfile(points)).toBeNull();
});

it('clamps a position outside the track to its ends', () => {
  expect([-0.2, 1.3].map(getSampleIndex)).toEqual([0, 150]);
});
