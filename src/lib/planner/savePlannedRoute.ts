import type { RouteFormValues } from '@/lib/routes/routeFormSchema';
import type { RouteLibrary } from '@/lib/routes/routeLibrary';
import type { RouteRecord } from '@/lib/routes/routeRecord';

import type { Planner } from './planner';
import { convertPlanToTrack } from './planTrack';

export function savePlannedRoute(
  routes: Pick<RouteLibrary, 'createRoute' | 'updateRoute'>,
  planner: Planner,
  formValues: RouteFormValues,
): Promise<RouteRecord> {
  const { target, plan } = planner.getDraft();
  const content = { ...formValues, track: convertPlanToTrack(plan) };
  if (target.type === 'update') return routes.updateRoute(target.base, content);
  return routes.createRoute({
    ...content,
    id: target.routeId,
    sourceRouteId: target.sourceRouteId,
  });
}
