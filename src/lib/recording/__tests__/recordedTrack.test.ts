import { buildWindingTrack } from '@test/builders/trackBuilders';

import { appendPoint, EMPTY_TRACK, listPoints } from '../recordedTrack';
import type { RecordedPoint } from '../sampling';

function buildPoints(pointCount: number): RecordedPoint[] {
  return buildWindingTrack({ pointCount }).map((point, index) => ({
    ...point,
    t: new Date(index * 2000).toISOString(),
  }));
}

it.each([0, 1, 30, 31, 32, 2000])('lists each of %i points once, in order', (pointCount) => {
  const points = buildPoints(pointCount);

  expect(listPoints(points.reduce(appendPoint, EMPTY_TRACK))).toEqual(points);
});

it('starts each line at the end of the previous one', () => {
  const { chunks, tail } = buildPoints(2000).reduce(appendPoint, EMPTY_TRACK);

  const lineStarts = [...chunks.slice(1), tail].map((line) => line[0]);

  expect(lineStarts).toEqual(chunks.map((chunk) => chunk.at(-1)));
});

it('replaces under 1,000 drawn points per append during ten hours', () => {
  let track = EMPTY_TRACK;
  let maxReplacedCount = 0;

  for (const point of buildPoints(18_000)) {
    const previousChunks = track.chunks;
    track = appendPoint(track, point);
    const replacedLines = [
      ...track.chunks.filter((chunk) => !previousChunks.includes(chunk)),
      track.tail,
    ];
    maxReplacedCount = Math.max(maxReplacedCount, replacedLines.flat().length);
  }

  expect(maxReplacedCount).toBeLessThan(1000);
});
