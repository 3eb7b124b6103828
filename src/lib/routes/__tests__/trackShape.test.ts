import { buildLoopTrack, buildStraightTrack } from '@test/builders/trackBuilders';

import { getTrackShape } from '../trackShape';

const LINE = buildStraightTrack();

it.each([
  ['a circle', 'loop', buildLoopTrack()],
  ['a line followed by its reverse', 'outAndBack', [...LINE, ...LINE.toReversed()]],
  ['a line', null, LINE],
])('classifies %s as %s', (_title, expectedShape, points) => {
  expect(getTrackShape(points)).toBe(expectedShape);
});
