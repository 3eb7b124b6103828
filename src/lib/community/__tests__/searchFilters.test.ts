import { FULL_RANGE, moveRangeBound } from '../searchFilters';

describe('moveRangeBound', () => {
  it('moves only the given bound', () => {
    expect(moveRangeBound([2, 6], 'min', 1)).toEqual([3, 6]);
    expect(moveRangeBound([2, 6], 'max', -1)).toEqual([2, 5]);
  });

  it('stops at the ends of the full range', () => {
    expect(moveRangeBound(FULL_RANGE, 'min', -1)).toEqual(FULL_RANGE);
    expect(moveRangeBound(FULL_RANGE, 'max', 1)).toEqual(FULL_RANGE);
  });

  it('stops before the other bound', () => {
    expect(moveRangeBound([2, 3], 'min', 1)).toEqual([2, 3]);
    expect(moveRangeBound([2, 3], 'max', -1)).toEqual([2, 3]);
  });
});
