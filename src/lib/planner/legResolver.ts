import { ApiError, reportUnlessApiError, type ApiErrorCode } from '@/lib/api/errors';
import type { Schema } from '@/lib/api/schema';
import { reportError } from '@/lib/errors/reportError';
import type { Network } from '@/lib/network/network';
import type { TrackPoint } from '@/lib/routes/types';

import { mapStates } from './history';
import { applyElevations, applySnapFailure, applySnapResult } from './legResolution';
import type { Leg, Plan } from './plan';
import type { Planner } from './planner';

const MAX_CONCURRENT_REQUESTS = 4;

interface LegResolverDependencies {
  network: Pick<Network, 'store'>;
  snapLeg(request: Schema<'SnapRequest'>): Promise<Schema<'SnappedLeg'>>;
  fillElevations(points: TrackPoint[]): Promise<TrackPoint[]>;
}

interface LegOutcome {
  updatePlan: (plan: Plan) => Plan;
  snapErrorCode?: ApiErrorCode;
}

/**
 * Requests the line or the elevations of each unresolved leg of the present plan, until the
 * returned function is called. The response for a leg that left the plan meanwhile is ignored.
 */
export function startLegResolver(
  { store }: Planner,
  dependencies: LegResolverDependencies,
): () => void {
  const { network } = dependencies;
  const requestsByLegId = new Map<number, Promise<LegOutcome>>();
  /** Retried when the network returns or another request succeeds. */
  const failedElevationLegIds = new Set<number>();

  async function requestSnap(leg: Leg): Promise<LegOutcome> {
    try {
      if (!network.store.getState().isOnline) throw new ApiError('network_error');
      const { start, end } = leg;
      const result = await dependencies.snapLeg({
        start,
        end,
        sport: store.getState().formValues.sport,
      });
      failedElevationLegIds.clear();
      return { updatePlan: (plan) => applySnapResult(plan, leg.id, result) };
    } catch (error) {
      const code = getErrorCode(error);
      // A reversed leg falls back to its previous line, so it needs no notice.
      return {
        updatePlan: (plan) => applySnapFailure(plan, leg.id, code),
        snapErrorCode: leg.isSnapped ? undefined : code,
      };
    }
  }

  async function requestElevations(leg: Leg): Promise<LegOutcome> {
    try {
      const points = await dependencies.fillElevations(leg.points);
      failedElevationLegIds.clear();
      return { updatePlan: (plan) => applyElevations(plan, leg.points, points) };
    } catch (error) {
      reportUnlessApiError(error);
      failedElevationLegIds.add(leg.id);
      return { updatePlan: (plan) => plan };
    }
  }

  async function resolveLeg(leg: Leg) {
    const request = leg.status === 'awaitingSnap' ? requestSnap(leg) : requestElevations(leg);
    requestsByLegId.set(leg.id, request);
    const { updatePlan, snapErrorCode } = await request;
    if (requestsByLegId.get(leg.id) !== request) return;

    requestsByLegId.delete(leg.id);
    store.setState((state) => ({
      // Earlier undo steps hold the same leg, and must not request it again.
      history: mapStates(state.history, updatePlan),
      snapErrorCode: snapErrorCode ?? state.snapErrorCode,
    }));
  }

  function needsRequest(leg: Leg): boolean {
    if (leg.status === 'resolved' || requestsByLegId.has(leg.id)) return false;
    if (leg.status === 'awaitingSnap') return true;
    return network.store.getState().isOnline && !failedElevationLegIds.has(leg.id);
  }

  function updateRequests() {
    const { legs } = store.getState().history.present;
    for (const legId of requestsByLegId.keys()) {
      if (!legs.some((leg) => leg.id === legId)) requestsByLegId.delete(legId);
    }
    const freeSlotCount = MAX_CONCURRENT_REQUESTS - requestsByLegId.size;
    for (const leg of legs.filter(needsRequest).slice(0, freeSlotCount)) {
      resolveLeg(leg).catch(reportError);
    }
    const isResolving = requestsByLegId.size > 0;
    if (isResolving !== store.getState().isResolving) store.setState({ isResolving });
  }

  const unsubscribeFromPlanner = store.subscribe(updateRequests);
  const unsubscribeFromNetwork = network.store.subscribe(() => {
    failedElevationLegIds.clear();
    if (store.getState().snapErrorCode === 'network_error') store.setState({ snapErrorCode: null });
    updateRequests();
  });
  updateRequests();

  return function stopLegResolver() {
    unsubscribeFromPlanner();
    unsubscribeFromNetwork();
    requestsByLegId.clear();
  };
}

function getErrorCode(error: unknown): ApiErrorCode {
  if (error instanceof ApiError) return error.code;
  reportError(error);
  return 'internal_error';
}
