import type { Sport } from './types';

type EffortLevel = 'easy' | 'moderate' | 'hard' | 'veryHard';

const CLIMB_PER_EFFORT_KM_M = 100;

interface EffortInput {
  sport: Sport;
  distanceM: number;
  climbM: number | null;
}

/** Null for a sport that is not on foot, or when `climbM` is unknown. */
export function getEffortLevel({ sport, distanceM, climbM }: EffortInput): EffortLevel | null {
  const isOnFoot = sport === 'hike' || sport === 'trail';
  if (!isOnFoot || climbM === null) return null;

  const effortKm = distanceM / 1000 + climbM / CLIMB_PER_EFFORT_KM_M;
  if (effortKm < 10) return 'easy';
  if (effortKm < 18) return 'moderate';
  if (effortKm < 28) return 'hard';
  return 'veryHard';
}
