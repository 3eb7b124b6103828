import { buildStraightTrack } from '@test/builders/trackBuilders';

import { createRemainingDurationEstimator } from '../remainingDuration';

const HOUR_S = 3600;
const HALFWAY = { startM: 0, progressM: 4000 };

function createHikeEstimator({ climbM }: { climbM: number | null }) {
  return createRemainingDurationEstimator(buildStraightTrack({ distanceM: 8000, climbM }), 'hike');
}

it('starts from the standard duration', () => {
  const estimateDurationS = createHikeEstimator({ climbM: null });

  expect(estimateDurationS({ startM: 0, progressM: 0, elapsedS: 0 })).toBeCloseTo(2 * HOUR_S);
});

it('allows more time for the climb that is left', () => {
  const estimateDurationS = createHikeEstimator({ climbM: 1200 });

  expect(estimateDurationS({ ...HALFWAY, elapsedS: 2.5 * HOUR_S })).toBeGreaterThan(2 * HOUR_S);
});

it('shortens the estimate for a user who is faster than standard', () => {
  const estimateDurationS = createHikeEstimator({ climbM: 0 });

  expect(estimateDurationS({ ...HALFWAY, elapsedS: HOUR_S / 2 })).toBeLessThan(0.7 * HOUR_S);
});

it('does not credit the user with the part before the point where they joined', () => {
  const estimateDurationS = createHikeEstimator({ climbM: 0 });

  expect(estimateDurationS({ startM: 4000, progressM: 4000, elapsedS: 0 })).toBeCloseTo(HOUR_S);
});

it('limits the effect of a long break', () => {
  const estimateDurationS = createHikeEstimator({ climbM: 0 });

  expect(estimateDurationS({ ...HALFWAY, elapsedS: 6 * HOUR_S })).toBeCloseTo(2 * HOUR_S);
});
