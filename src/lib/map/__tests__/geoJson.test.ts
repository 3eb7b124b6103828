import { buildStraightTrack, joinSegments, TRACK_ORIGIN } from '@test/builders/trackBuilders';

import { buildTrackGeometry } from '../geoJson';

it('does not draw the step across a pause', () => {
  const points = joinSegments(
    buildStraightTrack({ pointCount: 3 }),
    buildStraightTrack({ pointCount: 2 }),
  );

  expect(buildTrackGeometry(points).coordinates.map((line) => line.length)).toEqual([3, 2]);
});

it('leaves out a segment of one point', () => {
  const points = joinSegments([TRACK_ORIGIN], buildStraightTrack({ pointCount: 2 }));

  expect(buildTrackGeometry(points).coordinates).toHaveLength(1);
});

it('writes longitude first', () => {
  const { coordinates } = buildTrackGeometry([
    { lat: 45, lon: 6 },
    { lat: 46, lon: 7 },
  ]);

  expect(coordinates).toEqual([
    [
      [6, 45],
      [7, 46],
    ],
  ]);
});
