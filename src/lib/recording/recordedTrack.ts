import { accumulateClimb, type ClimbState, INITIAL_CLIMB_STATE } from '@/lib/geo/climb';
import { computeDistanceM } from '@/lib/geo/distance';

import type { RecordedPoint } from './sampling';

const MAX_TAIL_POINT_COUNT = 30;
const MAX_CHUNK_POINT_COUNT = 900;

/**
 * An immutable track whose append and redraw costs do not grow with its length: a new point
 * changes only `tail`, and a full tail changes only the last chunk. Each chunk, and the tail,
 * repeats the last point of its predecessor so that their lines join on the map.
 */
export interface RecordedTrack {
  chunks: readonly RecordedPoint[][];
  tail: RecordedPoint[];
  distanceM: number;
  climb: ClimbState;
}

export const EMPTY_TRACK: RecordedTrack = {
  chunks: [],
  tail: [],
  distanceM: 0,
  climb: INITIAL_CLIMB_STATE,
};

export function getLastPoint(track: RecordedTrack): RecordedPoint | undefined {
  return track.tail.at(-1);
}

export function appendPoint(track: RecordedTrack, point: RecordedPoint): RecordedTrack {
  const previous = getLastPoint(track);
  const stepM = previous && !point.isSegmentStart ? computeDistanceM(previous, point) : 0;
  const tail = track.tail.concat(point);
  const isTailFull = tail.length > MAX_TAIL_POINT_COUNT;
  return {
    chunks: isTailFull ? mergeTail(track.chunks, tail) : track.chunks,
    tail: isTailFull ? [point] : tail,
    distanceM: track.distanceM + stepM,
    climb: accumulateClimb(track.climb, point),
  };
}

function mergeTail(chunks: readonly RecordedPoint[][], tail: RecordedPoint[]): RecordedPoint[][] {
  const lastChunk = chunks.at(-1);
  if (!lastChunk || lastChunk.length >= MAX_CHUNK_POINT_COUNT) return [...chunks, tail];
  return [...chunks.slice(0, -1), lastChunk.concat(tail.slice(1))];
}

export function listPoints({ chunks, tail }: RecordedTrack): RecordedPoint[] {
  return [...chunks, tail].flatMap((points, index) => (index === 0 ? points : points.slice(1)));
}
