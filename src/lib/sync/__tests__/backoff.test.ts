import { computeBackoffDelayMs } from '../backoff';

afterEach(() => jest.restoreAllMocks());

it('doubles the delay with each failure, up to one minute', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);

  const delaysMs = [1, 2, 3, 6, 2000].map(computeBackoffDelayMs);

  expect(delaysMs).toEqual([2_000, 4_000, 8_000, 60_000, 60_000]);
});

it('removes up to half of the delay as jitter', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);

  expect(computeBackoffDelayMs(3)).toBe(4_000);
});
