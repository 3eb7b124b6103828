import { type RouteFormValues, selectRouteFormValues } from '@/lib/routes/routeFormSchema';
import type { RouteDetails, RouteRecord, RouteTrack } from '@/lib/routes/routeRecord';
import type { RouteKind } from '@/lib/routes/types';

import { EMPTY_PLAN, type Plan } from './plan';
import { convertTrackToPlan } from './planTrack';

/** The planner's URL parameters. A new route has none. */
export type PlannerParams = { routeId?: string; communityId?: string; shareToken?: string };

type SaveTarget =
  /** `routeId` is chosen up front, so that saving a draft twice cannot duplicate the route. */
  | { type: 'create' | 'copy'; routeId: string; sourceRouteId: string | null }
  /** `base` is the version that the planner opened, from which sync detects a conflict. */
  | { type: 'update'; base: RouteRecord };

/** Everything that is needed to resume planning after an app kill. */
export interface PlannerDraft {
  target: SaveTarget;
  formValues: RouteFormValues;
  isSnapEnabled: boolean;
  plan: Plan;
}

export function createEmptyDraft(newRouteId: string): PlannerDraft {
  return {
    target: { type: 'create', routeId: newRouteId, sourceRouteId: null },
    formValues: {
      name: '',
      sport: 'hike',
      description: '',
      visibility: 'private',
      isPrivacyTrimEnabled: false,
    },
    isSnapEnabled: true,
    plan: EMPTY_PLAN,
  };
}

interface CopyOptions {
  newRouteId: string;
  sourceRouteId: string | null;
}

export function createCopyDraft(
  { name, sport, description, kind }: RouteDetails & { kind: RouteKind },
  track: RouteTrack,
  { newRouteId, sourceRouteId }: CopyOptions,
): PlannerDraft {
  return {
    target: { type: 'copy', routeId: newRouteId, sourceRouteId },
    formValues: {
      name,
      sport,
      description,
      visibility: 'private',
      isPrivacyTrimEnabled: kind === 'recorded',
    },
    isSnapEnabled: true,
    plan: convertTrackToPlan(track),
  };
}

/** A recorded activity is never rewritten: its draft saves a new planned route. */
export function createOwnRouteDraft(
  record: RouteRecord,
  track: RouteTrack,
  newRouteId: string,
): PlannerDraft {
  const copy = createCopyDraft(record, track, { newRouteId, sourceRouteId: null });
  if (record.kind === 'recorded') return copy;
  return {
    ...copy,
    target: { type: 'update', base: record },
    formValues: selectRouteFormValues(record),
  };
}
