import { computeRoundTicks } from '../ticks';

it.each([
  { min: 1320, max: 2200, maxCount: 2, expected: [1500, 2000] },
  { min: 0, max: 9.4, maxCount: 4, expected: [0, 3, 6, 9] },
  { min: 0, max: 1.6, maxCount: 4, expected: [0, 0.5, 1, 1.5] },
  { min: -32, max: 28, maxCount: 3, expected: [-20, 0, 20] },
  { min: -5, max: 55, maxCount: 3, expected: [0, 20, 40] },
])('gives round values between $min and $max', ({ min, max, maxCount, expected }) => {
  expect(computeRoundTicks(min, max, maxCount)).toEqual(expected);
});

it('rejects an empty range', () => {
  expect(() => computeRoundTicks(5, 5, 3)).toThrow(RangeError);
});
