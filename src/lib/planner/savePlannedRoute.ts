import type { RouteFormValues } from '@/lib/routes/routeFormSchema';
import type { RouteLibrary } from '@/lib/routes/routeLibrary';
import type { RouteRecord } from '@/lib/routes/routeRecord';

import type { Planner } from './planner';
import { convertPlanToTrack } from './planTrack';

/** Waits for pending snaps, but not for elevations: sync fills those before the upload. */
export async function savePlannedRoute(
  routes: Pick<RouteLibrary, 'createRoute' | 'updateRoute'>,
  planner: Planner,
  formValues: RouteFormValues,
): Promise<RouteRecord> {
  await waitForSnaps(planner);
  const { target, plan } = planner.getDraft();
  const content = { ...formValues, track: convertPlanToTrack(plan) };
  if (target.type === 'update') return routes.updateRoute(target.base, content);
  return routes.createRoute({
    ...content,
    id: target.routeId,
    sourceRouteId: target.sourceRouteId,
  });
}

function waitForSnaps({ store }: Planner): Promise<void> {
  return new Promise((resolve) => {
    function resolveIfSettled() {
      if (store.getState().history.present.legs.some((leg) => leg.status === 'awaitingSnap'))
        return;
      unsubscribe();
      resolve();
    }
    const unsubscribe = store.subscribe(resolveIfSettled);
    resolveIfSettled();
  });
}
