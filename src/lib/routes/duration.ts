import type { Sport } from './types';

const SECONDS_PER_HOUR = 3600;

interface DurationInput {
  sport: Sport;
  distanceM: number;
  climbM: number | null;
  descentM: number | null;
}

/** Moving time, breaks excluded. A null climb or descent counts as flat ground. */
export function estimateDurationS({ sport, distanceM, climbM, descentM }: DurationInput): number {
  const hours = estimateHours(sport, distanceM / 1000, climbM ?? 0, descentM ?? 0);
  return Math.round(hours * SECONDS_PER_HOUR);
}

/** Divisors are speeds: km/h for distance, m/h for climb and descent. */
function estimateHours(sport: Sport, distanceKm: number, climbM: number, descentM: number): number {
  switch (sport) {
    case 'hike':
    case 'other': {
      const horizontalHours = distanceKm / 4;
      const verticalHours = climbM / 300 + descentM / 500;
      return (
        Math.max(horizontalHours, verticalHours) + Math.min(horizontalHours, verticalHours) / 2
      );
    }
    case 'trail':
      return distanceKm / 8 + climbM / 800;
    case 'bike':
      return distanceKm / 20 + climbM / 700;
  }
}
