import { containsCoordinate } from '@/lib/geo/bbox';
import { computeDistanceM } from '@/lib/geo/distance';
import type { Bbox, Coordinate, TrackPoint } from '@/lib/routes/types';

import { getLinkedIndices, isSameCoordinate, type Leg, type Plan } from './plan';

const MIN_SPACING_PT = { waypoint: 20, midpoint: 28 };

/** A draggable marker. `index` is a waypoint index, or the leg index of a midpoint. */
export interface Handle {
  type: 'waypoint' | 'midpoint';
  id: number;
  index: number;
  coordinate: Coordinate;
}

interface MapViewport {
  bbox: Bbox;
  metersPerPoint: number;
}

/**
 * The handles inside `bbox` that a finger can tell apart. Of two that overlap, the selected or
 * dragged one wins, then the start, the finish, the other waypoints and the midpoints.
 */
export function selectVisibleHandles(
  plan: Plan,
  { bbox, metersPerPoint }: MapViewport,
  activeHandleId: number | null,
): Handle[] {
  const waypoints = plan.waypoints.map((coordinate, index): Handle => ({
    type: 'waypoint',
    id: coordinate.id,
    index,
    coordinate,
  }));
  const midpoints = plan.legs.flatMap(({ id, status, midpoint }, index): Handle[] =>
    status === 'awaitingSnap' ? [] : [{ type: 'midpoint', id, index, coordinate: midpoint }],
  );
  const active = waypoints.concat(midpoints).filter(({ id }) => id === activeHandleId);
  const candidates = new Set(
    active.concat(waypoints.slice(0, 1), waypoints.slice(-1), waypoints, midpoints),
  );

  const handles: Handle[] = [];
  for (const candidate of candidates) {
    const minSpacingM = MIN_SPACING_PT[candidate.type] * metersPerPoint;
    const isVisible =
      containsCoordinate(bbox, candidate.coordinate) &&
      handles.every(
        ({ coordinate }) => computeDistanceM(coordinate, candidate.coordinate) >= minSpacingM,
      );
    if (isVisible) handles.push(candidate);
  }
  // A stable order keeps the native marker views from being reinserted.
  return handles.sort((a, b) => a.id - b.id);
}

interface DraggedLeg {
  leg: Leg;
  /** The ends of `leg` that stay where they are. */
  fixedEnds: Coordinate[];
}

export function listDraggedLegs(plan: Plan, handle: Pick<Handle, 'type' | 'index'>): DraggedLeg[] {
  if (handle.type === 'midpoint') {
    const leg = plan.legs[handle.index];
    return leg ? [{ leg, fixedEnds: [leg.start, leg.end] }] : [];
  }
  const movedIndices = getLinkedIndices(plan, handle.index);
  return plan.legs.flatMap((leg, legIndex) => {
    if (movedIndices.includes(legIndex)) return [{ leg, fixedEnds: [leg.end] }];
    return movedIndices.includes(legIndex + 1) ? [{ leg, fixedEnds: [leg.start] }] : [];
  });
}

/** One track, with a segment start wherever a line does not continue the previous one. */
export function joinLines(lines: readonly (readonly TrackPoint[])[]): TrackPoint[] {
  const points: TrackPoint[] = [];
  for (const line of lines) {
    const previousEnd = points.at(-1);
    line.forEach((point, index) => {
      if (index > 0 || !previousEnd) points.push(point);
      else if (!isSameCoordinate(previousEnd, point))
        points.push({ ...point, isSegmentStart: true });
    });
  }
  return points;
}
