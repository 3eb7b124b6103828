import { MAX_POINT_COUNT } from '@/lib/routes/limits';
import { buildFix, buildFixSequence } from '@test/builders/fixBuilders';
import { buildOuting } from '@test/builders/outingBuilders';

import { buildActivityTrack } from '../buildActivityTrack';
import { getLastPoint } from '../recordedTrack';

it('returns null for a single point', () => {
  expect(buildActivityTrack(buildOuting([buildFix()]).track)).toBeNull();
});

describe('past 20,000 points', () => {
  const { track } = buildOuting(
    buildFixSequence({ durationS: 21_000, speedMps: 6, climbRateMps: 0.1 }),
  );

  it('simplifies to the limit and keeps the end of the track', () => {
    const activityTrack = buildActivityTrack(track);

    expect(activityTrack?.points).toHaveLength(MAX_POINT_COUNT);
    expect(activityTrack?.points.at(-1)).toEqual(getLastPoint(track));
  });

  it('keeps the live figures', () => {
    expect(buildActivityTrack(track)?.stats).toMatchObject({
      distanceM: track.distanceM,
      climbM: track.climb.climbM,
    });
  });
});

it('keeps the live climb when the first fixes had no altitude', () => {
  const fixes = buildFixSequence({ durationS: 600, climbRateMps: 0.1 });
  const { track } = buildOuting(
    fixes.map((fix, index) => (index < 10 ? { ...fix, altitudeM: null } : fix)),
  );

  expect(buildActivityTrack(track)?.stats.climbM).toBe(track.climb.climbM);
});

it('has no climb or high point when no fix had an altitude', () => {
  const { track } = buildOuting(
    buildFixSequence({ durationS: 10 }).map((fix) => ({ ...fix, altitudeM: null })),
  );

  expect(buildActivityTrack(track)).toMatchObject({ stats: { climbM: null }, highPointM: null });
});
