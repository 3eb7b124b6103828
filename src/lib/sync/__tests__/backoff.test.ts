import { computeBackoffDelayMs } from '../backoff';

it('doubles the delay with each failure, up to one minute', () => {
  const delaysMs = [1, 2, 3, 6, 2000].map((failureCount) => computeBackoffDelayMs(failureCount, 1));

  expect(delaysMs).toEqual([2_000, 4_000, 8_000, 60_000, 60_000]);
});

it('removes up to half of the delay as jitter', () => {
  expect(computeBackoffDelayMs(3, 0)).toBe(4_000);
});
