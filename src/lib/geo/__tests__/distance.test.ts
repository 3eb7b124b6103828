import { buildTrackFromOffsets, joinSegments, TRACK_ORIGIN } from '@test/builders/trackBuilders';

import { computeCumulativeDistancesM, computeDistanceM, computeTrackDistanceM } from '../distance';

describe('computeDistanceM', () => {
  it('measures one degree of latitude on the mean Earth radius', () => {
    expect(computeDistanceM({ lat: 45, lon: 6 }, { lat: 46, lon: 6 })).toBeCloseTo(111_195.08, 2);
  });

  it('returns 0 for identical coordinates', () => {
    expect(computeDistanceM(TRACK_ORIGIN, TRACK_ORIGIN)).toBe(0);
  });

  it('takes the short arc across the antimeridian', () => {
    expect(computeDistanceM({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(
      111_195.08,
      2,
    );
  });
});

describe('computeCumulativeDistancesM', () => {
  it('adds no distance for the step onto a segment start', () => {
    const points = joinSegments(
      buildTrackFromOffsets([
        [0, 0],
        [0, 100],
      ]),
      buildTrackFromOffsets([
        [0, 900],
        [0, 950],
      ]),
    );

    expect(computeCumulativeDistancesM(points).map(Math.round)).toEqual([0, 100, 100, 150]);
  });
});

describe('computeTrackDistanceM', () => {
  it('returns 0 for an empty track', () => {
    expect(computeTrackDistanceM([])).toBe(0);
  });
});
