import { estimateDurationS } from '../duration';

describe('estimateDurationS', () => {
  it.each([
    { sport: 'hike', distanceM: 14_000, climbM: 950, descentM: 950, expectedMin: 409 },
    { sport: 'hike', distanceM: 20_000, climbM: 300, descentM: 0, expectedMin: 330 },
    { sport: 'other', distanceM: 14_000, climbM: 950, descentM: 950, expectedMin: 409 },
    { sport: 'trail', distanceM: 16_000, climbM: 800, descentM: 800, expectedMin: 180 },
    { sport: 'bike', distanceM: 40_000, climbM: 700, descentM: 700, expectedMin: 180 },
  ] as const)(
    'estimates $expectedMin min for $sport over $distanceM m',
    ({ expectedMin, ...route }) => {
      expect(estimateDurationS(route)).toBe(expectedMin * 60);
    },
  );

  it('counts unknown elevations as flat ground', () => {
    expect(
      estimateDurationS({ sport: 'hike', distanceM: 4000, climbM: null, descentM: null }),
    ).toBe(3600);
  });
});
