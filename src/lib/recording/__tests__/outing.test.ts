import { computeTrackStats } from '@/lib/geo/trackStats';
import type { LocationFix } from '@/platform/location';
import { createGaussianNoise } from '@test/builders/createGaussianNoise';
import { buildFix, buildFixSequence } from '@test/builders/fixBuilders';
import { buildOuting } from '@test/builders/outingBuilders';
import { buildCoordinate } from '@test/builders/trackBuilders';

import { applyFixes, deactivateOuting, type Outing } from '../outing';
import { listPoints } from '../recordedTrack';
import { getElapsedS, startSegment } from '../recording';

function listSampleTimesS(outing: Outing): number[] {
  return listPoints(outing.track).map((point) => Date.parse(point.t) / 1000);
}

/** Samples, one per second, with a standard deviation of 3 m and a correlation time of 10 s. */
function createDrift(seed: number): () => number {
  const correlation = 0.9;
  const getNoise = createGaussianNoise(seed);
  let driftM = 0;
  return () => {
    driftM = correlation * driftM + 3 * Math.sqrt(1 - correlation ** 2) * getNoise();
    return driftM;
  };
}

function addAltitudeDrift(fixes: LocationFix[], seed: number): LocationFix[] {
  const getDriftM = createDrift(seed);
  return fixes.map((fix) => ({ ...fix, altitudeM: (fix.altitudeM ?? 0) + getDriftM() }));
}

describe('sampling', () => {
  it('takes one sample per 2 s at walking speed', () => {
    const outing = buildOuting(buildFixSequence({ startMs: 0, durationS: 6 }));

    expect(listSampleTimesS(outing)).toEqual([1, 3, 5]);
  });

  it('takes a sample sooner after 5 m', () => {
    const outing = buildOuting(buildFixSequence({ startMs: 0, durationS: 4, speedMps: 6 }));

    expect(listSampleTimesS(outing)).toEqual([1, 2, 3, 4]);
  });

  it.each([
    { accuracyM: 30, expectedCount: 1 },
    { accuracyM: 31, expectedCount: 0 },
    { accuracyM: null, expectedCount: 0 },
  ])('keeps $expectedCount sample at accuracyM $accuracyM', ({ accuracyM, expectedCount }) => {
    const outing = buildOuting([buildFix({ accuracyM })]);

    expect(listPoints(outing.track)).toHaveLength(expectedCount);
  });
});

describe('a 30-minute break without a pause', () => {
  const getEastDriftM = createDrift(1);
  const getNorthDriftM = createDrift(2);
  const { track } = buildOuting(
    buildFixSequence({ startMs: 0, durationS: 1800, speedMps: 0.1, accuracyM: 8 }).map((fix) => ({
      ...fix,
      ...buildCoordinate({ eastM: getEastDriftM(), northM: getNorthDriftM() }),
    })),
  );

  it('adds no distance with 3 m of drift', () => {
    expect(track.distanceM).toBe(0);
  });

  it('still takes one sample per 2 s', () => {
    expect(listPoints(track)).toHaveLength(900);
  });
});

it.each([
  { condition: 'at 0.25 m/s', speedMps: 0.25, reportedSpeedMps: 0.25 },
  { condition: 'with no reported speed', speedMps: 1, reportedSpeedMps: null },
])('measures a 1 km walk $condition within 2 percent', ({ speedMps, reportedSpeedMps }) => {
  const fixes = buildFixSequence({ startMs: 0, durationS: 1000 / speedMps, speedMps });

  const { track } = buildOuting(fixes.map((fix) => ({ ...fix, speedMps: reportedSpeedMps })));

  expect(Math.abs(track.distanceM - 1000)).toBeLessThan(20);
});

describe('batches', () => {
  const fixes = buildFixSequence({ startMs: 0, durationS: 20, speedMps: 6 });

  it('sorts an unordered batch', () => {
    expect(buildOuting(fixes.toReversed())).toEqual(buildOuting(fixes));
  });

  it('ignores fixes repeated within a batch', () => {
    expect(buildOuting([...fixes, ...fixes])).toEqual(buildOuting(fixes));
  });

  it('ignores a batch older than the last fix', () => {
    const outing = buildOuting(fixes);

    expect(applyFixes(outing, fixes.slice(0, 10))).toEqual({ outing, newPoints: [] });
  });

  it('keeps a late batch only up to the start of the pause', () => {
    const pausedOuting = deactivateOuting(buildOuting(), 'paused', 3000);

    expect(listSampleTimesS(applyFixes(pausedOuting, fixes).outing)).toEqual([1, 2, 3]);
  });
});

describe('a 60 s pause during which the user moves 500 m and climbs 300 m', () => {
  function buildResumedOuting(): Outing {
    const paused = deactivateOuting(
      buildOuting(buildFixSequence({ startMs: 0, durationS: 101 })),
      'paused',
      101_000,
    );
    const resumed = { ...paused, recording: startSegment(paused.recording, 161_000) };
    return applyFixes(resumed, [
      ...buildFixSequence({ startMs: 101_000, durationS: 59, northM: 300, altitudeM: 1150 }),
      ...buildFixSequence({ startMs: 161_000, durationS: 101, northM: 600, altitudeM: 1300 }),
    ]).outing;
  }

  it('counts for no time', () => {
    expect(getElapsedS(buildResumedOuting().recording, 262_000)).toBe(202);
  });

  it('counts for no distance', () => {
    expect(buildResumedOuting().track.distanceM).toBeCloseTo(200, 0);
  });

  it('counts for no climb', () => {
    expect(buildResumedOuting().track.climb.climbM).toBe(0);
  });

  it('is still excluded when the figures are computed again from the points', () => {
    const { track } = buildResumedOuting();

    expect(computeTrackStats(listPoints(track))).toMatchObject({
      distanceM: track.distanceM,
      climbM: 0,
    });
  });
});

describe('altitude', () => {
  const SEEDS = [1, 2, 3, 4, 5];

  it.each(SEEDS)('adds under 30 m in a flat hour with 3 m of drift (seed %i)', (seed) => {
    const fixes = addAltitudeDrift(buildFixSequence({ startMs: 0, durationS: 3600 }), seed);

    expect(buildOuting(fixes).track.climb.climbM).toBeLessThan(30);
  });

  it.each(SEEDS)('reads a 1,000 m climb within 2 percent (seed %i)', (seed) => {
    const fixes = addAltitudeDrift(
      buildFixSequence({ startMs: 0, durationS: 10_000, climbRateMps: 0.1 }),
      seed,
    );

    expect(Math.abs(buildOuting(fixes).track.climb.climbM - 1000)).toBeLessThan(20);
  });

  it('holds the last altitude through fixes that have none', () => {
    const outing = buildOuting([
      buildFix({ timestampMs: 0, altitudeM: 1500 }),
      buildFix({ timestampMs: 2000, altitudeM: null }),
    ]);

    expect(listPoints(outing.track).map((point) => point.ele)).toEqual([1500, 1500]);
  });
});
