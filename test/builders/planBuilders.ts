import { createLeg } from '@/lib/planner/leg';
import { type DrawingOptions, EMPTY_PLAN, type Plan } from '@/lib/planner/plan';
import { applyEdit } from '@/lib/planner/planEdits';
import { createEmptyDraft, type PlannerDraft } from '@/lib/planner/plannerDraft';
import type { Coordinate } from '@/lib/routes/types';

import { buildCoordinate } from './trackBuilders';

/** The corners of a 1 km square, clockwise. */
export const SOUTH_WEST = buildCoordinate();
export const NORTH_WEST = buildCoordinate({ northM: 1000 });
export const NORTH_EAST = buildCoordinate({ northM: 1000, eastM: 1000 });
export const SOUTH_EAST = buildCoordinate({ eastM: 1000 });

export const STRAIGHT_OPTIONS: DrawingOptions = { sport: 'hike', isSnapEnabled: false };
export const SNAP_OPTIONS: DrawingOptions = { sport: 'hike', isSnapEnabled: true };

export function buildPlan(
  coordinates = [SOUTH_WEST, NORTH_WEST, NORTH_EAST],
  options = STRAIGHT_OPTIONS,
): Plan {
  return coordinates.reduce(
    (plan, coordinate) => applyEdit(plan, { type: 'append', coordinate }, options),
    EMPTY_PLAN,
  );
}

/** Every leg is resolved, snapped and flat. */
export function buildSnappedPlan(coordinates?: Coordinate[]): Plan {
  const { waypoints, legs } = buildPlan(coordinates);
  return {
    waypoints,
    legs: legs.map(({ points }) =>
      createLeg(
        points.map((point) => ({ ...point, ele: 1000 })),
        { isSnapped: true },
      ),
    ),
  };
}

export function buildDraft(overrides: Partial<PlannerDraft> = {}): PlannerDraft {
  return { ...createEmptyDraft('new-route-id'), ...overrides };
}

/** Drops ids and elevations, for comparisons. */
export function pickCoordinates(points: readonly Coordinate[]): Coordinate[] {
  return points.map(({ lat, lon }) => ({ lat, lon }));
}
