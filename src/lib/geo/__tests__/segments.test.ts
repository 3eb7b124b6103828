import type { TrackPoint } from '@/lib/routes/types';
import {
  addTimestamps,
  buildStraightTrack,
  buildTrackFromElevations,
  joinSegments,
} from '@test/builders/trackBuilders';

import { reverseTrack, splitIntoSegments } from '../segments';

const PAUSED_TRACK = joinSegments(
  buildTrackFromElevations([1, 2, 3]),
  buildTrackFromElevations([4, 5]),
);

function getElevationsBySegment(points: TrackPoint[]) {
  return splitIntoSegments(points).map((segment) => segment.map((point) => point.ele));
}

describe('splitIntoSegments', () => {
  it('starts a segment at each flagged point', () => {
    expect(getElevationsBySegment(PAUSED_TRACK)).toEqual([
      [1, 2, 3],
      [4, 5],
    ]);
  });

  it('returns no segment for an empty track', () => {
    expect(splitIntoSegments([])).toEqual([]);
  });
});

describe('reverseTrack', () => {
  it('keeps each gap between the same two points', () => {
    expect(getElevationsBySegment(reverseTrack(PAUSED_TRACK))).toEqual([
      [5, 4],
      [3, 2, 1],
    ]);
  });

  it('drops timestamps', () => {
    const points = buildStraightTrack();

    expect(reverseTrack(addTimestamps(points))).toEqual(points.slice().reverse());
  });
});
