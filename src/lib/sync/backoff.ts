const INITIAL_DELAY_MS = 2_000;
const MAX_DELAY_MS = 60_000;

/** Doubles with each failure. Half of it is random, so that devices do not all retry at once. */
export function computeBackoffDelayMs(failureCount: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return (delayMs * (1 + Math.random())) / 2;
}
