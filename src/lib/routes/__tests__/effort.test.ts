import { getEffortLevel } from '../effort';

describe('getEffortLevel', () => {
  it.each([
    [4999, 'easy'],
    [5000, 'moderate'],
    [12_999, 'moderate'],
    [13_000, 'hard'],
    [22_999, 'hard'],
    [23_000, 'veryHard'],
  ])('rates %d m with 500 m of climb as %s', (distanceM, expectedLevel) => {
    expect(getEffortLevel({ sport: 'hike', distanceM, climbM: 500 })).toBe(expectedLevel);
  });

  it('returns null for a bike route', () => {
    expect(getEffortLevel({ sport: 'bike', distanceM: 5000, climbM: 500 })).toBeNull();
  });

  it('returns null when the climb is unknown', () => {
    expect(getEffortLevel({ sport: 'trail', distanceM: 5000, climbM: null })).toBeNull();
  });
});
