import Flatbush from 'flatbush';

import { bufferBbox } from '@/lib/geo/bbox';
import { computeCumulativeDistancesM, RADIANS_PER_DEGREE } from '@/lib/geo/distance';
import { interpolatePoint } from '@/lib/geo/interpolation';
import { projectOnSegment } from '@/lib/geo/projection';
import type { Coordinate, TrackPoint } from '@/lib/routes/types';

/** The R-tree ranks edges by bounding box, so the nearest edge is not always the first. */
const NEAREST_CANDIDATE_COUNT = 32;

export interface RouteMatch {
  coordinate: Coordinate;
  /** Distance along the route from its start. */
  progressM: number;
  /** Distance from the queried position to `coordinate`. */
  deviationM: number;
}

export interface RouteIndex {
  lengthM: number;
  /** The nearest point of each pass of the route within `radiusM`, in route order. */
  findMatches(position: Coordinate, radiusM: number): RouteMatch[];
  findNearestMatch(position: Coordinate): RouteMatch;
}

interface EdgeMatch extends RouteMatch {
  /** 0 at the edge's start, 1 at its end. */
  fraction: number;
}

interface Edge {
  start: Coordinate;
  end: Coordinate;
  startM: number;
  endM: number;
}

/** `points` must not be empty. */
export function createRouteIndex(points: readonly TrackPoint[]): RouteIndex {
  const edges = buildEdges(points);
  const lonScale = Math.cos((points[0]?.lat ?? 0) * RADIANS_PER_DEGREE);
  const tree = new Flatbush(edges.length);
  for (const { start, end } of edges) {
    tree.add(
      Math.min(start.lon, end.lon) * lonScale,
      Math.min(start.lat, end.lat),
      Math.max(start.lon, end.lon) * lonScale,
      Math.max(start.lat, end.lat),
    );
  }
  tree.finish();

  function matchEdge(position: Coordinate, edgeIndex: number): EdgeMatch {
    const edge = edges[edgeIndex];
    if (!edge) throw new RangeError(`edgeIndex must be below ${edges.length}, got ${edgeIndex}`);
    const { fraction, distanceM } = projectOnSegment(position, edge.start, edge.end);
    return {
      coordinate: interpolatePoint(edge.start, edge.end, fraction),
      progressM: edge.startM + (edge.endM - edge.startM) * fraction,
      deviationM: distanceM,
      fraction,
    };
  }

  function findMatches(position: Coordinate, radiusM: number): RouteMatch[] {
    const { lat, lon } = position;
    const [minLat, minLon, maxLat, maxLon] = bufferBbox([lat, lon, lat, lon], radiusM);
    const edgeIndices = tree
      .search(minLon * lonScale, minLat, maxLon * lonScale, maxLat)
      .sort((a, b) => a - b);
    const matchesByEdge = new Map(edgeIndices.map((index) => [index, matchEdge(position, index)]));
    const getDeviationM = (index: number) => matchesByEdge.get(index)?.deviationM ?? Infinity;

    const localMinima: RouteMatch[] = [];
    matchesByEdge.forEach((match, index) => {
      const { deviationM, fraction } = match;
      // A match clamped to an end of its edge is a minimum only if the adjoining edge is no nearer.
      const isLocalMinimum =
        (fraction > 0 || deviationM < getDeviationM(index - 1)) &&
        (fraction < 1 || deviationM <= getDeviationM(index + 1));
      if (isLocalMinimum && deviationM <= radiusM) localMinima.push(match);
    });
    return localMinima;
  }

  function findNearestMatch(position: Coordinate): RouteMatch {
    const edgeIndices = tree.neighbors(
      position.lon * lonScale,
      position.lat,
      NEAREST_CANDIDATE_COUNT,
    );
    return edgeIndices
      .map((index) => matchEdge(position, index))
      .reduce((nearest, match) => (match.deviationM < nearest.deviationM ? match : nearest));
  }

  return { lengthM: edges.at(-1)?.endM ?? 0, findMatches, findNearestMatch };
}

/** One edge ends at each point. A segment's first edge has zero length, so gaps never match. */
function buildEdges(points: readonly TrackPoint[]): Edge[] {
  const distancesM = computeCumulativeDistancesM(points);
  return points.map((end, index) => ({
    start: end.isSegmentStart ? end : (points[index - 1] ?? end),
    end,
    startM: distancesM[index - 1] ?? 0,
    endM: distancesM[index] ?? 0,
  }));
}
