import { setImmediate } from 'node:timers/promises';

import { createStore } from 'zustand/vanilla';

import { ApiError, type ApiErrorCode } from '@/lib/api/errors';
import { startLegResolver } from '@/lib/planner/legResolver';
import { createPlanner } from '@/lib/planner/planner';
import type { Coordinate, Sport, TrackPoint } from '@/lib/routes/types';
import { buildDraft } from '@test/builders/planBuilders';

interface PendingRequest {
  type: 'snap' | 'elevations';
  sport?: Sport;
  settle(errorCode?: ApiErrorCode): void;
}

/** Trails form a grid of 0.001 degrees, so snapping moves both ends of a leg. */
function snapToGrid({ lat, lon }: Coordinate): TrackPoint {
  return { lat: Number(lat.toFixed(3)), lon: Number(lon.toFixed(3)), ele: 1000 };
}

/** A planner with a running leg resolver, whose requests the test answers in any order. */
export function startFakePlanner(draft = buildDraft()) {
  const planner = createPlanner(draft);
  const network = { store: createStore(() => ({ isOnline: true })) };
  const pendingRequests: PendingRequest[] = [];

  function holdResponse<Result>(request: Omit<PendingRequest, 'settle'>, result: Result) {
    return new Promise<Result>((resolve, reject) => {
      pendingRequests.push({
        ...request,
        settle: (errorCode) => (errorCode ? reject(new ApiError(errorCode)) : resolve(result)),
      });
    });
  }

  startLegResolver(planner, {
    network,
    snapLeg: ({ start, end, sport }) =>
      holdResponse(
        { type: 'snap', sport },
        {
          points: [start, { lat: end.lat, lon: start.lon }, end].map(snapToGrid),
          hasAlpineSection: false,
        },
      ),
    fillElevations: (points) =>
      holdResponse(
        { type: 'elevations' },
        points.map((point) => ({ ...point, ele: 1000 })),
      ),
  });

  return {
    planner,
    pendingRequests,
    getPlan: () => planner.getDraft().plan,
    setOnline: (isOnline: boolean) => network.store.setState({ isOnline }),

    async appendWaypoints(...coordinates: Coordinate[]) {
      for (const coordinate of coordinates) planner.editPlan({ type: 'append', coordinate });
      await setImmediate();
    },

    /** Answers the request at `index` in `pendingRequests`, or fails it with `errorCode`. */
    async settleRequest(index = 0, errorCode?: ApiErrorCode) {
      pendingRequests.splice(index, 1)[0]?.settle(errorCode);
      await setImmediate();
    },
  };
}
