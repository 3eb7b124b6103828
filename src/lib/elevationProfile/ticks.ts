const STEP_FACTORS = [1, 2, 3, 5];

function listMultiples(step: number, min: number, max: number): number[] {
  const firstIndex = Math.ceil(min / step);
  const length = Math.floor(max / step) - firstIndex + 1;
  return Array.from({ length }, (_, index) => (firstIndex + index) * step);
}

/** The multiples of the smallest round step that has at most `maxCount` of them in the range. */
export function computeRoundTicks(min: number, max: number, maxCount: number): number[] {
  if (!(max > min)) throw new RangeError(`max must exceed min, got ${min} and ${max}`);
  const smallestMagnitude = 10 ** Math.floor(Math.log10((max - min) / (maxCount + 1)));
  for (let magnitude = smallestMagnitude; ; magnitude *= 10) {
    for (const factor of STEP_FACTORS) {
      const ticks = listMultiples(factor * magnitude, min, max);
      if (ticks.length <= maxCount) return ticks;
    }
  }
}
